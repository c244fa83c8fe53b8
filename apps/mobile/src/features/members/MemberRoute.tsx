import { members, type Member } from '@alliance/core/members/tables';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ComponentType, ReactElement } from 'react';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';

export interface MemberProps {
  readonly member: Member;
}

/** Renders `screen` with the member that the route's `memberId` names, for as long as that member exists. */
export const MemberRoute = observer(function MemberRoute({
  screen: MemberComponent,
}: {
  readonly screen: ComponentType<MemberProps>;
}): ReactElement {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const member = useAlliance().view.get(members, { id: memberId });
  if (!member) return <NotFoundScreen title={t('members.notFound.title')} message={t('members.notFound.message')} />;
  return <MemberComponent member={member} />;
});
