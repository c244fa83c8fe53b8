import { donations, vsRecords } from '@alliance/core/contributions/tables';
import { exercises } from '@alliance/core/exercises/tables';
import { members } from '@alliance/core/members/tables';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { RecordSet } from '@alliance/core/records/RecordSet';
import type { Table } from '@alliance/core/records/table';
import { scores } from '@alliance/core/scores/tables';
import type { EventKind, HeldEvent } from '@alliance/core/stats/heldEvents';
import { getAllianceRecap, type Leaderboard } from '@alliance/core/stats/recap';
import { stormMatches } from '@alliance/core/storms/tables';
import { addDays, addWeeks, type CalendarDate } from '@alliance/core/time/calendar';
import { STORM_NAMES } from '../notifications/stormPushes.ts';
import { escapeMarkdown } from './markdown.ts';
import type { PostContext } from './postContext.ts';

/** Kudos stay inside the app, since a channel can have readers outside the alliance. */
const RECAP_TABLES: readonly Table[] = [donations, exercises, members, scores, stormMatches, vsRecords];

const EVENT_NAMES: Record<EventKind, string> = {
  ...STORM_NAMES,
  marshal: 'Marshal’s Guard',
  sandworm: 'Sandworm Battle',
  plague: 'Plague Marauder',
};

const dayFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' });

/** Returns no line for a week without a result or a record. */
export async function createRecapLines(context: PostContext, week: CalendarDate): Promise<string[]> {
  const view = new RecordSet();
  for (const table of RECAP_TABLES) {
    // A week of the alliance time zone can start in the previous game week.
    const records = await context.records.listSince(table, addWeeks(week, -1));
    view.apply(records.map((fields) => ({ table, fields, isDeleted: false })));
  }
  const recap = getAllianceRecap({ ...context, view }, week);
  const sectionLines = [
    ...createSectionLines('VS points', recap.vs),
    ...createSectionLines('Donations', recap.donations),
    ...recap.events.flatMap(({ event, leaderboard }) =>
      createSectionLines(EVENT_NAMES[event.kind], leaderboard, listResults(event)),
    ),
  ];
  if (sectionLines.length === 0) return [];
  const dates = [week, addDays(week, 6)].map((date) => dayFormat.format(new Date(date)));
  return [`**Weekly recap: ${dates.join(' to ')}**`, ...sectionLines];
}

function listResults({ matches }: HeldEvent): string[] {
  return matches.flatMap(({ team, result }) => (result ? [`team ${team} ${result === 'win' ? 'won' : 'lost'}`] : []));
}

function createSectionLines(title: string, { total, topPerformers }: Leaderboard, results: string[] = []): string[] {
  const facts = total === null ? results : [...results, `${formatCompactAmount(total)} in total`];
  if (facts.length === 0) return [];
  const performers = topPerformers.map(
    ({ member, value }) => `${escapeMarkdown(member.name)} ${formatCompactAmount(value)}`,
  );
  const summaryLines = ['', `**${title}** · ${facts.join(' · ')}`];
  return performers.length > 0 ? [...summaryLines, `Top: ${performers.join(' · ')}`] : summaryLines;
}
