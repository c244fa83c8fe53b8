import type { HeldEvent } from '@alliance/core/stats/heldEvents';
import type { AllianceRecap, Leaderboard } from '@alliance/core/stats/recap';
import type { TimeOfDay } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { formatEventWeekday, formatPercent, joinDetails } from './formatStats.ts';
import type { METRIC_STYLES } from './metricStyles.ts';

export interface RecapBoard {
  readonly key: string;
  readonly metric: keyof typeof METRIC_STYLES;
  readonly title: string;
  readonly subtitle: string;
  readonly leaderboard: Leaderboard;
  readonly event?: HeldEvent;
}

function describeRecordedCount({ recordedCount }: Leaderboard): string {
  return recordedCount > 0 ? t('stats.recap.recordedCount', { count: recordedCount }) : '';
}

/** Lists every held event, and then those of VS points, donations and kudos that have a record. */
export function listRecapBoards(recap: AllianceRecap, resetTime: TimeOfDay): RecapBoard[] {
  const eventBoards = recap.events.map(({ event, leaderboard }): RecapBoard => {
    const teamResults = event.matches.map(
      ({ team, result }) => result && t('stats.recap.teamResult', { team, result: t(`storms.results.${result}`) }),
    );
    const detail = joinDetails(teamResults) || describeRecordedCount(leaderboard);
    const subtitle = joinDetails([formatEventWeekday(event, resetTime), detail]);
    return { key: event.id, metric: event.kind, title: t(`stats.metrics.${event.kind}`), subtitle, leaderboard, event };
  });
  const contributionBoards = (['vs', 'donations'] as const).map((metric): RecapBoard => ({
    key: metric,
    metric,
    title: t(`stats.metrics.${metric}`),
    subtitle: describeRecordedCount(recap[metric]),
    leaderboard: recap[metric],
  }));
  const kudosBoard: RecapBoard = {
    key: 'kudos',
    metric: 'kudos',
    title: t('stats.kudos'),
    subtitle: t('stats.recap.kudosCount', { count: recap.kudos.recordedCount }),
    leaderboard: recap.kudos,
  };
  return [
    ...eventBoards,
    ...[...contributionBoards, kudosBoard].filter(({ leaderboard }) => leaderboard.total !== null),
  ];
}

export function describeAllianceWeek({ events, participation, stormResults }: AllianceRecap): {
  title: string;
  detail: string;
} {
  const { winCount, lossCount, winRatio } = stormResults;
  if (events.length === 0) return { title: t('stats.recap.noEvents'), detail: t('stats.recap.noRecordNote') };
  const lines: string[] = [t('stats.recap.allianceParticipation', { percent: formatPercent(participation.ratio) })];
  if (winRatio !== null) lines.push(t('stats.recap.stormResults', { winCount, lossCount }));
  return { title: t('stats.recap.eventsHeld', { count: events.length }), detail: lines.join('\n') };
}
