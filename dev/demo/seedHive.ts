import { randomUUID } from 'node:crypto';
import { createRingLayout, sortMembersForRings } from '@alliance/core/hive/ringLayout';
import { hivePins } from '@alliance/core/hive/tables';
import { members } from '@alliance/core/members/tables';
import type { DemoContext } from './demoContext.ts';

/** Lays out every active member around the Guard. The demo has no image, so that the grid is what opens. */
export async function seedHive({ records }: DemoContext): Promise<void> {
  const activeMembers = sortMembersForRings(await records.listBy(members, 'status', 'active'));
  const pins = createRingLayout([], {
    guardCoordinates: { x: 612, y: 438 },
    gapTileCount: 0,
    guardPinId: randomUUID(),
    placements: activeMembers.map(({ id }) => ({ memberId: id, pinId: randomUUID() })),
  });
  for (const pin of pins) records.put(hivePins, pin);
}
