import type { DiscordSettings } from '@alliance/core/discord/tables';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDayAndTime } from '../../i18n/formatTime.ts';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Text } from '../../ui/Text.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';

const COLORS_BY_STATUS: Record<DiscordSettings['status'], ColorName> = {
  connected: 'canyon',
  broken: 'danger',
  rejected: 'desert',
  unreachable: 'desert',
};

export const StatusCard = observer(function StatusCard({
  settings,
}: {
  readonly settings: DiscordSettings;
}): ReactElement {
  const { clock } = useAlliance();
  const { status, lastPostedAt } = settings;
  return (
    <HeroCard color={COLORS_BY_STATUS[status]}>
      <Text variant="label" color={COLORS_BY_STATUS[status]}>
        {t('discord.status.label')}
      </Text>
      <Text variant="title" aria-live="polite">
        {t(`discord.status.${status}`)}
      </Text>
      {status !== 'connected' && <Text>{t(`discord.problems.${status}`)}</Text>}
      <Text variant="caption" color="textSecondary">
        {t('discord.status.lastPost', { time: formatLocalDayAndTime(lastPostedAt, clock.observeMinute()) })}
      </Text>
    </HeroCard>
  );
});
