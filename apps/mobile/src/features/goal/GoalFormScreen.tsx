import { removeGoal, setGoal } from '@alliance/core/goals/goalCommands';
import { findCurrentGoal, getGoalValue } from '@alliance/core/goals/goalProgress';
import { GoalMetricSchema, GoalTargetSchema } from '@alliance/core/goals/tables';
import { formatAmount, formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { AmountTextSchema } from '@alliance/core/numbers/parseAmount';
import { addWeeks } from '@alliance/core/time/calendar';
import { getZonedWeek } from '@alliance/core/time/timeZone';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../../ui/Button.tsx';
import { ChoiceChips } from '../../ui/choices.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Field } from '../../ui/TextField.tsx';
import { AMOUNT_INPUT_PROPS } from '../shared/AmountEntryList.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useDiscardGuard } from '../shared/useDiscardGuard.ts';
import { useAlliance } from '../shell/contexts.ts';

const GoalFormSchema = v.object({
  metric: GoalMetricSchema,
  target: v.pipe(AmountTextSchema, v.nonNullable(v.nullable(GoalTargetSchema), 'required')),
});

export const GoalFormScreen = observer(function GoalFormScreen(): ReactElement {
  const alliance = useAlliance();
  const { confirm } = useDialogs();
  const { memberId } = alliance.actor;
  const goal = findCurrentGoal(alliance.view, memberId);
  const { control, handleSubmit, formState } = useForm<
    v.InferInput<typeof GoalFormSchema>,
    unknown,
    v.InferOutput<typeof GoalFormSchema>
  >({
    resolver: valibotResolver(GoalFormSchema),
    defaultValues: { metric: goal?.metric ?? 'total', target: goal ? formatAmount(goal.target) : '' },
  });
  const { field: metricField } = useController({ control, name: 'metric' });
  const leave = useDiscardGuard(formState.isDirty);
  const lastWeek = addWeeks(getZonedWeek(alliance.clock.observeMinute(), alliance.profile.timeZone), -1);
  const lastWeekValue = getGoalValue(alliance.view, { memberId, metric: metricField.value }, lastWeek);

  const saveGoal = handleSubmit(async (input) => {
    if (await alliance.submit(setGoal, input)) leave(goBack);
  });
  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('goal.form.removeTitle'),
      message: t('goal.form.removeMessage'),
      confirmLabel: t('goal.form.remove'),
      isDestructive: true,
    });
    if (isConfirmed && (await alliance.submit(removeGoal, {}))) leave(goBack);
  }

  return (
    <Screen
      header={<StackHeader title={goal ? t('goal.change') : t('goal.set')} />}
      footer={<Button label={t('common.save')} onPress={saveGoal} />}
    >
      <Field label={t('goal.form.metric')}>
        <ChoiceChips
          label={t('goal.form.metric')}
          options={GoalMetricSchema.options.map((value) => ({ value, label: t(`goal.metrics.${value}`) }))}
          value={metricField.value}
          onChange={metricField.onChange}
        />
      </Field>
      <FormTextField
        {...AMOUNT_INPUT_PROPS}
        control={control}
        name="target"
        label={t('goal.form.target')}
        placeholder={t('goal.form.targetPlaceholder')}
        hint={
          lastWeekValue === null
            ? t('goal.form.targetHint')
            : t('goal.form.lastWeekHint', { amount: formatCompactAmount(lastWeekValue) })
        }
        returnKeyType="done"
        onSubmitEditing={() => void saveGoal()}
      />
      {goal && <Button label={t('goal.form.remove')} variant="danger" onPress={confirmRemoval} />}
    </Screen>
  );
});
