import findLast from 'lodash/findLast.js';
import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { allianceProfiles } from '../alliance/tables.ts';
import { isLastLeader, MAX_ACTIVE_MEMBER_COUNT } from '../members/membership.ts';
import { getNameKey } from '../members/names.ts';
import { isLeader, type Actor, type Rank } from '../members/ranks.ts';
import { members, type Member } from '../members/tables.ts';
import type { RecordView } from '../records/recordStore.ts';
import { getWeekStart, type CalendarDate } from '../time/calendar.ts';
import { DEFAULT_RESET_TIME, getGameDay } from '../time/gameTime.ts';
import type { Timestamp } from '../time/timestamp.ts';
import { compareRows, type RowComparison, type ValueChange } from './compareRows.ts';
import { MAX_IMPORT_MEMBER_COUNT, MAX_IMPORT_VALUE_COUNT } from './importInput.ts';
import type { Layout } from './layout.ts';
import { matchPlayers, type Player } from './matchPlayers.ts';
import type { CellProblem } from './problems.ts';
import { ReadingResolver } from './ReadingResolver.ts';
import { listScoredEvents, type ScoredEvent } from './scoredEvents.ts';
import type { Sheet } from './sheet.ts';
import { SheetReader, type PlayerRow } from './SheetReader.ts';

/** What the officer decided about a name. `add` also brings back a former member. */
export type PlayerDecision = { type: 'add' } | { type: 'skip' } | { type: 'link'; memberId: string };

export interface PreviewOptions {
  readonly actor: Actor;
  readonly currentTime: Timestamp;
  /** For the amounts that the sheet gives no date. */
  readonly defaultDate: CalendarDate;
  /** The event for all scores. Null looks each one up by the sheet's dates. */
  readonly eventId: string | null;
  /** Whether a name that resembles no member is added without a decision. */
  readonly addsMembers: boolean;
  /** By the `key` of an entry. */
  readonly decisions: ReadonlyMap<string, PlayerDecision>;
}

export type EntryStatus = 'new' | 'changed' | 'unchanged' | 'unmatched' | 'skipped';

/** Something in the sheet that the import does not apply, although it imports the rest of the row. */
export type EntryNotice = 'rankNeedsLeader' | 'lastLeader' | 'notRemoved' | 'staysFormer';

/** What the import does for one player. */
export interface PreviewEntry {
  readonly key: string;
  readonly name: string;
  readonly status: EntryStatus;
  readonly member: Member | null;
  readonly suggestion: Member | null;
  /** A new player whom the sheet marks as a former member. */
  readonly isFormer: boolean;
  readonly isReturning: boolean;
  /** The sheet's spellings that the officer linked to `member`, which are remembered as aliases. */
  readonly aliases: readonly string[];
  readonly sheetRank: Rank | null;
  /** The rank to save. Null leaves the rank as it is, which is R1 for a new or returning member. */
  readonly rank: Rank | null;
  readonly changes: readonly ValueChange[];
  readonly notices: readonly EntryNotice[];
}

export interface ImportPreview {
  readonly entries: readonly PreviewEntry[];
  /** In the order of the sheet. */
  readonly problems: readonly CellProblem[];
  /** The preview is right only when the view holds the history from this date on. */
  readonly historyStart: CalendarDate;
  /** The limit that saving would exceed. */
  readonly exceededLimit: { code: 'allianceFull' | 'tooManyPlayers' | 'tooManyValues'; limit: number } | null;
}

/** Compares `sheet` with the alliance's records. A blank cell changes nothing, and nobody is removed. */
export function previewImport(view: RecordView, sheet: Sheet, layout: Layout, options: PreviewOptions): ImportPreview {
  const profile = view.get(allianceProfiles, {});
  const today = getGameDay(options.currentTime, profile?.resetTime ?? DEFAULT_RESET_TIME);
  const events = listScoredEvents(view, options.currentTime);
  const context = {
    view,
    resolver: new ReadingResolver({ ...options, today, events }),
    closedEventIds: new Set(events.filter((event) => event.isClosed).map((event) => event.id)),
  };
  const activeMembers = view.listBy(members, 'status', 'active');
  const rows = new SheetReader(sheet, layout, today).readPlayerRows();
  const players = matchPlayers(rows, view.list(members), profile?.tag ?? '');

  const entries: PreviewEntry[] = [];
  const problems: CellProblem[] = [];
  for (const { player, aliases } of applyLinks(view, players, options.decisions)) {
    const comparison = compareRows(context, player.rows, player.member);
    const isSkipped = options.decisions.get(player.key)?.type === 'skip';
    if (!isSkipped) problems.push(...comparison.problems);
    if (comparison.readableRows.length > 0)
      entries.push(createEntry({ player, aliases, comparison }, activeMembers, options));
  }
  return {
    entries,
    problems: sortBy(problems, ['rowIndex', 'columnIndex']),
    historyStart: getHistoryStart(rows, events, options),
    exceededLimit: findExceededLimit(entries, activeMembers.length),
  };
}

