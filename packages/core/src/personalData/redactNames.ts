import escapeRegExp from 'lodash/escapeRegExp.js';
import sortBy from 'lodash/sortBy.js';
import { announcements } from '../announcements/tables.ts';
import { timeOffPeriods } from '../attendance/tables.ts';
import { exercises } from '../exercises/tables.ts';
import { hivePins } from '../hive/tables.ts';
import { pendingKudos, receivedKudos } from '../kudos/tables.ts';
import { memberNotes } from '../members/tables.ts';
import { pacts } from '../pacts/tables.ts';
import { savedPlans } from '../plans/tables.ts';
import type { RecordStore } from '../records/recordStore.ts';
import type { StoredRecord, Table } from '../records/table.ts';
import { scheduledEvents } from '../scheduledEvents/tables.ts';
import { objectives, territoryTargets } from '../season/tables.ts';
import { stormMatches } from '../storms/tables.ts';

/** One character, so that a redacted text never exceeds its length limit. */
const REDACTION_MARK = '…';

/** Scripts that put no space between a name and the next word have no boundary to check. */
const WORD_CHARACTER = String.raw`(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}])[\p{L}\p{N}_]`;

export type Redact = (text: string) => string;

interface TextField {
  readonly table: Table;
  readonly field: string;
}

function defineTextField<TRecord extends StoredRecord>(
  table: Table<TRecord>,
  field: NoInfer<keyof TRecord & string>,
): TextField {
  return { table, field };
}

/** The free text in which players mention each other. */
const TEXT_FIELDS: readonly TextField[] = [
  defineTextField(announcements, 'text'),
  defineTextField(exercises, 'notes'),
  defineTextField(hivePins, 'label'),
  defineTextField(memberNotes, 'text'),
  defineTextField(objectives, 'title'),
  defineTextField(pacts, 'contact'),
  defineTextField(pacts, 'terms'),
  defineTextField(pendingKudos, 'reason'),
  defineTextField(receivedKudos, 'reason'),
  defineTextField(savedPlans, 'briefing'),
  defineTextField(savedPlans, 'name'),
  defineTextField(scheduledEvents, 'notes'),
  defineTextField(scheduledEvents, 'title'),
  defineTextField(stormMatches, 'briefing'),
  defineTextField(territoryTargets, 'name'),
  defineTextField(territoryTargets, 'notes'),
  defineTextField(timeOffPeriods, 'reason'),
];

/**
 * Returns a function that replaces each whole-word mention of `erasedNames`. It is case-sensitive, because many names
 * are also ordinary words. A mention of one of `keptNames` stays, also when it contains or equals an erased name.
 */
export function createRedactor(erasedNames: readonly string[], keptNames: readonly string[]): Redact {
  const longestFirst = sortBy([...erasedNames, ...keptNames], (name) => -name.length);
  const alternatives = longestFirst.map((name) => escapeRegExp(name)).join('|');
  const pattern = new RegExp(`(?<!${WORD_CHARACTER})(?:${alternatives})(?!${WORD_CHARACTER})`, 'gu');
  return (text) => text.replace(pattern, (name) => (keptNames.includes(name) ? name : REDACTION_MARK));
}

export async function redactTextFields(records: RecordStore, redact: Redact): Promise<void> {
  for (const { table, field } of TEXT_FIELDS) {
    for (const record of await records.list(table)) {
      const text = record[field];
      if (typeof text !== 'string') continue;
      const redactedText = redact(text);
      if (redactedText !== text) records.put(table, { ...record, [field]: redactedText });
    }
  }
}
