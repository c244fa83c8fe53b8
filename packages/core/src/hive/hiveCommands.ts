import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import { requireOfficer } from '../members/ranks.ts';
import { members } from '../members/tables.ts';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { putPin, requireValidPin } from './pinWrites.ts';
import { createRingLayout } from './ringLayout.ts';
import { CoordinatesSchema, ImagePositionSchema, PinDetailsSchema, RingLayoutInputSchema } from './schemas.ts';
import { hivePins } from './tables.ts';

export const addHivePin = defineCommand({
  name: 'addHivePin',
  input: v.object({ pinId: IdSchema, details: PinDetailsSchema, imagePosition: v.nullable(ImagePositionSchema) }),
  getTypedText: ({ details }) => details.label,
  async execute({ records, actor }, { pinId, details, imagePosition }) {
    requireOfficer(actor);
    if (await records.get(hivePins, { id: pinId })) throw new Refusal('alreadyExists');
    await putPin(records, { id: pinId, isGuard: false, ...details, imagePosition });
  },
});

export const editHivePin = defineCommand({
  name: 'editHivePin',
  input: v.object({ pinId: IdSchema, details: PinDetailsSchema }),
  getTypedText: ({ details }) => details.label,
  async execute({ records, actor }, { pinId, details }) {
    requireOfficer(actor);
    await putPin(records, { ...(await records.getOrThrow(hivePins, { id: pinId })), ...details });
  },
});

/** A move on the image leaves the coordinates alone, and the reverse, because the image has no known scale. */
export const moveHivePin = defineCommand({
  name: 'moveHivePin',
  input: v.object({
    pinId: IdSchema,
    destination: v.union([
      v.object({ coordinates: CoordinatesSchema }),
      v.object({ imagePosition: ImagePositionSchema }),
    ]),
  }),
  async execute({ records, actor }, { pinId, destination }) {
    requireOfficer(actor);
    await putPin(records, { ...(await records.getOrThrow(hivePins, { id: pinId })), ...destination });
  },
});

export const swapHivePins = defineCommand({
  name: 'swapHivePins',
  input: v.object({ pinId: IdSchema, otherPinId: IdSchema }),
  async execute({ records, actor }, { pinId, otherPinId }) {
    requireOfficer(actor);
    const pin = await records.getOrThrow(hivePins, { id: pinId });
    const otherPin = await records.getOrThrow(hivePins, { id: otherPinId });
    records.put(hivePins, { ...pin, coordinates: otherPin.coordinates, imagePosition: otherPin.imagePosition });
    records.put(hivePins, { ...otherPin, coordinates: pin.coordinates, imagePosition: pin.imagePosition });
  },
});

export const deleteHivePin = defineCommand({
  name: 'deleteHivePin',
  input: v.object({ pinId: IdSchema }),
  async execute({ records, actor }, { pinId }) {
    requireOfficer(actor);
    records.delete(hivePins, { id: pinId });
  },
});

/** Takes the order that the officer previewed, and skips the members who have left since. */
export const applyRingLayout = defineCommand({
  name: 'applyRingLayout',
  input: RingLayoutInputSchema,
  async execute({ records, actor }, input) {
    requireOfficer(actor);
    const activeIds = new Set((await records.listBy(members, 'status', 'active')).map(({ id }) => id));
    const placements = input.placements.filter(({ memberId }) => activeIds.has(memberId));
    const pins = createRingLayout(await records.list(hivePins), { ...input, placements });
    if (uniqBy(pins, 'id').length < pins.length) throw new Refusal('alreadyExists');
    for (const pin of pins) {
      await requireValidPin(records, pin, pins);
      records.put(hivePins, pin);
    }
  },
});
