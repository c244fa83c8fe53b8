import { getContradictingResult, type OutcomeFormSchema } from '@alliance/core/storms/matchReview';
import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';
import { getValidationMessage } from '../../i18n/messages.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Field } from '../../ui/TextField.tsx';
import { spacing } from '../../ui/theme.ts';
import { AMOUNT_INPUT_PROPS } from '../shared/AmountEntryList.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { ResultPicker } from './ResultPicker.tsx';

interface OutcomeFieldsProps {
  readonly form: UseFormReturn<
    v.InferInput<typeof OutcomeFormSchema>,
    unknown,
    v.InferOutput<typeof OutcomeFormSchema>
  >;
  /** Called by the return key of the last field. */
  readonly onSubmitEditing?: () => void;
}

/** Win or loss and both alliances' scores. */
export function OutcomeFields({ form, onSubmitEditing }: OutcomeFieldsProps): ReactElement {
  const { control, setFocus } = form;
  const { field: resultField, fieldState: resultState } = useController({ control, name: 'result' });
  const contradictingResult = getContradictingResult(useWatch({ control }));
  const amountProps = { ...AMOUNT_INPUT_PROPS, control, placeholder: t('results.outcome.optional') };
  return (
    <>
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
            returnKeyType={onSubmitEditing ? 'next' : 'done'}
            onSubmitEditing={onSubmitEditing}
          />
        </Column>
      </Row>
      {contradictingResult && (
        <Banner icon={TriangleAlert} color="accent" message={t(`results.outcome.mismatch.${contradictingResult}`)} />
      )}
    </>
  );
}
