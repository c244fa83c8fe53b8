import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { OutcomeFormSchema } from '@alliance/core/storms/matchReview';
import { closeMatch } from '@alliance/core/storms/resultCommands';
import type { StormMatch } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type * as v from 'valibot';
import { useServices } from '../../services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { useScoreDraft } from '../scores/useScoreDraft.ts';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDraftForm } from '../shared/useDraftForm.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { OutcomeFields } from './OutcomeFields.tsx';
import { ReviewSteps } from './ReviewSteps.tsx';

function getStoredValues(match: StormMatch): v.InferInput<typeof OutcomeFormSchema> {
  return {
    result: match.result ?? '',
    opponent: match.opponent,
    ownScore: match.ownScore === null ? '' : formatAmount(match.ownScore),
    opponentScore: match.opponentScore === null ? '' : formatAmount(match.opponentScore),
  };
}

/** The Results tab as an officer sees it while `match` is in review. */
export const ReviewForm = observer(function ReviewForm({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const { playHaptic } = useServices();
  const { unsavedCount } = useScoreDraft(match.id);
  const { form, clearDraft } = useDraftForm(`outcome:${match.id}`, OutcomeFormSchema, getStoredValues(match));
  const { control, handleSubmit, setFocus } = form;

  function confirmUnsavedScores(): Promise<boolean> {
    return confirm({
      title: t('results.outcome.unsavedTitle'),
      message: t('results.outcome.unsavedMessage', { count: unsavedCount }),
      confirmLabel: t('results.outcome.closeAnyway'),
      cancelLabel: t('common.keepEditing'),
    });
  }

  const saveResult = handleSubmit(async (outcome) => {
    if (unsavedCount > 0 && !(await confirmUnsavedScores())) return;
    if (!(await alliance.submit(closeMatch, { matchId: match.id, ...outcome }))) return;
    clearDraft();
    playHaptic('success');
  });

  return (
    <>
      <ScrollArea>
        {match.preparation !== 'rostered' && <Banner icon={Info} message={t('results.noRoster')} />}
        <ReviewSteps match={match} />
        <OutcomeFields form={form} onSubmitEditing={() => setFocus('opponent')} />
        <FormTextField
          control={control}
          name="opponent"
          label={t('results.outcome.opponent')}
          placeholder={t('results.outcome.opponentPlaceholder')}
          autoCorrect={false}
          returnKeyType="done"
        />
      </ScrollArea>
      <Footer>
        <Button label={t('results.outcome.save')} onPress={saveResult} />
      </Footer>
    </>
  );
});
