import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { getContradictingResult, OutcomeFormSchema } from '@alliance/core/storms/matchReview';
import { closeMatch } from '@alliance/core/storms/resultCommands';
import type { StormMatch } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type * as v from 'valibot';
import { getValidationMessage } from '../../i18n/messages.ts';
import { useServices } from '../../services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Field } from '../../ui/TextField.tsx';
import { spacing } from '../../ui/theme.ts';
import { useScoreDraft } from '../scores/useScoreDraft.ts';
import { AMOUNT_INPUT_PROPS } from '../shared/AmountEntryList.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDraftForm } from '../shared/useDraftForm.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { ResultPicker } from './ResultPicker.tsx';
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
  const { field: resultField, fieldState: resultState } = useController({ control, name: 'result' });
  const contradictingResult = getContradictingResult(useWatch({ control }));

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

  const amountProps = { ...AMOUNT_INPUT_PROPS, control, placeholder: t('results.outcome.optional') };
  return (
    <>
      <ScrollArea>
        {match.preparation !== 'rostered' && <Banner icon={Info} message={t('results.noRoster')} />}
        <ReviewSteps match={match} />
        <Field
          label={t('results.label')}
          error={resultState.error && getValidationMessage(resultState.error.message ?? '')}
        >
          <ResultPicker value={resultField.value} onChange={resultField.onChange} />
        </Field>
        <Row gap={spacing.card} align="flex-start">
          <Column fills>
            <FormTextField
              {...amountProps}
              name="ownScore"
              label={t('results.outcome.ownScore')}
              returnKeyType="next"
              onSubmitEditing={() => setFocus('opponentScore')}
            />
          </Column>
          <Column fills>
            <FormTextField
              {...amountProps}
              name="opponentScore"
              label={t('results.outcome.opponentScore')}
              returnKeyType="next"
              onSubmitEditing={() => setFocus('opponent')}
            />
          </Column>
        </Row>
        {contradictingResult && (
          <Banner icon={TriangleAlert} color="accent" message={t(`results.outcome.mismatch.${contradictingResult}`)} />
        )}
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
