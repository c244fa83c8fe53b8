import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import type { MemberProps } from './MemberRoute.tsx';
import { ProfileHero } from './ProfileHero.tsx';

export function ProfileScreen({ member }: MemberProps): ReactElement {
  return (
    <Screen header={<StackHeader title={t('members.profile')} />}>
      <ProfileHero member={member} />
    </Screen>
  );
}
