import { SEASON_WEEK_NUMBERS, SEASONS, type Season } from '@alliance/core/game/seasons';
import { getDefaultSeason, getSeasonProgress, type SeasonProgress } from '@alliance/core/season/seasonCalendar';
import { seasonStarts } from '@alliance/core/season/tables';
import { getGameDay } from '@alliance/core/time/gameTime';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { ChoiceChips } from '../../ui/choices.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { ScrollArea } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { SEASON_GUIDES } from './guides.ts';
import { GuideTopic } from './GuideTopic.tsx';
import { StartDateLink } from './StartDateLink.tsx';
import { WeekList } from './WeekList.tsx';

export const GuideTab = observer(function GuideTab(): ReactElement {
  const { view, clock, profile } = useAlliance();
  const gameDay = getGameDay(clock.observeMinute(), profile.resetTime);
  const [season, setSeason] = useState(() => getDefaultSeason(view, gameDay));
  const startDate = view.get(seasonStarts, { season })?.startDate;
  const progress = startDate === undefined ? undefined : getSeasonProgress(startDate, gameDay);
  const currentWeekNumber = progress?.phase === 'running' ? progress.weekNumber : undefined;
  return (
    <ScrollArea>
      <ChoiceChips
        label={t('season.title')}
        options={SEASONS.map((value) => ({ value, label: t('season.name', { season: value }) }))}
        value={season}
        onChange={setSeason}
      />
      <SeasonHero season={season} progress={progress} />
      <WeekList
        key={`${season}/${currentWeekNumber}`}
        season={season}
        startDate={startDate}
        currentWeekNumber={currentWeekNumber}
      />
      {SEASON_GUIDES[season].topics.map((topic) => (
        <GuideTopic key={topic.title} {...topic} />
      ))}
      <Footnote>{t('season.guide.source')}</Footnote>
    </ScrollArea>
  );
});

const SeasonHero = observer(function SeasonHero({
  season,
  progress,
}: {
  readonly season: Season;
  readonly progress: SeasonProgress | undefined;
}): ReactElement {
  const { name, color, summary } = SEASON_GUIDES[season];
  const isRunning = progress?.phase === 'running';
  return (
    <HeroCard color={color}>
      <Row justify="space-between" wraps>
        <Text variant="label" color={color}>
          {isRunning ? name : t('season.name', { season })}
        </Text>
        <PendingChip isPending={useAlliance().view.isPending(seasonStarts, { season })}>
          {progress?.phase === 'ended' && <Chip label={t('season.guide.ended')} />}
          {progress?.phase === 'upcoming' && (
            <Chip label={t('season.guide.startsIn', { count: progress.remainingDayCount })} color="accent" />
          )}
          {isRunning && <Chip label={t('season.guide.day', { dayNumber: progress.dayNumber })} color={color} />}
        </PendingChip>
      </Row>
      {isRunning ? (
        <>
          <Text variant="hero">
            {t('season.guide.weekOf', { weekNumber: progress.weekNumber, weekCount: SEASON_WEEK_NUMBERS.length })}
          </Text>
          <Row gap={spacing.tiny}>
            {SEASON_WEEK_NUMBERS.map((weekNumber) => (
              <Column key={weekNumber} fills>
                <ProgressBar fraction={progress.dayNumber / 7 - (weekNumber - 1)} color={color} />
              </Column>
            ))}
          </Row>
        </>
      ) : (
        <Text variant="title">{name}</Text>
      )}
      <Text color="textSecondary">{summary}</Text>
      <StartDateLink season={season} color={color} />
    </HeroCard>
  );
});
