import { getLeaveOption } from '@alliance/core/alliance/leaveOption';
import { leaveAlliance } from '@alliance/core/members/memberCommands';
import { t } from 'i18next';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useAlliance, useSession } from '../shell/contexts.ts';

export const LeaveSection = observer(function LeaveSection(): ReactElement {
  const session = useSession();
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const { errorMessage, runRequest } = useRequest();
  const option = getLeaveOption(alliance.ownMember, alliance.activeMembers);
  const action = option === 'deleteAlliance' ? 'deleteAlliance' : 'leave';

  async function confirmAndLeave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`alliance.${action}.title`, { allianceName: alliance.profile.name }),
      message: t(`alliance.${action}.message`),
      confirmLabel: t(`alliance.${action}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (action === 'leave') await alliance.submit(leaveAlliance, {});
    else await runRequest(() => session.updateAccount({ method: 'DELETE', path: `/alliances/${alliance.id}` }));
  }

  return (
    <Section title={t('alliance.settings.membership')}>
      <RowGroup>
        <ListRow
          title={t(`alliance.${action}.action`)}
          titleColor="danger"
          leading={<IconTile icon={action === 'leave' ? DoorOpen : Trash} color="danger" />}
          isDisabled={alliance.isOffline || option === 'promoteFirst'}
          onPress={() => void confirmAndLeave()}
        />
      </RowGroup>
      <Footnote>{alliance.isOffline ? t('common.needsConnection') : t(`alliance.leaveHints.${option}`)}</Footnote>
      <ErrorBanner message={errorMessage} />
    </Section>
  );
});
