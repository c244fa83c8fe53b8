import { isPowerMetric } from '@alliance/core/contributions/metrics';
import { listUndatedFields, type DateOrder } from '@alliance/core/imports/layout';
import { parseSheetDate } from '@alliance/core/imports/sheetDates';
import { getWeekStart, type CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatDayAndMonth } from '../../i18n/formatTime.ts';
import { ChoiceChips, SegmentedControl } from '../../ui/choices.tsx';
import { Section } from '../../ui/Section.tsx';
import { DateRow } from '../shared/DateRow.tsx';
import { formatWeekRange } from '../stats/formatStats.ts';
import { EventChoice } from './EventChoice.tsx';
import type { ImportDraft } from './ImportDraft.ts';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

/** `Day first · 1 Apr` */
function describeDateOrder(dateOrder: DateOrder, exampleText: string, today: CalendarDate): string {
  const example = parseSheetDate(exampleText, dateOrder, today);
  const label = t(`imports.columns.dateOrders.${dateOrder}`);
  return example.isValid ? `${label} · ${formatDayAndMonth(example.date)}` : label;
}

/** The questions that this sheet leaves open: which worksheet, which date and which event. */
export const SheetOptions = observer(function SheetOptions({ draft }: { readonly draft: ImportDraft }): ReactElement {
  const { sheetIndex, layout, defaultDate } = draft.choices;
  const { ambiguousDateText } = draft;
  const undatedFields = listUndatedFields(layout);
  const dateOrderLabel = t('imports.columns.dateOrder', { example: ambiguousDateText ?? '' });
  return (
    <>
      {draft.sheets.length > 1 && (
        <Section title={t('imports.columns.sheet')}>
          <ChoiceChips
            label={t('imports.columns.sheet')}
            options={draft.sheets.map(({ name }, index) => ({ value: index, label: name }))}
            value={sheetIndex}
            onChange={(index) => draft.selectSheet(index)}
          />
        </Section>
      )}
      {ambiguousDateText && (
        <Section title={dateOrderLabel}>
          <SegmentedControl
            label={dateOrderLabel}
            options={DATE_ORDERS.map((value) => ({
              value,
              label: describeDateOrder(value, ambiguousDateText, draft.intent.today),
            }))}
            value={layout.dateOrder}
            onChange={(dateOrder) => draft.update({ layout: { ...layout, dateOrder } })}
          />
        </Section>
      )}
      {undatedFields.length > 0 && (
        <DateRow
          label={t('imports.columns.defaultDate')}
          detail={
            undatedFields.every(isPowerMetric)
              ? t('imports.columns.defaultDateDetail')
              : t('imports.columns.defaultWeek', { range: formatWeekRange(getWeekStart(defaultDate)) })
          }
          date={defaultDate}
          maxDate={draft.intent.today}
          onChange={(date) => draft.update({ defaultDate: date })}
        />
      )}
      {draft.hasScores && <EventChoice draft={draft} />}
    </>
  );
});
