import { parseArgs } from 'node:util';
import { InviteCodeSchema } from '@alliance/core/alliance/inviteCode';
import { allianceProfiles } from '@alliance/core/alliance/tables';
import { addDays, DateSchema } from '@alliance/core/time/calendar';
import { systemClock, toTimestamp } from '@alliance/core/time/timestamp';
import * as v from 'valibot';
import { createDatabase, createPool } from '../database/database.ts';
import { JobQueue } from '../jobs/JobQueue.ts';
import { writeAlliance } from '../sync/writeAlliance.ts';

const USAGE = 'Usage: DATABASE_URL=… npm run pro -- grant|end INVITE_CODE [--until YYYY-MM-DD]';

const ArgumentsSchema = v.object({
  databaseUrl: v.string(),
  positionals: v.strictTuple([v.picklist(['grant', 'end']), InviteCodeSchema]),
  values: v.strictObject({ until: v.optional(DateSchema) }),
});

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

const parsedArguments = v.safeParse(ArgumentsSchema, {
  ...parseArgs({ options: { until: { type: 'string' } }, strict: false }),
  databaseUrl: process.env.DATABASE_URL,
});
if (!parsedArguments.success) exitWithMessage(USAGE);
const { databaseUrl, positionals, values } = parsedArguments.output;
const [action, inviteCode] = positionals;

const pool = createPool(databaseUrl, console.error);
const database = createDatabase(pool);
const invite = await database
  .selectFrom('inviteCodes')
  .select('allianceId')
  .where('code', '=', inviteCode)
  .executeTakeFirst();
if (!invite) exitWithMessage(`No alliance has the invite code ${inviteCode}`);

const jobs = await JobQueue.start(pool, console.error, false);
const profile = await writeAlliance(
  { database, jobs, clock: systemClock },
  invite.allianceId,
  async ({ records, currentTime }) => {
    const grantEnd = values.until ? toTimestamp(Date.parse(addDays(values.until, 1))) : null;
    const status =
      action === 'grant' ? { proActive: true, proUntil: grantEnd } : { proActive: false, proUntil: currentTime };
    const updatedProfile = { ...(await records.getOrThrow(allianceProfiles, {})), ...status };
    records.put(allianceProfiles, updatedProfile);
    return updatedProfile;
  },
);
console.log(`[${profile.tag}] ${profile.name}: proActive=${profile.proActive} proUntil=${profile.proUntil}`);
await jobs.stop();
await database.destroy();
