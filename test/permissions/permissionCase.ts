import type { TestServer } from '../support/TestServer.ts';
import type { TestUser } from '../support/TestUser.ts';

export const ROLES = ['R1', 'R2', 'R3', 'R4', 'R5', 'pending', 'removed', 'otherLeader', 'signedOut'] as const;
export type Role = (typeof ROLES)[number];

export const LEADER: readonly Role[] = ['R5'];
export const OFFICERS: readonly Role[] = ['R4', 'R5'];
export const MEMBERS: readonly Role[] = ['R1', 'R2', 'R3', 'R4', 'R5'];
export const SIGNED_IN: readonly Role[] = ROLES.filter((role) => role !== 'signedOut');

/** A new Pro alliance at `TEST_START_TIME`. */
export interface Scenario {
  readonly server: TestServer;
  readonly allianceId: string;
  /** An R5 other than the caller, for preparing records. */
  readonly leader: TestUser;
  /** The account under test. For a role outside the alliance, `memberId` is that of a member without an account. */
  readonly caller: TestUser;
  /** An R1 without an account. */
  readonly otherMemberId: string;
}

interface BaseCase {
  /** Tells apart several cases of one command or route. */
  readonly variant?: string;
  /** These roles must succeed. Every other role must get a permission refusal and change nothing. */
  readonly allowedRoles: readonly Role[];
}

export interface CommandCase extends BaseCase {
  readonly command: { name: string };
  /** The reply to such a command is `notMember`, so the alliance version shows whether it succeeded. */
  readonly endsMembership?: boolean;
  /** Creates the records that the command needs and returns a valid input. */
  readonly prepare: (scenario: Scenario) => unknown;
}

export interface RouteCase extends BaseCase {
  /** The method and the registered path, such as `GET /users/:userId`. */
  readonly route: string;
  /** Creates the records that the route needs and returns a valid request. */
  readonly prepare: (scenario: Scenario) => RouteRequest | Promise<RouteRequest>;
  /** Refusals that an allowed role may get for a reason other than permissions. */
  readonly toleratedCodes?: readonly string[];
}

interface RouteRequest {
  readonly path: string;
  readonly body?: unknown;
}

/** Each file in `cases/` exports an array of these as its default. */
export type PermissionCase = CommandCase | RouteCase;

/** The two cases of a command that members may send for themselves and officers for anyone. */
export function createSelfOrOfficerCases(
  command: { name: string },
  prepare: (memberId: string, scenario: Scenario) => unknown,
): CommandCase[] {
  return [
    {
      command,
      variant: 'for oneself',
      allowedRoles: MEMBERS,
      prepare: (scenario) => prepare(scenario.caller.memberId, scenario),
    },
    {
      command,
      variant: 'for another member',
      allowedRoles: OFFICERS,
      prepare: (scenario) => prepare(scenario.otherMemberId, scenario),
    },
  ];
}
