import { t } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame, ScrollArea } from '../../ui/Screen.tsx';
import type { MemberProps } from '../members/MemberRoute.tsx';
import { useAlliance } from '../shell/contexts.ts';

interface TimeOffFrameProps extends MemberProps {
  readonly title: string;
  /** As for `ScreenFrame`. */
  readonly children: ReactNode;
}

/** A screen that shows `children` only to `member` and to officers. */
export const TimeOffFrame = observer(function TimeOffFrame({
  member,
  title,
  children,
}: TimeOffFrameProps): ReactElement {
  const { actor, isOfficer } = useAlliance();
  const { id, name } = member;
  return (
    <ScreenFrame header={<StackHeader title={title} subtitle={name} />}>
      {isOfficer || actor.memberId === id ? (
        children
      ) : (
        <ScrollArea>
          <EmptyState icon={Lock} title={t('timeOff.private.title')} message={t('timeOff.private.message', { name })} />
        </ScrollArea>
      )}
    </ScreenFrame>
  );
});
