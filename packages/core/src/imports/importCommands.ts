import { addMember, restoreMember, setMemberRank } from '../members/memberCommands.ts';
import { applyRename, createMember } from '../members/membership.ts';
import { requireLeader, requireOfficer } from '../members/ranks.ts';
import { members } from '../members/tables.ts';
import { defineCommand, type CommandContext } from '../records/command.ts';
import { backdateTenures } from './backdateTenures.ts';
import { ImportInputSchema, type ImportedPlayer } from './importInput.ts';
import { putImportedValues } from './importWrites.ts';

/** Saves a previewed sheet as one command, so that a refusal of any part saves nothing. */
export const importRecords = defineCommand({
  name: 'importRecords',
  mode: 'online',
  input: ImportInputSchema,
  async execute(context, { players }) {
    requireOfficer(context.actor);
    for (const player of players) await putPlayer(context, player);
    await putImportedValues(context, players);
    await backdateTenures(context.records, players);
  },
});

/** Roster changes run the members' own commands, which hold the rules for names, ranks and the roster's size. */
async function putPlayer(context: CommandContext, player: ImportedPlayer): Promise<void> {
  const { records, currentTime } = context;
  const { memberId, name, action, rank } = player;
  const isStored = (await records.get(members, { id: memberId })) !== undefined;
  if (action === 'addAsFormer') {
    if (rank !== null) requireLeader(context.actor);
    const member = createMember({ id: memberId, name, rank: rank ?? 'R1' }, currentTime);
    const tenures = [{ joinedAt: currentTime, leftAt: currentTime }];
    if (!isStored) records.put(members, { ...member, status: 'left', tenures });
  } else if (action === 'add' && !isStored) {
    await addMember.execute(context, { memberId, name, rank: rank ?? 'R1' });
  } else {
    if (action === 'restore') await restoreMember.execute(context, { memberId, name });
    if (rank !== null) await setMemberRank.execute(context, { memberId, rank });
  }

  for (const alias of player.aliases) {
    const member = await records.getOrThrow(members, { id: memberId });
    records.put(members, applyRename({ ...member, name: alias }, member.name));
  }
}
