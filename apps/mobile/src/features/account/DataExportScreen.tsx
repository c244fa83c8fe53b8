import { AccountExportSchema } from '@alliance/core/personalData/schemas';
import { t } from 'i18next';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import Swords from 'lucide-react-native/icons/swords';
import User from 'lucide-react-native/icons/user';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { getLocalDate } from '../../i18n/formatTime.ts';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { FormIntro } from '../shared/FormIntro.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useSession } from '../shell/contexts.ts';
import { useIsOffline } from './accountContext.ts';

const EXPORT_TIMEOUT_MILLISECONDS = 60_000;

const CONTENT_ROWS = [
  { key: 'account', icon: KeyRound },
  { key: 'profile', icon: User },
  { key: 'events', icon: Swords },
  { key: 'kudos', icon: Heart },
] as const;

export const DataExportScreen = observer(function DataExportScreen(): ReactElement {
  const { api } = useSession();
  const { sharing } = useServices();
  const isOffline = useIsOffline();
  const { errorMessage, runRequest } = useRequest();

  async function shareExport(): Promise<void> {
    const accountExport = await api.request({
      method: 'GET',
      path: '/export',
      reply: AccountExportSchema,
      timeoutMilliseconds: EXPORT_TIMEOUT_MILLISECONDS,
    });
    await sharing.shareFile({
      name: `my-data-${getLocalDate(accountExport.exportedAt)}.json`,
      mimeType: 'application/json',
      contents: JSON.stringify(accountExport, null, 2),
    });
  }

  return (
    <Screen
      header={<StackHeader title={t('account.export.title')} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label={t('account.export.submit')}
            icon={Share}
            isDisabled={isOffline}
            onPress={() => runRequest(shareExport)}
          />
        </>
      }
    >
      <FormIntro icon={Download} title={t('account.export.heading')} message={t('account.export.message')} />
      <RowGroup>
        {CONTENT_ROWS.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`account.export.${key}`)}
            subtitle={t(`account.export.${key}Detail`)}
            leading={<IconTile icon={icon} color="textSecondary" />}
          />
        ))}
      </RowGroup>
      <Footnote>{t('account.export.privacy')}</Footnote>
    </Screen>
  );
});
