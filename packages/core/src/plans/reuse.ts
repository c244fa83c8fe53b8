import sortBy from 'lodash/sortBy.js';
import { getPower } from '../members/power.ts';
import { members, type Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { getOtherTeamMemberIds } from '../storms/rosterQueries.ts';
import { rosterSlots, signups, type StormMatch } from '../storms/tables.ts';
import { getLineup } from './lineup.ts';
import type { Assignment, SavedPlan } from './tables.ts';

export type AbsenceReason = 'left' | 'unavailable' | 'substitute' | 'otherTeam' | 'notRostered';

/** The assignment of a player in the saved plan who is not a starter this time. */
export interface Vacancy {
  readonly assignment: Assignment;
  /** Undefined when the member's record no longer exists. */
  readonly member: Member | undefined;
  readonly reason: AbsenceReason;
  readonly successor: Member | undefined;
}

export interface ReuseReview {
  /** What applying the plan would store. */
  readonly assignments: Assignment[];
  readonly keptCount: number;
  readonly vacancies: readonly Vacancy[];
  /** The starters who are not in the saved plan. */
  readonly newcomers: readonly Member[];
  readonly unassignedNewcomers: readonly Member[];
}

/** Maps the id of an absent player to the id of their successor, or to null for nobody. */
export type SuccessorChoices = ReadonlyMap<string, string | null>;

/** Fits `savedPlan` to the roster of `match`. Without a choice, the strongest newcomer succeeds the strongest absentee. */
export function reviewSavedPlan(
  view: RecordView,
  match: StormMatch,
  savedPlan: SavedPlan,
  choices: SuccessorChoices = new Map(),
): ReuseReview {
  const starters = getLineup(view, match).starters.map(({ member }) => member);
  const isStarter = ({ memberId }: Assignment): boolean => starters.some(({ id }) => id === memberId);
  const keptAssignments = savedPlan.assignments.filter(isStarter);
  const newcomers = starters.filter(({ id }) => !keptAssignments.some(({ memberId }) => memberId === id));
  const absentees = sortBy(
    savedPlan.assignments
      .filter((assignment) => !isStarter(assignment))
      .map((assignment) => ({ assignment, member: view.get(members, { id: assignment.memberId }) })),
    ({ member }) => -((member && getPower(member, match.assignmentBasis)) ?? 0),
  );

  const chosenIds = new Set(absentees.map(({ assignment }) => choices.get(assignment.memberId)));
  const unassignedNewcomers = newcomers.filter(({ id }) => !chosenIds.has(id));
  const vacancies: Vacancy[] = [];
  for (const { assignment, member } of absentees) {
    const chosenId = choices.get(assignment.memberId);
    const successor =
      chosenId === undefined ? unassignedNewcomers.shift() : newcomers.find(({ id }) => id === chosenId);
    vacancies.push({ assignment, member, reason: getAbsenceReason(view, match, member), successor });
  }

  const inheritedAssignments = vacancies.flatMap(({ assignment, successor }) =>
    successor ? [{ ...assignment, memberId: successor.id }] : [],
  );
  return {
    assignments: [...keptAssignments, ...inheritedAssignments],
    keptCount: keptAssignments.length,
    vacancies,
    newcomers,
    unassignedNewcomers,
  };
}

/** Returns the choices that give `vacancy` to `successorId`. A successor who filled another vacancy is swapped. */
export function chooseSuccessor(review: ReuseReview, vacancy: Vacancy, successorId: string | null): SuccessorChoices {
  const choices = new Map<string, string | null>();
  for (const { assignment, successor } of review.vacancies) {
    const isSwapped = successor?.id === successorId;
    choices.set(assignment.memberId, (isSwapped ? vacancy.successor : successor)?.id ?? null);
  }
  return choices.set(vacancy.assignment.memberId, successorId);
}

function getAbsenceReason(view: RecordView, match: StormMatch, member: Member | undefined): AbsenceReason {
  if (member?.status !== 'active') return 'left';
  const key = { matchId: match.id, memberId: member.id };
  if (view.get(rosterSlots, key)?.role === 'sub') return 'substitute';
  if (getOtherTeamMemberIds(view, match).has(member.id)) return 'otherTeam';
  return view.get(signups, key)?.available === false ? 'unavailable' : 'notRostered';
}
