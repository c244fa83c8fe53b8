import * as v from 'valibot';
import { defineCommand } from '../records/command.ts';
import { IdSchema } from '../records/id.ts';
import { Refusal } from '../records/refusal.ts';
import { canDeleteNote, MAX_NOTE_COUNT, NoteTextSchema } from './notes.ts';
import { requireOfficer } from './ranks.ts';
import { memberNotes, members } from './tables.ts';

export const addMemberNote = defineCommand({
  name: 'addMemberNote',
  input: v.object({ noteId: IdSchema, memberId: IdSchema, text: NoteTextSchema }),
  getTypedText: ({ text }) => text,
  async execute({ records, actor, currentTime }, { noteId, memberId, text }) {
    requireOfficer(actor);
    await records.getOrThrow(members, { id: memberId });
    if (await records.get(memberNotes, { id: noteId })) throw new Refusal('alreadyExists');
    const notes = await records.listBy(memberNotes, 'memberId', memberId);
    if (notes.length >= MAX_NOTE_COUNT) throw new Refusal('tooManyNotes', { limit: MAX_NOTE_COUNT });
    records.put(memberNotes, { id: noteId, memberId, authorId: actor.memberId, text, createdAt: currentTime });
  },
});

export const deleteMemberNote = defineCommand({
  name: 'deleteMemberNote',
  input: v.object({ noteId: IdSchema }),
  async execute({ records, actor }, { noteId }) {
    requireOfficer(actor);
    const note = await records.get(memberNotes, { id: noteId });
    if (!note) return;
    if (!canDeleteNote(actor, note)) throw new Refusal('leaderOnly');
    records.delete(memberNotes, note);
  },
});
