import { router } from 'expo-router';
import { t } from 'i18next';
import Crown from 'lucide-react-native/icons/crown';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { useSession } from '../shell/contexts.ts';
import { SignOutFooter } from './SignOutFooter.tsx';

export const WelcomeScreen = observer(function WelcomeScreen(): ReactElement | null {
  const { state } = useSession();
  if (state.status !== 'withoutAlliance') return null;
  return (
    <Screen header={null}>
      <EmptyState icon={Users} title={t('onboarding.welcome.title')} message={t('onboarding.welcome.message')} />
      <HeroCard color="accent">
        <Text variant="heading">{t('onboarding.welcome.joinLabel')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('onboarding.welcome.joinDetail')}
        </Text>
        <Button label={t('onboarding.join.title')} onPress={() => router.push('/join')} />
      </HeroCard>
      <RowGroup>
        <ListRow
          title={t('onboarding.create.title')}
          subtitle={t('onboarding.welcome.createDetail')}
          leading={<IconTile icon={Crown} color="canyon" />}
          onPress={() => router.push('/create-alliance')}
        />
      </RowGroup>
      <SignOutFooter email={state.account.email} />
    </Screen>
  );
});
