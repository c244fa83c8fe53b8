import * as v from 'valibot';
import { createLineSchema } from '../text/textSchema.ts';

export const MAX_WEEKLY_KUDOS_COUNT = 3;
export const MAX_KUDOS_REASON_LENGTH = 140;
/** Must divide an hour, since the server schedules the release with a cron expression. */
export const KUDOS_RELEASE_INTERVAL_MINUTES = 5;

export const KudosReasonSchema = createLineSchema(MAX_KUDOS_REASON_LENGTH);

/** The reply of `GET /alliances/{id}/kudos/allowance`. */
export const KudosAllowanceSchema = v.object({ remainingCount: v.number() });
export type KudosAllowance = v.InferOutput<typeof KudosAllowanceSchema>;
