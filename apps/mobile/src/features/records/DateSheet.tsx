import { getPeriod } from '@alliance/core/contributions/entryPeriods';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { DateRow } from '../shared/DateRow.tsx';
import type { PeriodProps } from './PeriodTabs.tsx';

export function DateSheet({
  period,
  today,
  onChange,
  onClose,
}: PeriodProps & { readonly onClose: () => void }): ReactElement {
  const [date, setDate] = useState(period.date);
  function showDate(): void {
    onClose();
    onChange(getPeriod(period.metric, date));
  }
  return (
    <PageSheet title={t('records.menu.otherDate')} onClose={onClose}>
      <ScrollArea>
        <DateRow label={t('records.date')} date={date} maxDate={today} onChange={setDate} />
      </ScrollArea>
      <Footer>
        <Button label={t('records.goToDate')} onPress={showDate} />
      </Footer>
    </PageSheet>
  );
}
