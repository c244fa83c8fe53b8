import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { members, type Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { scores, type ScoreCategory } from './tables.ts';

export interface RankedScore {
  readonly member: Member;
  readonly value: number;
  /** Starts at 1. Equal values share a position, and the next one is skipped. */
  readonly position: number;
}

export interface EventRanking {
  /** Highest first. A recorded zero is included, and a member without a record is not. */
  readonly entries: readonly RankedScore[];
  readonly total: number;
  /** Null when `entries` is empty. */
  readonly average: number | null;
}

export function getEventRanking(view: RecordView, eventId: string, category: ScoreCategory): EventRanking {
  const memberScores = view.listBy(scores, 'eventId', eventId).flatMap((score) => {
    const member = score.category === category ? view.get(members, { id: score.memberId }) : undefined;
    return member ? [{ member, value: score.value }] : [];
  });
  const sortedScores = sortBy(memberScores, [({ value }) => -value, ({ member }) => member.name.toLowerCase()]);
  const values = sortedScores.map(({ value }) => value);
  const total = sumBy(sortedScores, 'value');
  return {
    entries: sortedScores.map((score) => ({ ...score, position: values.indexOf(score.value) + 1 })),
    total,
    average: values.length === 0 ? null : Math.round(total / values.length),
  };
}
