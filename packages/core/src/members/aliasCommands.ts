import * as v from 'valibot';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { MAX_ALIAS_COUNT } from './membership.ts';
import { findMemberByName, getNameKey, MemberNameSchema } from './names.ts';
import { requireSelfOrOfficer } from './ranks.ts';
import { members } from './tables.ts';

const AliasInputSchema = v.object({ memberId: IdSchema, alias: MemberNameSchema });

export const addAlias = defineCommand({
  name: 'addAlias',
  input: AliasInputSchema,
  getTypedText: ({ alias }) => alias,
  async execute({ records, actor }, { memberId, alias }) {
    requireSelfOrOfficer(actor, memberId);
    const member = await records.getOrThrow(members, { id: memberId });
    if (findMemberByName([member], alias)) return;
    // An import or a scan could not tell which of the two members the name means.
    const nameHolder = findMemberByName(await records.listBy(members, 'status', 'active'), alias);
    if (nameHolder) throw new Refusal('aliasTaken', { alias, name: nameHolder.name });
    if (member.aliases.length >= MAX_ALIAS_COUNT) throw new Refusal('tooManyAliases', { limit: MAX_ALIAS_COUNT });
    records.put(members, { ...member, aliases: [...member.aliases, alias] });
  },
});

export const removeAlias = defineCommand({
  name: 'removeAlias',
  input: AliasInputSchema,
  async execute({ records, actor }, { memberId, alias }) {
    requireSelfOrOfficer(actor, memberId);
    const member = await records.getOrThrow(members, { id: memberId });
    const aliases = member.aliases.filter((storedAlias) => getNameKey(storedAlias) !== getNameKey(alias));
    records.put(members, { ...member, aliases });
  },
});
