import { getAdjacentDates, getPeriod } from '@alliance/core/contributions/entryPeriods';
import { summarizeEntryRows, type EntryRow } from '@alliance/core/contributions/entryRows';
import { getMinimum } from '@alliance/core/contributions/minimums';
import { formatAmount, formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { getWeekStart, type CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button, IconButton } from '../../ui/Button.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing, type ColorName } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { MinimumSheet } from './MinimumSheet.tsx';
import type { PeriodProps } from './PeriodTabs.tsx';
import { formatPeriod } from './periodText.ts';

interface PeriodCardProps extends PeriodProps {
  readonly color: ColorName;
  readonly rows: readonly EntryRow[];
}

/** The alliance's total for the period, how much of it is recorded, and its minimum. */
export const PeriodCard = observer(function PeriodCard(props: PeriodCardProps): ReactElement {
  const { period, today, onChange, color, rows } = props;
  const { view, isOfficer } = useAlliance();
  const [isEditingMinimum, setIsEditingMinimum] = useState(false);
  const { recordedCount, total } = summarizeEntryRows(rows, period);
  const { previousDate, nextDate } = getAdjacentDates(view, period, today);
  const minimum = getMinimum(view, period.metric, getWeekStart(period.date));
  const hasTotal = rows.some(({ countedValue }) => countedValue !== null);

  function showDate(date: CalendarDate | null): void {
    if (date) onChange(getPeriod(period.metric, date));
  }

  return (
    <HeroCard color={color}>
      <Row align="flex-start">
        <Column gap={0} fills>
          <Text variant="label" color={color}>
            {formatPeriod(period, today)}
          </Text>
          <Text variant="title" color={hasTotal ? 'textPrimary' : 'textSecondary'} numberOfLines={1}>
            {hasTotal ? formatCompactAmount(total) : t('common.noRecord')}
          </Text>
        </Column>
        <IconButton
          icon={ChevronLeft}
          label={t('records.earlier')}
          isDisabled={!previousDate}
          onPress={() => showDate(previousDate)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('records.later')}
          isDisabled={!nextDate}
          onPress={() => showDate(nextDate)}
        />
      </Row>
      <ProgressBar fraction={recordedCount / rows.length} color={color} />
      <Row>
        <Column gap={spacing.tiny / 2} fills>
          <Text variant="captionStrong">{t('records.recorded', { recordedCount, memberCount: rows.length })}</Text>
          <Text variant="caption" color="textSecondary">
            {minimum === null
              ? t('records.minimum.none')
              : t('records.minimum.value', { amount: formatAmount(minimum) })}
          </Text>
        </Column>
        {isOfficer && (
          <Button
            label={minimum === null ? t('records.minimum.set') : t('common.edit')}
            accessibilityLabel={minimum === null ? undefined : t('records.minimum.change')}
            variant="secondary"
            isSmall
            onPress={() => setIsEditingMinimum(true)}
          />
        )}
      </Row>
      {isEditingMinimum && (
        <MinimumSheet period={period} minimum={minimum} onClose={() => setIsEditingMinimum(false)} />
      )}
    </HeroCard>
  );
});
