import { randomUUID } from 'node:crypto';
import { pacts } from '@alliance/core/pacts/tables';
import { addDays } from '@alliance/core/time/calendar';
import type { DemoContext } from './demoContext.ts';

const SERVER_TERMS = 'NAP10. No attacks on bases, gatherers, trucks, trains or tasks. Capitol war areas are exempt.';
const PACTS = [
  { tag: 'IRON', name: 'Iron Vanguard', ageDays: 96, terms: SERVER_TERMS, contact: 'Ferrox (R5)' },
  { tag: 'OWLS', name: 'Midnight Owls', ageDays: 96, terms: SERVER_TERMS, contact: 'Hoot (R4)' },
  { tag: 'KoR', name: '새벽의 기사단', ageDays: 61, terms: SERVER_TERMS, contact: '달빛 (R5)' },
  { tag: 'WLF2', name: 'Wolf Cubs', ageDays: 140, terms: 'Our academy. Reinforce them on request.', contact: '' },
  {
    tag: 'TIDE',
    name: 'Rising Tide',
    server: 1290,
    ageDays: 9,
    terms: 'For this season. We defend each other in Copper Conquest.',
    contact: 'Marina (R4)',
  },
  { tag: 'ASH', name: 'Ashen Legion', ageDays: 96, endAgeDays: 12, terms: SERVER_TERMS, contact: 'Cinder (R5)' },
];

export async function seedPacts({ records, currentWeek }: DemoContext): Promise<void> {
  for (const { ageDays, endAgeDays, server = null, ...details } of PACTS) {
    const endedOn = endAgeDays === undefined ? null : addDays(currentWeek, -endAgeDays);
    const since = addDays(currentWeek, -ageDays);
    records.put(pacts, { id: randomUUID(), ...details, server, since, status: endedOn ? 'ended' : 'active', endedOn });
  }
}
