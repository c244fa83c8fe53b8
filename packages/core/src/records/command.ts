import * as v from 'valibot';
import type { Actor } from '../members/ranks.ts';
import type { AllianceEvent } from '../registry/events.ts';
import type { Timestamp } from '../time/timestamp.ts';
import type { RecordStore } from './recordStore.ts';
import { parseInput } from './refusal.ts';

/** The context of a write that no member makes, such as a job's. */
export interface WriteContext {
  readonly records: RecordStore;
  readonly currentTime: Timestamp;
  /** The server turns events into jobs in the same transaction. The phone ignores them. */
  readonly emit: (event: AllianceEvent) => void;
}

export interface CommandContext extends WriteContext {
  readonly actor: Actor;
}

/**
 * How the phone handles a command.
 * - `predicted`: queued, and shown at once as pending.
 * - `queued`: queued, and executed only by the server.
 * - `online`: refused while offline; the caller waits for the server's outcome.
 */
export type CommandMode = 'predicted' | 'queued' | 'online';

export interface Command<TInput = unknown, TName extends string = string> {
  readonly name: TName;
  readonly mode: CommandMode;
  /** Leaves no version and no log entry that could identify its sender. It may write only `server` tables. */
  readonly isAnonymous: boolean;
  readonly input: v.GenericSchema<TInput, unknown>;
  /** Validates `input`, then executes the command. */
  readonly execute: (context: CommandContext, input: unknown) => Promise<void>;
  /** Returns the free text in `input`, which the app offers back after a refusal. */
  readonly getTypedText: (input: unknown) => string | undefined;
}

interface CommandDefinition<TInput, TParsedInput, TName> {
  name: TName;
  mode?: CommandMode;
  isAnonymous?: boolean;
  input: v.GenericSchema<TInput, TParsedInput>;
  /** Returns what the player typed, for a command that carries free text. */
  getTypedText?: (input: TParsedInput) => string;
  /** Must be deterministic, because the phone replays it: new ids and intended dates arrive in `input`. */
  execute: (context: CommandContext, input: TParsedInput) => Promise<void>;
}

export function defineCommand<TInput, TParsedInput, const TName extends string>(
  definition: CommandDefinition<TInput, TParsedInput, TName>,
): Command<TInput, TName> {
  return {
    name: definition.name,
    mode: definition.mode ?? 'predicted',
    isAnonymous: definition.isAnonymous ?? false,
    input: definition.input,
    execute: async (context, input) => definition.execute(context, parseInput(definition.input, input)),
    getTypedText(input) {
      const result = v.safeParse(definition.input, input);
      return result.success ? definition.getTypedText?.(result.output) : undefined;
    },
  };
}
