import {
  detectLayout,
  findBestSheetIndex,
  listDateTexts,
  type DetectionOptions,
} from '@alliance/core/imports/detectLayout';
import { findColumnIndex, isRosterLayout, isScoreField, type Layout } from '@alliance/core/imports/layout';
import { previewImport, type ImportPreview, type PlayerDecision } from '@alliance/core/imports/previewImport';
import { replaceCells, type CellAddress, type Sheet } from '@alliance/core/imports/sheet';
import { needsDateOrder } from '@alliance/core/imports/sheetDates';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { action, computed, makeObservable, observableRef } from 'mobx';
import type { AllianceStore } from '../../sync/AllianceStore.ts';

/** What the link that opened the import says about it. */
export interface ImportIntent extends DetectionOptions {
  readonly defaultDate: CalendarDate;
  readonly eventId: string | null;
}

interface Choices {
  readonly sheetIndex: number;
  /** The chosen sheet with the officer's corrections. */
  readonly sheet: Sheet;
  readonly layout: Layout;
  readonly defaultDate: CalendarDate;
  readonly eventId: string | null;
  /** Null follows the kind of sheet. */
  readonly addsMembers: boolean | null;
  readonly decisions: ReadonlyMap<string, PlayerDecision>;
}

/** An import between reading and saving. The preview follows the officer's choices and the alliance's records. */
export class ImportDraft {
  readonly sheets: readonly Sheet[];
  readonly intent: ImportIntent;
  choices: Choices;
  private readonly alliance: AllianceStore;

  constructor(alliance: AllianceStore, sheets: readonly Sheet[], intent: ImportIntent) {
    this.alliance = alliance;
    this.sheets = sheets;
    this.intent = intent;
    this.choices = this.createChoices(findBestSheetIndex(sheets, intent));
    makeObservable(this, { choices: observableRef, update: action, preview: computed, ambiguousDateText: computed });
  }

  get preview(): ImportPreview {
    const { view, actor, clock } = this.alliance;
    const { sheet, layout, defaultDate, eventId, decisions } = this.choices;
    const options = { actor, currentTime: clock.getCurrentTime(), defaultDate, eventId, decisions };
    return previewImport(view, sheet, layout, { ...options, addsMembers: this.addsMembers });
  }

  /** An unknown name on a results sheet is more often a typo than an arrival, unless the roster is still empty. */
  get addsMembers(): boolean {
    return (
      this.choices.addsMembers ?? (isRosterLayout(this.choices.layout) || this.alliance.activeMembers.length === 1)
    );
  }

  /** A date of the sheet that depends on the order of day and month. */
  get ambiguousDateText(): string | undefined {
    return listDateTexts(this.choices.sheet, this.choices.layout).find(needsDateOrder);
  }

  get hasScores(): boolean {
    return this.choices.layout.columns.some(({ field }) => isScoreField(field));
  }

  get hasDatedScores(): boolean {
    const { layout } = this.choices;
    return (
      findColumnIndex(layout, 'date') !== -1 ||
      layout.columns.some(({ field, dateText }) => isScoreField(field) && dateText)
    );
  }

  /** What the officer must still choose before a preview. */
  get missingChoice(): 'name' | 'dateOrder' | 'event' | null {
    const { layout, eventId } = this.choices;
    if (findColumnIndex(layout, 'name') === -1) return 'name';
    if (layout.dateOrder === null && this.ambiguousDateText) return 'dateOrder';
    return this.hasScores && !this.hasDatedScores && eventId === null ? 'event' : null;
  }

  update(changes: Partial<Choices>): void {
    this.choices = { ...this.choices, ...changes };
  }

  selectSheet(sheetIndex: number): void {
    this.update(this.createChoices(sheetIndex));
  }

  replaceCells(addresses: readonly CellAddress[], text: string): void {
    this.update({ sheet: replaceCells(this.choices.sheet, addresses, text) });
  }

  /** A `decision` of null withdraws the earlier one. */
  decide(entryKey: string, decision: PlayerDecision | null): void {
    const decisions = new Map(this.choices.decisions);
    if (decision) decisions.set(entryKey, decision);
    else decisions.delete(entryKey);
    this.update({ decisions });
  }

  private createChoices(sheetIndex: number): Choices {
    const sheet = this.sheets[sheetIndex] ?? { name: '', rows: [] };
    const { defaultDate, eventId } = this.intent;
    const layout = detectLayout(sheet, this.intent);
    return { sheetIndex, sheet, layout, defaultDate, eventId, addsMembers: null, decisions: new Map() };
  }
}
