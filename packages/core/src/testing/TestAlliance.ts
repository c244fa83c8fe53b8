import { putNewAlliance } from '../alliance/allianceWrites.ts';
import { createMember } from '../members/membership.ts';
import { members, type Member } from '../members/tables.ts';
import { BufferedStore } from '../records/BufferedStore.ts';
import type { Command, WriteContext } from '../records/command.ts';
import { RecordSet } from '../records/RecordSet.ts';
import type { StoredRecord, Table } from '../records/table.ts';
import type { AllianceEvent } from '../registry/events.ts';
import { createMatch } from '../storms/matchCommands.ts';
import { stormMatches, type StormMatch } from '../storms/tables.ts';
import type { Timestamp } from '../time/timestamp.ts';

/** An alliance in memory, with an R5, for tests of commands and rules. The clock starts on a Monday. */
export class TestAlliance {
  readonly view = new RecordSet();
  readonly events: AllianceEvent[] = [];
  readonly leader: Member;
  currentTime: Timestamp = '2027-01-11T10:00:00.000Z';
  private idCount = 0;

  constructor() {
    const records = new BufferedStore(this.view);
    const memberId = this.createId();
    putNewAlliance(
      { records, currentTime: this.currentTime, emit: () => {} },
      {
        name: 'Night Wolves',
        tag: 'WOLF',
        server: 1284,
        timeZone: 'Europe/Berlin',
        memberName: 'Leader',
        memberId,
        userId: this.createId(),
        inviteCode: 'K7QM2XWD',
      },
    );
    this.view.apply(records.changeSet.listChanges());
    this.leader = this.getMember(memberId);
  }

  createId(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  /** Stores `record` without running a command. */
  put<R extends StoredRecord>(table: Table<R>, record: R): R {
    this.view.apply([{ table, fields: record, isDeleted: false }]);
    return record;
  }

  /** Runs `write` and keeps its changes and events only when it succeeds. */
  async write(write: (context: WriteContext) => Promise<void>): Promise<void> {
    const records = new BufferedStore(this.view);
    const events: AllianceEvent[] = [];
    await write({ records, currentTime: this.currentTime, emit: (event) => void events.push(event) });
    this.view.apply(records.changeSet.listChanges());
    this.events.push(...events);
  }

  async execute<TInput>(command: Command<TInput>, input: NoInfer<TInput>, sender: Member = this.leader): Promise<void> {
    const actor = { memberId: sender.id, rank: this.getMember(sender.id).rank };
    await this.write((context) => command.execute({ ...context, actor }, input));
  }

  addMember(fields: Partial<Member> = {}): Member {
    const id = this.createId();
    return this.put(members, {
      ...createMember({ id, name: `Player${this.idCount}`, rank: 'R1' }, this.currentTime),
      ...fields,
    });
  }

  /** Creates a match with open sign-ups: by default Desert Storm, team A, on Friday at 18:00 server time. */
  async addMatch(
    fields: Partial<Pick<StormMatch, 'type' | 'team' | 'startsAt' | 'signupClosesAt'>> = {},
  ): Promise<StormMatch> {
    const matchId = this.createId();
    const startsAt = fields.startsAt ?? '2027-01-15T20:00:00.000Z';
    await this.execute(createMatch, {
      matchId,
      type: 'desert',
      team: 'A',
      startsAt,
      signupClosesAt: startsAt,
      opensSignups: true,
      ...fields,
    });
    return this.getMatch(matchId);
  }

  getMember(id: string): Member {
    return requireRecord(this.view.get(members, { id }), members, id);
  }

  getMatch(id: string): StormMatch {
    return requireRecord(this.view.get(stormMatches, { id }), stormMatches, id);
  }
}

function requireRecord<R>(record: R | undefined, table: Table, id: string): R {
  if (record === undefined) throw new Error(`Table ${table.name} has no record with id ${id}`);
  return record;
}
