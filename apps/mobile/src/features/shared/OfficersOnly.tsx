import { t } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useAlliance } from '../shell/contexts.ts';

/** Wraps an officers' screen, which a member can reach by a link or keep open through a demotion. */
export const OfficersOnly = observer(function OfficersOnly({
  children,
}: {
  readonly children: ReactElement;
}): ReactElement {
  if (useAlliance().isOfficer) return children;
  return (
    <Screen header={<StackHeader title="" />}>
      <EmptyState icon={Lock} title={t('shell.officersOnly.title')} message={t('shell.officersOnly.message')} />
    </Screen>
  );
});
