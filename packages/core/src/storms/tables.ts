import * as v from 'valibot';
import { STORM_TYPES, TEAMS } from '../game/storms.ts';
import { PowerBasisSchema } from '../members/power.ts';
import { defineTable } from '../records/table.ts';

export const StormTypeSchema = v.picklist(STORM_TYPES);
export const TeamSchema = v.picklist(TEAMS);
export const MatchResultSchema = v.picklist(['win', 'loss']);
export const RosterRoleSchema = v.picklist(['starter', 'sub']);
export type MatchResult = v.InferOutput<typeof MatchResultSchema>;
export type RosterRole = v.InferOutput<typeof RosterRoleSchema>;

const StormMatchSchema = v.object({
  id: v.string(),
  type: StormTypeSchema,
  team: TeamSchema,
  startsAt: v.string(),
  /** The game week of `startsAt`. The match's child records repeat it, which places them in the history window. */
  week: v.string(),
  signupClosesAt: v.string(),
  /** How far officers have prepared the match. `getMatchState` adds the states that follow from the clock. */
  preparation: v.picklist(['draft', 'signup', 'rostered']),
  isClosed: v.boolean(),
  assignmentBasis: PowerBasisSchema,
  briefing: v.string(),
  result: v.nullable(MatchResultSchema),
  opponent: v.string(),
  ownScore: v.nullable(v.number()),
  opponentScore: v.nullable(v.number()),
  autoCreated: v.boolean(),
});
export type StormMatch = v.InferOutput<typeof StormMatchSchema>;

export const stormMatches = defineTable({
  name: 'stormMatches',
  schema: StormMatchSchema,
  keyFields: ['id'],
  indexFields: ['week'],
  readers: 'alliance',
});

const SignupSchema = v.object({
  matchId: v.string(),
  memberId: v.string(),
  available: v.boolean(),
  answeredAt: v.string(),
  source: v.picklist(['member', 'officer', 'standing', 'copied']),
  week: v.string(),
});
export type Signup = v.InferOutput<typeof SignupSchema>;

export const signups = defineTable({
  name: 'signups',
  schema: SignupSchema,
  keyFields: ['matchId', 'memberId'],
  indexFields: ['matchId'],
  readers: 'alliance',
  historyField: 'week',
});

const StandingAvailabilitySchema = v.object({
  memberId: v.string(),
  stormType: StormTypeSchema,
  /** In server time. */
  startTime: v.string(),
  available: v.boolean(),
});

/** A member's usual answer, which becomes a sign-up for each match of that Storm and start time. */
export const standingAvailabilities = defineTable({
  name: 'standingAvailabilities',
  schema: StandingAvailabilitySchema,
  keyFields: ['memberId', 'stormType', 'startTime'],
  indexFields: ['memberId', 'stormType'],
  readers: 'ownerAndOfficers',
});

const RosterSlotSchema = v.object({
  matchId: v.string(),
  memberId: v.string(),
  role: RosterRoleSchema,
  /** A starter who cannot make it keeps the slot until an officer replaces them. */
  hasWithdrawn: v.boolean(),
  week: v.string(),
});
export type RosterSlot = v.InferOutput<typeof RosterSlotSchema>;

export const rosterSlots = defineTable({
  name: 'rosterSlots',
  schema: RosterSlotSchema,
  keyFields: ['matchId', 'memberId'],
  indexFields: ['matchId', 'memberId', 'week'],
  readers: 'alliance',
  historyField: 'week',
});

/** The deadline of a match for which no further sign-up reminder is sent. */
export const signupReminders = defineTable({
  name: 'signupReminders',
  schema: v.object({ matchId: v.string(), signupClosesAt: v.string(), week: v.string() }),
  keyFields: ['matchId'],
  indexFields: ['matchId'],
  readers: 'alliance',
  historyField: 'week',
});
