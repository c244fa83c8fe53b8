import { getLeaveOption } from '@alliance/core/alliance/leaveOption';
import { DELETION_CONFIRMATION, DeleteAccountSchema } from '@alliance/core/personalData/schemas';
import { router } from 'expo-router';
import { t } from 'i18next';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { useServices } from '../../services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useSession } from '../shell/contexts.ts';
import { useAccount, useIsOffline } from './accountContext.ts';

export const DeleteAccountScreen = observer(function DeleteAccountScreen(): ReactElement {
  const { state } = useSession();
  const allianceName = useAccount().membership?.allianceName ?? '';
  const option =
    state.status === 'active' && state.alliance.isReady
      ? getLeaveOption(state.alliance.ownMember, state.alliance.activeMembers)
      : 'leave';
  if (option !== 'promoteFirst') {
    return <DeletionForm allianceName={allianceName} includesAlliance={option === 'deleteAlliance'} />;
  }
  return (
    <Screen header={<StackHeader title={t('account.deletion.title')} />}>
      <EmptyState
        icon={Crown}
        title={t('account.deletion.promoteTitle')}
        message={t('account.deletion.promoteMessage', { allianceName })}
      >
        <Button label={t('account.deletion.promoteAction')} onPress={() => router.dismissTo('/alliance')} />
      </EmptyState>
    </Screen>
  );
});

interface DeletionFormProps {
  readonly allianceName: string;
  readonly includesAlliance: boolean;
}

const DeletionForm = observer(function DeletionForm({
  allianceName,
  includesAlliance,
}: DeletionFormProps): ReactElement {
  const session = useSession();
  const { id } = useAccount();
  const isOffline = useIsOffline();
  const { showToast } = useServices();
  const { errorMessage, runRequest } = useRequest();
  const [confirmation, setConfirmation] = useState('');
  const input = { confirmation, includesAlliance };

  async function deleteAccount(): Promise<void> {
    await session.deleteAccount(id, input);
    showToast({ kind: 'success', title: t('account.deletion.done') });
  }

  return (
    <Screen
      header={<StackHeader title={t('account.deletion.title')} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label={includesAlliance ? t('account.deletion.submitWithAlliance') : t('account.deletion.submit')}
            variant="danger"
            isDisabled={isOffline || !v.safeParse(DeleteAccountSchema, input).success}
            onPress={() => runRequest(deleteAccount)}
          />
        </>
      }
    >
      <Banner
        icon={TriangleAlert}
        color="danger"
        message={
          includesAlliance ? t('account.deletion.allianceWarning', { allianceName }) : t('account.deletion.warning')
        }
      />
      <Consequences includesAlliance={includesAlliance} />
      <TextField
        label={t('account.deletion.confirmation')}
        placeholder={DELETION_CONFIRMATION}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
});

function Consequences({ includesAlliance }: { readonly includesAlliance: boolean }): ReactElement {
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('account.deletion.deleted')}
          subtitle={
            includesAlliance ? t('account.deletion.deletedWithAllianceDetail') : t('account.deletion.deletedDetail')
          }
          leading={<IconTile icon={Trash} color="danger" />}
        />
        {!includesAlliance && (
          <ListRow
            title={t('account.deletion.kept')}
            subtitle={t('account.deletion.keptDetail')}
            leading={<IconTile icon={Trophy} color="textSecondary" />}
          />
        )}
        <ListRow
          title={t('account.deletion.billing')}
          subtitle={t('account.deletion.billingDetail')}
          leading={<IconTile icon={CreditCard} />}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title={t('account.deletion.exportFirst')}
          leading={<IconTile icon={Download} />}
          onPress={() => router.push('/account/export')}
        />
      </RowGroup>
    </>
  );
}
