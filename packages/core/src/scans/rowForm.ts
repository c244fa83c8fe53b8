import * as v from 'valibot';
import { getNameKey, MemberNameSchema } from '../members/names.ts';
import type { Member } from '../members/tables.ts';
import { AmountTextSchema } from '../numbers/parseAmount.ts';
import type { RowEntry } from './review.ts';

interface RowFormValues {
  action: RowEntry['action'];
  memberId: string;
  name: string;
  value: string;
}

const RequiredAmountSchema = v.pipe(AmountTextSchema, v.number('scanValueRequired'));

/** Returns the schema of the form in which an officer edits one row of a review. */
export function createRowFormSchema(activeMembers: readonly Member[]): v.GenericSchema<RowFormValues, RowEntry> {
  const isActiveMember = (memberId: string): boolean => activeMembers.some(({ id }) => id === memberId);
  const isFreeName = (name: string): boolean =>
    activeMembers.every((member) => getNameKey(member.name) !== getNameKey(name));
  return v.variant('action', [
    v.object({
      action: v.literal('match'),
      memberId: v.pipe(v.string(), v.check(isActiveMember, 'scanMemberRequired')),
      name: v.string(),
      value: RequiredAmountSchema,
    }),
    v.object({
      action: v.literal('add'),
      memberId: v.string(),
      name: v.pipe(MemberNameSchema, v.check(isFreeName, 'scanNameTaken')),
      value: RequiredAmountSchema,
    }),
  ]);
}
