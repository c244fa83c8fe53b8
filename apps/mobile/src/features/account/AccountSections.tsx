import { router } from 'expo-router';
import { t } from 'i18next';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { useSession } from '../shell/contexts.ts';

export const AccountSections = observer(function AccountSections(): ReactElement | null {
  const { state } = useSession();
  if (!('account' in state)) return null;
  return (
    <>
      <Section title={t('settings.account')}>
        <RowGroup>
          <ListRow
            title={state.account.email}
            subtitle={t('settings.emailHint')}
            leading={<IconTile icon={Mail} color="textSecondary" />}
          />
          <ListRow
            title={t('account.password.title')}
            leading={<IconTile icon={KeyRound} />}
            onPress={() => router.push('/account/password')}
          />
          <ListRow
            title={t('account.devices.title')}
            leading={<IconTile icon={Smartphone} />}
            onPress={() => router.push('/account/devices')}
          />
        </RowGroup>
      </Section>
      <Section title={t('account.dataSection')}>
        <RowGroup>
          <ListRow
            title={t('account.export.title')}
            subtitle={t('account.export.summary')}
            leading={<IconTile icon={Download} />}
            onPress={() => router.push('/account/export')}
          />
          <ListRow
            title={t('account.deletion.title')}
            titleColor="danger"
            leading={<IconTile icon={Trash} color="danger" />}
            onPress={() => router.push('/account/delete')}
          />
        </RowGroup>
      </Section>
    </>
  );
});
