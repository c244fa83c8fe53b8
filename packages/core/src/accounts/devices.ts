import * as v from 'valibot';
import { truncateText } from '../text/characters.ts';
import { normalizeLine } from '../text/textSchema.ts';

const MAX_DEVICE_NAME_LENGTH = 60;

/** Part of every request that starts a session. The name is only a label, so a long one is cut instead of refused. */
export const DeviceNameSchema = v.object({
  deviceName: v.pipe(
    v.optional(v.string(), ''),
    v.transform((name) => truncateText(normalizeLine(name), MAX_DEVICE_NAME_LENGTH)),
  ),
});

const SignedInDeviceSchema = v.object({
  id: v.string(),
  /** Empty when the device reported none. */
  name: v.string(),
  signedInAt: v.string(),
  /** Updated at most once a day. */
  lastUsedAt: v.string(),
  isCurrent: v.boolean(),
});
export type SignedInDevice = v.InferOutput<typeof SignedInDeviceSchema>;

export const DeviceListSchema = v.array(SignedInDeviceSchema);
