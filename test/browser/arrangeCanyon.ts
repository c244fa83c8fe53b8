import { members } from '@alliance/core/members/tables';
import { applyRosterProposal } from '@alliance/core/storms/rosterCommands';
import { DEMO_NAMES } from '../../dev/demo/names.ts';
import { getMemberByName } from '../../dev/demo/demoContext.ts';
import type { Demo } from './Demo.ts';

/**
 * Confirms a roster for the demo's next Canyon match and returns the match id. The map is empty.
 * The starters are the first 20 demo names, which include every script and the longest name.
 */
export async function arrangeCanyonRoster(demo: Demo): Promise<string> {
  const { id: matchId } = await demo.getMatch('canyonSignup');
  const allMembers = await demo.records.list(members);
  const slots = DEMO_NAMES.slice(0, 24).map((name, index) => ({
    memberId: getMemberByName(allMembers, name).id,
    role: index < 20 ? ('starter' as const) : ('sub' as const),
  }));
  await demo.leader.execute(applyRosterProposal, { matchId, basis: 'hero', slots });
  return matchId;
}
