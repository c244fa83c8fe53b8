import sumBy from 'lodash/sumBy.js';
import * as v from 'valibot';
import { MemberNameSchema } from '../members/names.ts';
import { RankSchema } from '../members/ranks.ts';
import { IdSchema } from '../records/id.ts';
import { ImportValueSchema } from './importValues.ts';

export const MAX_IMPORT_MEMBER_COUNT = 1000;
export const MAX_IMPORT_VALUE_COUNT = 40_000;
/** The request body of an import at both limits. */
export const MAX_IMPORT_BODY_BYTES = 4 * 1024 * 1024;
const MAX_NEW_ALIAS_COUNT = 10;

const ImportedPlayerSchema = v.object({
  memberId: IdSchema,
  name: MemberNameSchema,
  /** What happens to the roster entry before its values are written. */
  action: v.picklist(['update', 'add', 'addAsFormer', 'restore']),
  rank: v.nullable(RankSchema),
  aliases: v.pipe(v.array(MemberNameSchema), v.maxLength(MAX_NEW_ALIAS_COUNT)),
  values: v.array(ImportValueSchema),
});
export type ImportedPlayer = v.InferOutput<typeof ImportedPlayerSchema>;

/** Holds only what differs from the records that the officer previewed. */
export const ImportInputSchema = v.object({
  players: v.pipe(
    v.array(ImportedPlayerSchema),
    v.maxLength(MAX_IMPORT_MEMBER_COUNT),
    v.check((players) => sumBy(players, ({ values }) => values.length) <= MAX_IMPORT_VALUE_COUNT),
  ),
});
export type ImportInput = v.InferOutput<typeof ImportInputSchema>;
