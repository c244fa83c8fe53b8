import { getCommandSource } from '@alliance/core/activity/createActivityEntries';
import type { CommandContext } from '@alliance/core/records/command';
import { Refusal, type RefusalData } from '@alliance/core/records/refusal';
import { findCommand } from '@alliance/core/registry/commands';
import type { Caller } from '../auth/actors.ts';
import { isDataError } from '../database/database.ts';
import type { ServerContext } from '../serverContext.ts';
import { selectClientState } from './selectClientState.ts';
import { AllianceWrite, lockAlliance } from './writeAlliance.ts';

export interface ClientCommand {
  readonly clientId: string;
  readonly sequence: number;
  readonly name: string;
  readonly input: unknown;
}

/**
 * Executes `command` at most once and records its outcome for the client.
 * A command that fails is recorded as refused, so that it cannot block the client's queue.
 */
export async function executeCommand(server: ServerContext, caller: Caller, command: ClientCommand): Promise<void> {
  try {
    await executeOnce(server, caller, command, (context) => runCommand(server, context, command));
  } catch (error) {
    if (!isDataError(error)) throw error;
    server.logger.error(error, `PostgreSQL rejected the changes of command ${command.name}`);
    await executeOnce(server, caller, command, async () => new Refusal('unexpectedError').toData());
  }
}

async function executeOnce(
  server: ServerContext,
  caller: Caller,
  { clientId, sequence, name }: ClientCommand,
  run: (context: CommandContext) => Promise<RefusalData | null>,
): Promise<void> {
  await server.database.transaction().execute(async (transaction) => {
    await lockAlliance(transaction, caller.allianceId);
    const { memberId, rank, lastSequence } = await selectClientState(
      transaction,
      caller,
      clientId,
    ).executeTakeFirstOrThrow(() => new Refusal('notMember'));
    // A gap is accepted: after a restore from backup, a phone is ahead of the server.
    if (sequence <= (lastSequence ?? 0)) return;

    const write = new AllianceWrite(server, transaction, caller.allianceId);
    const refusal = await run({ ...write.context, actor: { memberId, rank } });
    if (!refusal && findCommand(name)?.isAnonymous) {
      await write.saveUnlogged();
    } else if (!refusal) {
      await write.putActivityEntries(memberId, getCommandSource(name));
      await write.save({ clientId, sequence });
    }

    const outcome = { lastSequence: sequence, lastRefusal: refusal && JSON.stringify(refusal) };
    await transaction
      .insertInto('syncClients')
      .values({ allianceId: caller.allianceId, userId: caller.userId, clientId, ...outcome })
      .onConflict((conflict) => conflict.columns(['allianceId', 'userId', 'clientId']).doUpdateSet(outcome))
      .execute();
  });
}

/** A failed query also aborts the transaction, so its refusal is never recorded and the client retries. */
async function runCommand(
  { logger }: ServerContext,
  context: CommandContext,
  { name, input }: ClientCommand,
): Promise<RefusalData | null> {
  const command = findCommand(name);
  if (!command) return new Refusal('unknownCommand').toData();
  try {
    await command.execute(context, input);
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.toData();
    if (isDataError(error)) throw error;
    logger.error(error, `Command ${name} threw`);
    return new Refusal('unexpectedError').toData();
  }
}