export function listSavedEntries(entries: readonly PreviewEntry[]): PreviewEntry[] {
  return entries.filter(({ status }) => status === 'new' || status === 'changed');
}

export function countEntries({ entries }: ImportPreview, status: EntryStatus): number {
  return entries.filter((entry) => entry.status === status).length;
}

export function countUnreadableRows({ problems }: ImportPreview): number {
  return new Set(problems.map(({ rowIndex }) => rowIndex)).size;
}

function getHistoryStart(
  rows: readonly PlayerRow[],
  events: readonly ScoredEvent[],
  options: PreviewOptions,
): CalendarDate {
  const sheetDates = rows.flatMap(({ readings }) => readings.map(({ date }) => date));
  const eventDate = events.find(({ id }) => id === options.eventId)?.date;
  return getWeekStart(min([options.defaultDate, eventDate, ...sheetDates]) ?? options.defaultDate);
}

/** Applies the officer's links, and joins the players that turn out to be one member. */
function applyLinks(
  view: RecordView,
  players: readonly Player[],
  decisions: PreviewOptions['decisions'],
): { player: Player; aliases: string[] }[] {
  const linkedPlayers = players.map((player) => {
    const decision = decisions.get(player.key);
    const member = decision?.type === 'link' ? view.get(members, { id: decision.memberId }) : undefined;
    return member ? { ...player, member } : player;
  });
  const groups = groupBy(linkedPlayers, (player) => (player.member ? `member|${player.member.id}` : player.key));
  return Object.values(groups).flatMap((group) => {
    // The entry takes the key of a decision, so that the officer can change that decision.
    const player = group.find(({ key }) => decisions.has(key)) ?? group[0];
    if (!player) return [];
    const knownNameKeys = player.member ? [player.member.name, ...player.member.aliases].map(getNameKey) : null;
    const aliases = group.map(({ name }) => name).filter((name) => knownNameKeys?.includes(getNameKey(name)) === false);
    return [{ player: { ...player, rows: group.flatMap(({ rows }) => rows) }, aliases }];
  });
}

function createEntry(
  { player, aliases, comparison }: { player: Player; aliases: string[]; comparison: RowComparison },
  activeMembers: readonly Member[],
  options: PreviewOptions,
): PreviewEntry {
  const { key, name, member, suggestion } = player;
  const { readableRows, changes } = comparison;
  const decision = options.decisions.get(key)?.type;
  // In a sheet with one row per date, the last row is the current one.
  const sheetRank = findLast(readableRows, (row) => row.rank !== null)?.rank ?? null;
  const isMarkedFormer = findLast(readableRows, (row) => row.isFormer !== null)?.isFormer ?? null;

  const hasLeft = member?.status === 'left';
  const isReturning = hasLeft && (decision === 'add' || isMarkedFormer === false);
  const staysFormer = hasLeft && !isReturning;
  const currentRank = member?.status === 'active' ? member.rank : 'R1';
  const hasOtherRank = sheetRank !== null && sheetRank !== currentRank && !staysFormer;

  const notices: EntryNotice[] = [];
  if (hasOtherRank && !isLeader(options.actor)) notices.push('rankNeedsLeader');
  else if (hasOtherRank && member && isLastLeader(member, activeMembers)) notices.push('lastLeader');
  const rank = hasOtherRank && notices.length === 0 ? sheetRank : null;
  if (member?.status === 'active' && isMarkedFormer) notices.push('notRemoved');
  if (staysFormer && !isMarkedFormer) notices.push('staysFormer');

  const hasChanges = changes.length > 0 || aliases.length > 0 || rank !== null || isReturning;
  const isAdded = decision === 'add' || (options.addsMembers && !suggestion);
  const status = decision === 'skip' ? 'skipped' : getStatus(member, hasChanges, isAdded);
  const isFormer = !member && isMarkedFormer === true;
  return { key, name, status, member, suggestion, isFormer, isReturning, aliases, sheetRank, rank, changes, notices };
}

function getStatus(member: Member | null, hasChanges: boolean, isAdded: boolean): EntryStatus {
  if (member) return hasChanges ? 'changed' : 'unchanged';
  return isAdded ? 'new' : 'unmatched';
}

function findExceededLimit(entries: readonly PreviewEntry[], activeCount: number): ImportPreview['exceededLimit'] {
  const savedEntries = listSavedEntries(entries);
  const arrivalCount = savedEntries.filter((entry) => entry.isReturning || (!entry.member && !entry.isFormer)).length;
  if (activeCount + arrivalCount > MAX_ACTIVE_MEMBER_COUNT)
    return { code: 'allianceFull', limit: MAX_ACTIVE_MEMBER_COUNT };
  if (savedEntries.length > MAX_IMPORT_MEMBER_COUNT) return { code: 'tooManyPlayers', limit: MAX_IMPORT_MEMBER_COUNT };
  const valueCount = sumBy(savedEntries, ({ changes }) => changes.length);
  return valueCount > MAX_IMPORT_VALUE_COUNT ? { code: 'tooManyValues', limit: MAX_IMPORT_VALUE_COUNT } : null;
}
