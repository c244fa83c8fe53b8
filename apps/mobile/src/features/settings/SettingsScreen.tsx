import Constants from 'expo-constants';
import { router } from 'expo-router';
import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Logo } from '../../ui/Logo.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { AccountSections } from '../account/AccountSections.tsx';
import { useAlliance, useSession } from '../shell/contexts.ts';

export const SettingsScreen = observer(function SettingsScreen(): ReactElement {
  const { ownMember, profile } = useAlliance();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <RowGroup>
        <ListRow
          title={ownMember.name}
          subtitle={t('settings.rankInAlliance', { rank: ownMember.rank, allianceName: profile.name })}
          leading={<Avatar name={ownMember.name} size={56} />}
          onPress={() => router.push(`/members/${ownMember.id}`)}
        />
        <ListRow
          title={t('alliance.settings.title')}
          leading={<IconTile icon={Users} />}
          onPress={() => router.push('/alliance-settings')}
        />
        <ListRow title={t('pro.title')} leading={<IconTile icon={Crown} />} onPress={() => router.push('/pro')} />
      </RowGroup>
      <RowGroup>
        <ListRow
          title={t('notifications.title')}
          subtitle={t('notifications.summary')}
          leading={<IconTile icon={Bell} />}
          onPress={() => router.push('/settings/alerts')}
        />
      </RowGroup>
      <AccountSections />
      <RowGroup>
        <SignOutRow />
      </RowGroup>
      <About />
    </Screen>
  );
});

function SignOutRow(): ReactElement {
  const session = useSession();
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  async function signOut(): Promise<void> {
    const count = alliance.pendingCount + alliance.refusedCommands.length;
    const isConfirmed = await confirm({
      title: count > 0 ? t('settings.signOut.pendingTitle', { count }) : t('settings.signOut.title'),
      message: count > 0 ? t('settings.signOut.pendingMessage') : t('settings.signOut.message'),
      confirmLabel: count > 0 ? t('settings.signOut.pendingAction') : t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await session.signOut();
  }
  return (
    <ListRow
      title={t('settings.signOut.action')}
      titleColor="danger"
      leading={<IconTile icon={LogOut} color="danger" />}
      onPress={() => void signOut()}
    />
  );
}

function About(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Column align="center" gap={spacing.tiny} style={styles.about}>
      <Logo size={36} />
      <Text variant="bodyStrong">{t('common.appName')}</Text>
      {version ? (
        <Text variant="caption" color="textSecondary">
          {t('settings.version', { version })}
        </Text>
      ) : null}
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.disclaimer')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  about: { marginTop: 'auto', paddingHorizontal: spacing.screen, paddingTop: spacing.large },
});
