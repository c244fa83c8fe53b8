import * as v from 'valibot';
import { Refusal } from '../records/refusal.ts';

export const RANKS = ['R1', 'R2', 'R3', 'R4', 'R5'] as const;
export const RankSchema = v.picklist(RANKS);
export type Rank = v.InferOutput<typeof RankSchema>;

/** The active member who sends a command or reads records. */
export interface Actor {
  readonly memberId: string;
  readonly rank: Rank;
}

export function isOfficer({ rank }: { rank: Rank }): boolean {
  return rank === 'R4' || rank === 'R5';
}

export function isLeader({ rank }: { rank: Rank }): boolean {
  return rank === 'R5';
}

/** Returns whether `actor` may remove `member` or change which account is linked to it. */
export function canManageMember(actor: Actor, member: { rank: Rank }): boolean {
  return isLeader(actor) || (isOfficer(actor) && !isOfficer(member));
}

export function requireOfficer(actor: Actor): void {
  if (!isOfficer(actor)) throw new Refusal('officerOnly');
}

export function requireLeader(actor: Actor): void {
  if (!isLeader(actor)) throw new Refusal('leaderOnly');
}

export function requireSelfOrOfficer(actor: Actor, memberId: string): void {
  if (actor.memberId !== memberId && !isOfficer(actor)) throw new Refusal('selfOrOfficerOnly');
}

export function requireManagerOf(actor: Actor, member: { rank: Rank }): void {
  requireOfficer(actor);
  if (!canManageMember(actor, member)) throw new Refusal('leaderOnly');
}
