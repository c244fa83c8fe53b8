import * as v from 'valibot';
import { createTextSchema } from '../text/textSchema.ts';

/** The game cuts a longer announcement without a warning. */
export const MAX_ANNOUNCEMENT_LENGTH = 500;
/** A post beyond this count deletes the oldest announcement that is not pinned. */
export const MAX_ANNOUNCEMENT_COUNT = 100;
export const MAX_PINNED_COUNT = 3;

export const AnnouncementTextSchema = v.pipe(
  createTextSchema(MAX_ANNOUNCEMENT_LENGTH),
  v.trim(),
  v.nonEmpty('required'),
);
