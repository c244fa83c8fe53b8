import { randomUUID } from 'node:crypto';
import { AccountSchema, type Account } from '@alliance/core/accounts/schemas';
import type { Command } from '@alliance/core/records/command';
import { RecordSet } from '@alliance/core/records/RecordSet';
import type { RefusalCode } from '@alliance/core/registry/refusalCodes';
import { decodeChanges, UpdateSchema, type Cursor, type Update } from '@alliance/core/sync/protocol';
import * as v from 'valibot';
import { sendRequest, type Reply } from './http.ts';

/** A signed-in account that calls the HTTP API directly. */
export class TestUser {
  readonly id: string;
  readonly token: string;
  readonly clientId = randomUUID();
  /** The alliance that `send` and `pull` address. */
  allianceId = '';
  memberId = '';
  private readonly server: { url: string };
  private sequence = 0;
  private cursor: Cursor | null = null;

  constructor(server: { url: string }, id: string, token: string) {
    this.server = server;
    this.id = id;
    this.token = token;
  }

  request(method: string, path: string, body?: unknown): Promise<Reply> {
    return sendRequest(this.server.url + path, { method, token: this.token, body });
  }

  async getAccount(): Promise<Account> {
    return v.parse(AccountSchema, (await this.request('GET', `/users/${this.id}`)).body);
  }

  /** Sends a command and returns its refusal code, or null when it was accepted. */
  async send(name: string, input: unknown): Promise<RefusalCode | null> {
    this.sequence += 1;
    const body = { clientId: this.clientId, sequence: this.sequence, cursor: this.cursor, input };
    const reply = await this.request('POST', `/alliances/${this.allianceId}/commands/${name}`, body);
    if (reply.refusalCode) return reply.refusalCode;
    const { cursor, lastOutcome } = v.parse(UpdateSchema, reply.body);
    this.cursor = cursor;
    return lastOutcome?.refusal?.code ?? null;
  }

  /** Sends a command that the test expects to be accepted. */
  async execute<TInput>(command: Command<TInput>, input: NoInfer<TInput>): Promise<void> {
    const refusalCode = await this.send(command.name, input);
    if (refusalCode) throw new Error(`Command ${command.name} was refused with code ${refusalCode}`);
  }

  /** Returns the changes since `cursor`, or a snapshot without one. */
  async pull(cursor?: Cursor): Promise<Update> {
    const query = new URLSearchParams({ clientId: this.clientId });
    if (cursor) {
      const { version, ...scope } = cursor;
      for (const [name, value] of Object.entries({ ...scope, since: String(version) })) query.set(name, value);
    }
    return v.parse(UpdateSchema, (await this.request('GET', `/alliances/${this.allianceId}/changes?${query}`)).body);
  }

  /** Returns the records that this user's phone would hold. */
  async getVisibleRecords(): Promise<RecordSet> {
    const records = new RecordSet();
    records.apply(decodeChanges((await this.pull()).changes));
    return records;
  }
}
