import * as v from 'valibot';

export const DELETION_CONFIRMATION = 'DELETE';

export const DeleteAccountSchema = v.object({
  confirmation: v.pipe(v.string(), v.trim(), v.value(DELETION_CONFIRMATION)),
  /** Whether the user was told that the alliance is deleted too. Without it, the last R5 is refused. */
  includesAlliance: v.boolean(),
});
export type DeleteAccountInput = v.InferOutput<typeof DeleteAccountSchema>;

const AllianceExportSchema = v.looseObject({
  name: v.string(),
  tag: v.string(),
  server: v.number(),
  sentKudos: v.array(v.looseObject({ week: v.string(), receiverName: v.string(), reason: v.string() })),
  /** By table name. */
  records: v.record(v.string(), v.array(v.record(v.string(), v.unknown()))),
});
export type AllianceExport = v.InferOutput<typeof AllianceExportSchema>;

/** The objects are loose, so that an older app saves every field that a newer server sends. */
export const AccountExportSchema = v.looseObject({
  exportedAt: v.string(),
  account: v.looseObject({ id: v.string(), email: v.string(), createdAt: v.string() }),
  devices: v.array(v.looseObject({ name: v.string(), signedInAt: v.string(), lastUsedAt: v.string() })),
  /** The screenshots that the user uploaded, without their content. */
  scans: v.array(v.looseObject({ kind: v.string(), status: v.string(), startedAt: v.string() })),
  /** The current or requested alliance, and each one that the user has left. */
  alliances: v.array(AllianceExportSchema),
});
export type AccountExport = v.InferOutput<typeof AccountExportSchema>;
