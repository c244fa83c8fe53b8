import { COPPER_SEASON } from '@alliance/core/game/seasons';
import {
  COPPER_ROUNDS,
  findNextCopperRound,
  getCopperRoundStart,
  type CopperRound,
} from '@alliance/core/season/seasonCalendar';
import { seasonStarts } from '@alliance/core/season/tables';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatEventTime } from '../../i18n/formatTime.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ScrollArea } from '../../ui/Screen.tsx';
import { Footnote, Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { Countdown } from '../shared/Countdown.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { COPPER_RULES } from './guides.ts';
import { GuideTopic } from './GuideTopic.tsx';
import { ObjectiveList } from './ObjectiveList.tsx';
import { StartDateLink } from './StartDateLink.tsx';

interface ScheduleProps {
  readonly startDate: CalendarDate | undefined;
  readonly nextRound: CopperRound | undefined;
}

export const CopperTab = observer(function CopperTab(): ReactElement {
  const { view, clock, profile } = useAlliance();
  const startDate = view.get(seasonStarts, { season: COPPER_SEASON })?.startDate;
  const nextRound = startDate ? findNextCopperRound(startDate, profile.resetTime, clock.observeMinute()) : undefined;
  return (
    <ScrollArea>
      <CopperHero startDate={startDate} nextRound={nextRound} />
      <ObjectiveList />
      <Section title={t('season.copper.rounds')}>
        <RowGroup>
          {COPPER_ROUNDS.map((round) => (
            <RoundRow key={round.roundNumber} round={round} startDate={startDate} nextRound={nextRound} />
          ))}
        </RowGroup>
      </Section>
      <GuideTopic title={t('season.copper.rules')} entries={COPPER_RULES} />
      <Footnote>{t('season.guide.source')}</Footnote>
    </ScrollArea>
  );
});

const CopperHero = observer(function CopperHero({ startDate, nextRound }: ScheduleProps): ReactElement {
  const { clock, profile } = useAlliance();
  if (!startDate || !nextRound) {
    return (
      <HeroCard color="desert">
        <Text variant="label" color="desert">
          {t('season.copper.title')}
        </Text>
        <Text variant="title">{startDate ? t('season.copper.over') : t('season.copper.overview')}</Text>
        <Text color="textSecondary">{t('season.copper.overviewDetail')}</Text>
        <StartDateLink season={COPPER_SEASON} color="desert" />
      </HeroCard>
    );
  }
  const startsAt = getCopperRoundStart(nextRound, startDate, profile.resetTime);
  return (
    <HeroCard color="desert">
      <Text variant="label" color="desert">
        {t('season.copper.nextRound', { roundNumber: nextRound.roundNumber, roundCount: COPPER_ROUNDS.length })}
      </Text>
      <Countdown until={startsAt} />
      <Text variant="caption" color="textSecondary">
        {formatEventTime(startsAt, clock.observeMinute(), profile.resetTime)}
      </Text>
    </HeroCard>
  );
});

const RoundRow = observer(function RoundRow({
  round,
  startDate,
  nextRound,
}: ScheduleProps & { readonly round: CopperRound }): ReactElement {
  const { clock, profile } = useAlliance();
  const { roundNumber, weekNumber, weekdayIndex } = round;
  const currentTime = clock.observeMinute();
  const startsAt = startDate ? getCopperRoundStart(round, startDate, profile.resetTime) : undefined;
  return (
    <ListRow
      title={t('season.copper.round', { roundNumber })}
      titleColor={startsAt && startsAt <= currentTime ? 'textMuted' : 'textPrimary'}
      subtitle={
        startsAt
          ? formatEventTime(startsAt, currentTime, profile.resetTime)
          : t('season.copper.roundWeek', { weekNumber, weekday: t(`season.copper.weekdays.index${weekdayIndex}`) })
      }
      trailing={round === nextRound && <Chip label={t('season.copper.next')} color="desert" />}
    />
  );
});
