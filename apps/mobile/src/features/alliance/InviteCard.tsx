import { formatInviteCode } from '@alliance/core/alliance/inviteCode';
import { inviteCodes } from '@alliance/core/alliance/tables';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import * as v from 'valibot';
import { useServices } from '../../services.ts';
import { IconButton } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useCopyText } from '../shared/useCopyText.ts';
import { useRequest } from '../shared/useRequest.ts';
import { useAlliance } from '../shell/contexts.ts';

/** Below this width the widest codes do not fit beside the copy button at the hero size. */
const MIN_HERO_TEXT_WIDTH = 375;

export const InviteCard = observer(function InviteCard(): ReactElement | null {
  const alliance = useAlliance();
  const { sharing } = useServices();
  const { confirm, showMenu } = useDialogs();
  const { errorMessage, runRequest } = useRequest();
  const copyText = useCopyText();
  const { width } = useWindowDimensions();
  const code = alliance.view.get(inviteCodes, {})?.code;
  if (code === undefined) return null;

  async function rotateCode(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('alliance.invite.rotateTitle'),
      message: t('alliance.invite.rotateMessage'),
      confirmLabel: t('alliance.invite.rotate'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const path = `/alliances/${alliance.id}/invite-code`;
    if (await runRequest(() => alliance.api.request({ method: 'POST', path, reply: v.unknown() }))) {
      await alliance.refresh();
    }
  }

  const invitation = t('alliance.invite.message', { allianceName: alliance.profile.name, code });
  const showActions = (): void =>
    showMenu({
      title: t('alliance.invite.label'),
      items: [
        { label: t('alliance.invite.share'), icon: Share, onPress: () => sharing.shareText(invitation) },
        {
          label: t('alliance.invite.rotate'),
          detail: alliance.isOffline ? t('common.needsConnection') : t('alliance.invite.rotateDetail'),
          icon: RefreshCw,
          isDisabled: alliance.isOffline,
          onPress: rotateCode,
        },
      ],
    });

  return (
    <HeroCard color="accent">
      <Row align="stretch">
        <Column gap={4} fills style={{ justifyContent: 'space-between' }}>
          <Text variant="label" color="accent">
            {t('alliance.invite.label')}
          </Text>
          <Text
            variant={width >= MIN_HERO_TEXT_WIDTH ? 'hero' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
            selectable
          >
            {formatInviteCode(code)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('alliance.invite.hint')}
          </Text>
        </Column>
        <Column>
          <IconButton icon={Copy} label={t('alliance.invite.copy')} onPress={() => copyText(code)} />
          <IconButton icon={Ellipsis} label={t('alliance.invite.more')} onPress={showActions} />
        </Column>
      </Row>
      <ErrorBanner message={errorMessage} />
    </HeroCard>
  );
});
