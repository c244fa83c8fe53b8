import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import { getPeriod } from '../contributions/entryPeriods.ts';
import { getMetricValue } from '../contributions/metrics.ts';
import { RecordMetricSchema, type RecordMetric } from '../contributions/tables.ts';
import { getPower, type PowerBasis } from '../members/power.ts';
import type { Member } from '../members/tables.ts';
import { IdSchema } from '../records/id.ts';
import type { RecordView } from '../records/recordStore.ts';
import { scores } from '../scores/tables.ts';
import { getMatchState } from '../storms/matchState.ts';
import { SCORE_CATEGORIES_BY_STORM } from '../storms/results.ts';
import { stormMatches, type StormMatch } from '../storms/tables.ts';
import { DateSchema } from '../time/calendar.ts';
import type { Timestamp } from '../time/timestamp.ts';

export const BoardKindSchema = v.picklist(['total', 'battle', 'assist', 'strategy']);
const EventKindSchema = v.picklist(['participants', 'resultsMail', ...BoardKindSchema.options, 'exercise']);
export const PeriodKindSchema = v.picklist(['members', 'power', 'donations', 'vs']);
export type PeriodKind = v.InferOutput<typeof PeriodKindSchema>;
export type ResultStep = 'resultsMail' | v.InferOutput<typeof BoardKindSchema>;

/** The first metric of a kind is its default. */
export const METRICS_BY_KIND: Record<PeriodKind, readonly [RecordMetric, ...RecordMetric[]]> = {
  members: ['totalPower'],
  power: ['totalPower', 'heroPower'],
  donations: ['donations'],
  vs: ['vsDaily', 'vsWeekly'],
};

export const RANKING_KINDS_BY_METRIC: Record<RecordMetric, PeriodKind> = {
  totalPower: 'power',
  heroPower: 'power',
  donations: 'donations',
  vsDaily: 'vs',
  vsWeekly: 'vs',
};

/** What a review is saved to. `eventId` is the id of a match or an Exercise. */
export const ScanTargetSchema = v.pipe(
  v.variant('kind', [
    v.object({ kind: EventKindSchema, eventId: IdSchema }),
    v.object({ kind: PeriodKindSchema, metric: RecordMetricSchema, date: DateSchema }),
  ]),
  v.check((target) => 'eventId' in target || METRICS_BY_KIND[target.kind].includes(target.metric)),
  v.transform((target) => ('eventId' in target ? target : { ...target, ...getPeriod(target.metric, target.date) })),
);
export type ScanTarget = v.InferOutput<typeof ScanTargetSchema>;

/** Returns the stored value that saving would replace, or null. `basis` applies to a `participants` scan. */
export function getStoredValue(
  view: RecordView,
  target: ScanTarget,
  member: Member,
  basis: PowerBasis | null,
): number | null {
  if (!('eventId' in target)) return getMetricValue(view, member.id, target);
  const { kind, eventId } = target;
  if (kind === 'resultsMail') return null;
  if (kind === 'participants') return basis && getPower(member, basis);
  const category = kind === 'exercise' ? 'damage' : kind;
  return view.get(scores, { eventId, memberId: member.id, category })?.value ?? null;
}

/** Returns the guided sequence for the results of `match`: the mail, then each leaderboard. */
export function listResultSteps(view: RecordView, match: StormMatch): { kind: ResultStep; isSaved: boolean }[] {
  const matchScores = view.listBy(scores, 'eventId', match.id);
  const boards = BoardKindSchema.options.filter((kind) => SCORE_CATEGORIES_BY_STORM[match.type].includes(kind));
  return [
    { kind: 'resultsMail', isSaved: match.result !== null },
    ...boards.map((kind) => ({ kind, isSaved: matchScores.some(({ category }) => category === kind) })),
  ];
}

/** Returns whether `match` can take a scan of `kind` at `currentTime`. */
export function acceptsScan(match: StormMatch, kind: 'participants' | ResultStep, currentTime: Timestamp): boolean {
  if (kind === 'participants') return !match.isClosed;
  const hasScreen = kind === 'resultsMail' || SCORE_CATEGORIES_BY_STORM[match.type].includes(kind);
  return hasScreen && getMatchState(match, currentTime) === 'review';
}

/** Returns the matches that can take a scan of `kind`, earliest first. */
export function listScanMatches(
  view: RecordView,
  kind: 'participants' | ResultStep,
  currentTime: Timestamp,
): StormMatch[] {
  const matches = view.list(stormMatches).filter((match) => acceptsScan(match, kind, currentTime));
  return sortBy(matches, ['startsAt', 'team']);
}
