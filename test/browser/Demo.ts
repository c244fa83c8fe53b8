import type { StormType, Team } from '@alliance/core/game/storms';
import { members, type Member } from '@alliance/core/members/tables';
import { stormMatches, type StormMatch } from '@alliance/core/storms/tables';
import { createSession } from '@alliance/server/auth/sessions';
import type { PostgresRecordSource } from '@alliance/server/database/PostgresRecordSource';
import { getMemberByName } from '../../dev/demo/demoContext.ts';
import { DEMO_LOGINS, type DemoLogin } from '../../dev/demo/logins.ts';
import type { TestServer } from '../support/TestServer.ts';
import { TestUser } from '../support/TestUser.ts';

/** The demo's matches that are not closed at `DEMO_TIME`, and one that is. */
const MATCHES = {
  rostered: { type: 'desert', team: 'A', week: '2027-01-11' },
  desertSignup: { type: 'desert', team: 'B', week: '2027-01-11' },
  canyonSignup: { type: 'canyon', team: 'A', week: '2027-01-18' },
  draft: { type: 'canyon', team: 'B', week: '2027-01-18' },
  review: { type: 'canyon', team: 'B', week: '2027-01-11' },
  closed: { type: 'canyon', team: 'A', week: '2027-01-11' },
} satisfies Record<string, { type: StormType; team: Team; week: string }>;

/** The demo alliance as the server stores it, for arranging a test and checking its result. */
export class Demo {
  /** The R5, acting through the HTTP API. */
  readonly leader: TestUser;
  readonly records: PostgresRecordSource;

  private constructor(server: TestServer, leader: TestUser) {
    this.leader = leader;
    this.records = server.getRecords(leader.allianceId);
  }

  static async open(server: TestServer): Promise<Demo> {
    return new Demo(server, await getDemoUser(server, 'leader'));
  }

  async getMember(name: string): Promise<Member> {
    return getMemberByName(await this.records.list(members), name);
  }

  async getMatch(name: keyof typeof MATCHES): Promise<StormMatch> {
    const { type, team, week } = MATCHES[name];
    const match = (await this.records.listBy(stormMatches, 'week', week)).find(
      (candidate) => candidate.type === type && candidate.team === team,
    );
    if (!match) throw new Error(`The demo has no ${name} match`);
    return match;
  }
}

/** Returns a demo account that acts through the HTTP API. */
export async function getDemoUser(server: TestServer, login: DemoLogin): Promise<TestUser> {
  const { database } = server.context;
  const { id } = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', DEMO_LOGINS[login].email)
    .executeTakeFirstOrThrow();
  const user = new TestUser(server, id, await createSession(server.context, id));
  const link = await database.selectFrom('accountLinks').selectAll().where('userId', '=', id).executeTakeFirstOrThrow();
  user.allianceId = link.allianceId;
  user.memberId = link.memberId ?? '';
  return user;
}
