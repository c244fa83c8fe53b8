import * as v from 'valibot';
import { createTextSchema } from '../text/textSchema.ts';
import { isLeader, type Actor } from './ranks.ts';
import type { MemberNote } from './tables.ts';

export const MAX_NOTE_LENGTH = 500;
export const MAX_NOTE_COUNT = 50;

export const NoteTextSchema = v.pipe(createTextSchema(MAX_NOTE_LENGTH), v.trim(), v.nonEmpty('required'));

export function canDeleteNote(actor: Actor, note: MemberNote): boolean {
  return isLeader(actor) || note.authorId === actor.memberId;
}
