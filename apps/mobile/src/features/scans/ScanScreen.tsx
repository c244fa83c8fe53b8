import type { Review } from '@alliance/core/scans/review';
import type { SaveReviewInput } from '@alliance/core/scans/saveReview';
import { listResultSteps, type ScanTarget } from '@alliance/core/scans/target';
import type { StormMatch } from '@alliance/core/storms/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { StackHeader } from '../../ui/headers.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';
import { useRequest } from '../shared/useRequest.ts';
import { useAlliance } from '../shell/contexts.ts';
import { OutcomeReview } from './OutcomeReview.tsx';
import { PickStep } from './PickStep.tsx';
import { ReadingStep } from './ReadingStep.tsx';
import { ResultStepBar } from './ResultStepBar.tsx';
import { RowsReview } from './RowsReview.tsx';
import { SavedStep } from './SavedStep.tsx';
import { ScanDraft } from './ScanDraft.ts';
import { ScanMenuButton } from './ScanMenuButton.tsx';
import { ScanNotices } from './ScanNotices.tsx';
import { useImagePicker } from './useImagePicker.ts';

interface ScanScreenProps {
  /** A stored draft keeps its own period. */
  readonly initialTarget: ScanTarget;
  readonly title: string;
  readonly match?: StormMatch;
}

export const ScanScreen = observer(function ScanScreen({ initialTarget, title, match }: ScanScreenProps): ReactElement {
  const alliance = useAlliance();
  const { imagePicker, showToast, playHaptic } = useServices();
  const [draft] = useState(() => new ScanDraft(alliance, imagePicker, initialTarget));
  const [savedReview, setSavedReview] = useState<Review | null>(null);
  const picker = useImagePicker(draft);
  const { errorMessage, runRequest } = useRequest();
  const { kind } = initialTarget;
  const steps = match && kind !== 'participants' ? listResultSteps(alliance.view, match) : [];
  const nextStep = steps[steps.findIndex((step) => step.kind === kind) + 1];
  const openNextStep = nextStep && ((): void => router.setParams({ kind: nextStep.kind }));
  const isReviewing = draft.results.length > 0 && !draft.isReading;

  async function saveReview(outcome?: SaveReviewInput['outcome']): Promise<void> {
    // Read first: members that the review adds would change it.
    const { review } = draft;
    if (!(await runRequest(() => draft.save(outcome)))) return;
    playHaptic('success');
    draft.discard();
    if (!openNextStep) {
      setSavedReview(review);
      return;
    }
    showToast({ kind: 'success', title: t('scans.saved.toast', { kind: t(`scans.kinds.${kind}`) }) });
    openNextStep();
  }

  function renderStep(): ReactElement {
    if (savedReview) return <SavedStep kind={kind} review={savedReview} match={match} />;
    if (draft.state.images.length === 0) return <PickStep draft={draft} picker={picker} onSkip={openNextStep} />;
    if (!isReviewing) return <ReadingStep draft={draft} picker={picker} />;
    const [firstResult] = draft.results;
    if (match && kind === 'resultsMail' && firstResult?.outcome) {
      const { batchId, outcome } = firstResult;
      return <OutcomeReview match={match} batchId={batchId} outcome={outcome} onConfirm={saveReview} />;
    }
    return <RowsReview draft={draft} picker={picker} onConfirm={() => saveReview()} />;
  }

  const header = (
    <>
      <StackHeader
        title={t(isReviewing ? 'scans.reviewTitle' : 'scans.title')}
        subtitle={title}
        action={draft.state.images.length > 0 && <ScanMenuButton draft={draft} picker={picker} />}
      />
      {steps.length > 0 && <ResultStepBar steps={steps} currentKind={savedReview ? null : kind} />}
      <ScanNotices isPhotoAccessDenied={picker.isDenied} errorMessage={isReviewing ? errorMessage : undefined} />
    </>
  );
  return <ScreenFrame header={header}>{renderStep()}</ScreenFrame>;
});
