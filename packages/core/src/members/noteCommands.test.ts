import { expect, test } from 'vitest';
import { canReadRecord } from '../records/visibility.ts';
import { TestAlliance } from '../testing/TestAlliance.ts';
import { addMemberNote, deleteMemberNote } from './noteCommands.ts';
import { MAX_NOTE_COUNT } from './notes.ts';
import { memberNotes } from './tables.ts';

function addNote(alliance: TestAlliance, text: string): Promise<void> {
  return alliance.execute(addMemberNote, { noteId: alliance.createId(), memberId: alliance.leader.id, text });
}

test('an R3 cannot read a note about themselves', () => {
  expect(canReadRecord({ memberId: 'pim', rank: 'R3' }, memberNotes, { memberId: 'pim' })).toBe(false);
});

test('an R4 deletes their own note', async () => {
  const alliance = new TestAlliance();
  const officer = alliance.addMember({ rank: 'R4' });
  const noteId = alliance.createId();
  await alliance.execute(addMemberNote, { noteId, memberId: alliance.leader.id, text: 'Works nights' }, officer);

  await alliance.execute(deleteMemberNote, { noteId }, officer);

  expect(alliance.view.list(memberNotes)).toEqual([]);
});

test.each([0, 501])('refuses a note of %i characters', async (length) => {
  await expect(addNote(new TestAlliance(), 'a'.repeat(length))).rejects.toMatchObject({ code: 'invalidInput' });
});

test('refuses a note beyond the limit', async () => {
  const alliance = new TestAlliance();
  for (let count = 0; count < MAX_NOTE_COUNT; count += 1) await addNote(alliance, 'Works nights');

  await expect(addNote(alliance, 'Works days')).rejects.toMatchObject({ code: 'tooManyNotes' });
});
