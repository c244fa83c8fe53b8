import { MemberNameSchema } from '@alliance/core/members/names';
import { RankSchema } from '@alliance/core/members/ranks';
import * as v from 'valibot';

export const MemberFormSchema = v.object({ name: MemberNameSchema, rank: RankSchema });
export type MemberFormValues = v.InferInput<typeof MemberFormSchema>;
