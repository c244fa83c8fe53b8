import { setDiscordTopic } from '@alliance/core/discord/discordCommands';
import { RECAP_POST_TIME, TRAIN_POST_LEAD_HOURS } from '@alliance/core/discord/schedule';
import { DISCORD_TOPICS, type DiscordTopic } from '@alliance/core/discord/tables';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Swords from 'lucide-react-native/icons/swords';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trophy from 'lucide-react-native/icons/trophy';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';

const STYLES_BY_TOPIC: Record<DiscordTopic, { icon: LucideIcon; color: ColorName }> = {
  signups: { icon: ClipboardCheck, color: 'shield' },
  rosters: { icon: Swords, color: 'desert' },
  train: { icon: TrainFront, color: 'train' },
  announcements: { icon: Megaphone, color: 'accent' },
  recap: { icon: Trophy, color: 'success' },
};

export const TopicSection = observer(function TopicSection({
  topics,
}: {
  readonly topics: readonly DiscordTopic[];
}): ReactElement {
  const { isLeader } = useAlliance();
  return (
    <Section title={t('discord.topicsTitle')}>
      <RowGroup>
        {DISCORD_TOPICS.map((topic) => (
          <TopicRow key={topic} topic={topic} isEnabled={topics.includes(topic)} />
        ))}
      </RowGroup>
      <Footnote>{t(isLeader ? 'discord.topicsHint' : 'discord.leaderOnly')}</Footnote>
    </Section>
  );
});

interface TopicRowProps {
  readonly topic: DiscordTopic;
  readonly isEnabled: boolean;
}

const TopicRow = observer(function TopicRow({ topic, isEnabled }: TopicRowProps): ReactElement {
  const alliance = useAlliance();
  // A native switch jumps back unless its value follows the tap, and this command has no prediction.
  const [submittedValue, setSubmittedValue] = useState<boolean>();
  async function submitValue(value: boolean): Promise<void> {
    setSubmittedValue(value);
    await alliance.submit(setDiscordTopic, { topic, isEnabled: value });
    setSubmittedValue(undefined);
  }
  return (
    <SwitchRow
      title={t(`discord.topics.${topic}`)}
      subtitle={t(`discord.topicDetails.${topic}`, { leadHours: TRAIN_POST_LEAD_HOURS, recapTime: RECAP_POST_TIME })}
      leading={<IconTile {...STYLES_BY_TOPIC[topic]} />}
      value={submittedValue ?? isEnabled}
      onChange={(value) => void submitValue(value)}
      isDisabled={!alliance.isLeader || alliance.isOffline}
    />
  );
});
