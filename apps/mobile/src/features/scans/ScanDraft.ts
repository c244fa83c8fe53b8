import { RefusalDataSchema } from '@alliance/core/records/refusal';
import { MAX_REVIEW_IMAGE_COUNT, ScanResultSchema, type ScanResult } from '@alliance/core/scans/batch';
import { mergeRows, type MergedRow } from '@alliance/core/scans/mergeRows';
import {
  applyChoice,
  createReview,
  EMPTY_CHOICES,
  ReviewChoicesSchema,
  type Review,
  type ReviewChoices,
  type RowDecision,
} from '@alliance/core/scans/review';
import type { SaveReviewInput } from '@alliance/core/scans/saveReview';
import { ScanTargetSchema, type ScanTarget } from '@alliance/core/scans/target';
import { computed, computedStruct, makeObservable, observable, runInAction } from 'mobx';
import * as v from 'valibot';
import type { ImagePicker } from '../../services.ts';
import type { AllianceStore } from '../../sync/AllianceStore.ts';
import { toRefusal } from '../../sync/refusals.ts';
import { retryImage, sendReview, uploadImage } from './scanRequests.ts';

const DraftImageSchema = v.object({
  batchId: v.string(),
  uri: v.string(),
  result: v.nullable(ScanResultSchema),
  refusal: v.nullable(RefusalDataSchema),
});
export type DraftImage = v.InferOutput<typeof DraftImageSchema>;

const DraftStateSchema = v.object({
  target: ScanTargetSchema,
  images: v.array(DraftImageSchema),
  choices: ReviewChoicesSchema,
});
type DraftState = v.InferOutput<typeof DraftStateSchema>;

/** Uploads outlast the screen that started them, but not the app, so their state is neither a draft's nor stored. */
const activitiesByBatchId = observable.map<string, 'waiting' | 'reading'>();

function getDraftKey(target: ScanTarget): string {
  return `scan:${target.kind}:${'eventId' in target ? target.eventId : ''}`;
}

export function findStoredDraft({ drafts }: AllianceStore, target: ScanTarget): DraftState | undefined {
  return drafts.get(getDraftKey(target), DraftStateSchema);
}

export function getImageActivity({ batchId }: DraftImage): 'waiting' | 'reading' | undefined {
  return activitiesByBatchId.get(batchId);
}

/** One scan from its first image until it is saved. It is stored while it has images, so it survives a restart. */
export class ScanDraft {
  private readonly alliance: AllianceStore;
  private readonly imagePicker: ImagePicker;
  private readonly emptyDraftTarget;

  constructor(alliance: AllianceStore, imagePicker: ImagePicker, target: ScanTarget) {
    this.alliance = alliance;
    this.imagePicker = imagePicker;
    this.emptyDraftTarget = observable.box(target, { deep: false });
    makeObservable(this, { state: computed, results: computedStruct, mergedRows: computed, review: computed });
  }

  get state(): DraftState {
    const target = this.emptyDraftTarget.get();
    return findStoredDraft(this.alliance, target) ?? { target, images: [], choices: EMPTY_CHOICES };
  }

  get results(): ScanResult[] {
    return this.state.images.flatMap(({ result }) => result ?? []);
  }

  get mergedRows(): MergedRow[] {
    return mergeRows(this.results);
  }

  get review(): Review {
    const activeMemberIds = new Set(this.alliance.activeMembers.map(({ id }) => id));
    return createReview(this.state.target, this.mergedRows, this.state.choices, activeMemberIds);
  }

  get isReading(): boolean {
    return this.state.images.some((image) => getImageActivity(image) !== undefined);
  }

  get unreadImages(): DraftImage[] {
    return this.state.images.filter(({ result }) => result === null);
  }

  get freeImageCount(): number {
    return (this.state.target.kind === 'resultsMail' ? 1 : MAX_REVIEW_IMAGE_COUNT) - this.state.images.length;
  }

  setTarget(target: ScanTarget): void {
    this.update({ target });
  }

  updateChoices(changes: Partial<ReviewChoices>): void {
    this.update({ choices: { ...this.state.choices, ...changes } });
  }

  decideRow(row: MergedRow, decision: RowDecision): void {
    this.updateChoices({ decisions: applyChoice(this.state.choices.decisions, row, decision) });
  }

  /** Uploads one image at a time, so that none spends the server's timeout waiting for the others. */
  async addImages(uris: readonly string[]): Promise<void> {
    const images = uris.map((uri) => ({ batchId: this.alliance.createId(), uri, result: null, refusal: null }));
    runInAction(() => {
      for (const { batchId } of images) activitiesByBatchId.set(batchId, 'waiting');
      this.update({ images: [...this.state.images, ...images] });
    });
    for (const image of images) await this.readImage(image, uploadImage);
  }

  retryImage(image: DraftImage): Promise<void> {
    return this.readImage(image, retryImage);
  }

  removeImage({ batchId }: DraftImage): void {
    this.update({ images: this.state.images.filter((image) => image.batchId !== batchId) });
  }

  discard(): void {
    this.update({ images: [] });
  }

  /** Sends the review as confirmed. The draft stays, so the caller discards it after success. */
  save(outcome?: SaveReviewInput['outcome']): Promise<void> {
    const { target, choices } = this.state;
    const batchIds = this.results.map(({ batchId }) => batchId);
    return sendReview(this.alliance, { batchIds, target, choices, outcome, isConfirmed: true });
  }

  private async readImage({ batchId, uri }: DraftImage, request: typeof uploadImage): Promise<void> {
    const { target, images } = this.state;
    try {
      // An image that was removed while it waited must not use the allowance.
      if (!images.some((image) => image.batchId === batchId)) return;
      runInAction(() => activitiesByBatchId.set(batchId, 'reading'));
      const readBase64 = (): Promise<string> => this.imagePicker.readBase64(uri);
      const { rows, outcome } = await request(this.alliance, { batchId, kind: target.kind, readBase64 });
      this.updateImage(batchId, { result: { batchId, rows, outcome }, refusal: null });
    } catch (error) {
      this.updateImage(batchId, { refusal: toRefusal(error).toData() });
    } finally {
      runInAction(() => activitiesByBatchId.delete(batchId));
    }
  }

  private updateImage(batchId: string, changes: Partial<DraftImage>): void {
    this.update({
      images: this.state.images.map((image) => (image.batchId === batchId ? { ...image, ...changes } : image)),
    });
  }

  private update(changes: Partial<DraftState>): void {
    const state = { ...this.state, ...changes };
    const key = getDraftKey(state.target);
    runInAction(() => {
      this.emptyDraftTarget.set(state.target);
      if (state.images.length > 0) this.alliance.drafts.set(key, state);
      else this.alliance.drafts.delete(key);
    });
  }
}

export interface ScanDraftProps {
  readonly draft: ScanDraft;
}
