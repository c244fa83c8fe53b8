import { setMinimum } from '@alliance/core/contributions/contributionCommands';
import type { MetricPeriod } from '@alliance/core/contributions/metrics';
import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { AmountTextSchema } from '@alliance/core/numbers/parseAmount';
import { getWeekStart } from '@alliance/core/time/calendar';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { formatDayAndMonth } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { AMOUNT_INPUT_PROPS } from '../shared/AmountEntryList.tsx';
import { FormTextField } from '../shared/FormTextField.tsx';
import { useAlliance } from '../shell/contexts.ts';

const MinimumFormSchema = v.object({ value: AmountTextSchema });

interface MinimumSheetProps {
  readonly period: MetricPeriod;
  readonly minimum: number | null;
  readonly onClose: () => void;
}

export function MinimumSheet({ period: { metric, date }, minimum, onClose }: MinimumSheetProps): ReactElement {
  const alliance = useAlliance();
  const week = getWeekStart(date);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(MinimumFormSchema),
    defaultValues: { value: minimum === null ? '' : formatAmount(minimum) },
  });

  async function saveMinimum({ value }: { value: number | null }): Promise<void> {
    if (await alliance.submit(setMinimum, { metric, week, value })) onClose();
  }

  return (
    <PageSheet title={t('records.minimum.label')} subtitle={t(`records.metrics.${metric}`)} onClose={onClose}>
      <ScrollArea>
        <FormTextField
          {...AMOUNT_INPUT_PROPS}
          control={control}
          name="value"
          label={t('records.minimum.amount')}
          hint={t('records.minimum.hint', { week: formatDayAndMonth(week) })}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={() => void handleSubmit(saveMinimum)()}
        />
      </ScrollArea>
      <Footer>
        {minimum !== null && (
          <Button label={t('records.minimum.remove')} variant="link" onPress={() => saveMinimum({ value: null })} />
        )}
        <Button label={t('common.save')} onPress={() => handleSubmit(saveMinimum)()} />
      </Footer>
    </PageSheet>
  );
}
