import { removeDiscordWebhook } from '@alliance/core/discord/discordCommands';
import { discordSettings, type DiscordSettings } from '@alliance/core/discord/tables';
import { t } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { useServices } from '../../services.ts';
import { Button, IconButton } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useAlliance } from '../shell/contexts.ts';
import { StatusCard } from './StatusCard.tsx';
import { TopicSection } from './TopicSection.tsx';
import { WebhookForm } from './WebhookForm.tsx';

export const DiscordScreen = observer(function DiscordScreen(): ReactElement {
  const { view, isLeader } = useAlliance();
  const [isReplacing, setIsReplacing] = useState(false);
  const settings = view.get(discordSettings, {});
  if (!isLeader) return <OfficerSummary settings={settings} />;
  if (!settings || isReplacing) {
    return <WebhookForm isReplacement={isReplacing} onClose={() => setIsReplacing(false)} />;
  }
  return <LeaderSettings settings={settings} onReplace={() => setIsReplacing(true)} />;
});

function OfficerSummary({ settings }: { readonly settings: DiscordSettings | undefined }): ReactElement {
  return (
    <Screen header={<StackHeader title={t('discord.title')} />}>
      {settings ? (
        <>
          <StatusCard settings={settings} />
          <TopicSection topics={settings.topics} />
        </>
      ) : (
        <EmptyState
          icon={MessagesSquare}
          color="canyon"
          title={t('discord.notConnectedTitle')}
          message={t('discord.notConnectedMessage')}
        />
      )}
    </Screen>
  );
}

interface LeaderSettingsProps {
  readonly settings: DiscordSettings;
  readonly onReplace: () => void;
}

const LeaderSettings = observer(function LeaderSettings({ settings, onReplace }: LeaderSettingsProps): ReactElement {
  const alliance = useAlliance();
  const { isOffline } = alliance;
  const { showToast } = useServices();
  const { confirm, showMenu } = useDialogs();
  const { errorMessage, runRequest } = useRequest();
  const isBroken = settings.status === 'broken';

  async function sendTestPost(): Promise<void> {
    const path = `/alliances/${alliance.id}/discord/test-post`;
    const isPosted = await runRequest(() => alliance.api.request({ method: 'POST', path, reply: v.unknown() }));
    if (isPosted) showToast({ kind: 'success', title: t('discord.testSent') });
    await alliance.refresh();
  }

  async function removeWebhook(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discord.removeTitle'),
      message: t('discord.removeMessage'),
      confirmLabel: t('discord.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await alliance.submit(removeDiscordWebhook, {});
  }

  const showActions = (): void =>
    showMenu({
      title: t('discord.title'),
      items: [
        { label: t('discord.replace'), detail: t('discord.replaceDetail'), icon: RefreshCw, onPress: onReplace },
        { label: t('discord.remove'), icon: Trash, isDestructive: true, onPress: removeWebhook },
      ],
    });

  const menuButton = (
    <IconButton icon={Ellipsis} label={t('common.more')} isDisabled={isOffline} onPress={showActions} />
  );
  const footer = (
    <>
      {isOffline && <Footnote>{t('common.needsConnection')}</Footnote>}
      {isBroken ? (
        <Button label={t('discord.addNew')} isDisabled={isOffline} onPress={onReplace} />
      ) : (
        <>
          <ErrorBanner message={errorMessage} />
          <Button label={t('discord.test')} icon={Send} isDisabled={isOffline} onPress={sendTestPost} />
        </>
      )}
    </>
  );
  return (
    <Screen header={<StackHeader title={t('discord.title')} action={menuButton} />} footer={footer}>
      <StatusCard settings={settings} />
      <TopicSection topics={settings.topics} />
    </Screen>
  );
});
