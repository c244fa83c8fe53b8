import * as v from 'valibot';
import { allianceProfiles } from '../alliance/tables.ts';
import { requireOfficer } from '../members/ranks.ts';
import { defineCommand, type WriteContext } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { getGameDay } from '../time/gameTime.ts';
import { MAX_PACT_COUNT, PactDetailsSchema } from './pactDetails.ts';
import { pacts, PactStatusSchema, type Pact } from './tables.ts';

const PactInputSchema = v.object({ pactId: IdSchema, details: PactDetailsSchema });

function getTypedText({ details }: v.InferOutput<typeof PactInputSchema>): string {
  return [details.tag, details.name, details.terms, details.contact].filter(Boolean).join('\n');
}

/** Keeps at most one active pact for a tag on a server. Tags that differ in case are different tags. */
async function putPact({ records, currentTime }: WriteContext, pact: Pact): Promise<void> {
  const { tag: ownTag, server: ownServer, resetTime } = await records.getOrThrow(allianceProfiles, {});
  const server = pact.server ?? ownServer;
  if (pact.since > getGameDay(currentTime, resetTime)) throw new Refusal('futureDate');
  if (pact.status === 'active') {
    if (pact.tag === ownTag && server === ownServer) throw new Refusal('pactWithOwnAlliance');
    const otherActivePacts = (await records.list(pacts)).filter(
      ({ id, status }) => id !== pact.id && status === 'active',
    );
    if (otherActivePacts.some((other) => other.tag === pact.tag && (other.server ?? ownServer) === server)) {
      throw new Refusal('pactExists', { tag: pact.tag });
    }
  }
  records.put(pacts, pact);
}

export const createPact = defineCommand({
  name: 'createPact',
  input: PactInputSchema,
  getTypedText,
  async execute(context, { pactId, details }) {
    requireOfficer(context.actor);
    const storedPacts = await context.records.list(pacts);
    if (storedPacts.some(({ id }) => id === pactId)) throw new Refusal('alreadyExists');
    if (storedPacts.length >= MAX_PACT_COUNT) throw new Refusal('tooManyPacts', { limit: MAX_PACT_COUNT });
    await putPact(context, { id: pactId, ...details, status: 'active', endedOn: null });
  },
});

export const updatePact = defineCommand({
  name: 'updatePact',
  input: PactInputSchema,
  getTypedText,
  async execute(context, { pactId, details }) {
    requireOfficer(context.actor);
    await putPact(context, { ...(await context.records.getOrThrow(pacts, { id: pactId })), ...details });
  },
});

export const setPactStatus = defineCommand({
  name: 'setPactStatus',
  input: v.object({ pactId: IdSchema, status: PactStatusSchema }),
  async execute(context, { pactId, status }) {
    const { records, actor, currentTime } = context;
    requireOfficer(actor);
    const pact = await records.getOrThrow(pacts, { id: pactId });
    if (pact.status === status) return;
    const { resetTime } = await records.getOrThrow(allianceProfiles, {});
    await putPact(context, {
      ...pact,
      status,
      endedOn: status === 'ended' ? getGameDay(currentTime, resetTime) : null,
    });
  },
});

export const deletePact = defineCommand({
  name: 'deletePact',
  input: v.object({ pactId: IdSchema }),
  async execute({ records, actor }, { pactId }) {
    requireOfficer(actor);
    records.delete(pacts, { id: pactId });
  },
});
