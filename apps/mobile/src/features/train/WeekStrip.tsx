import { addDays, addWeeks, getWeekStart, type CalendarDate } from '@alliance/core/time/calendar';
import { hasDeparted } from '@alliance/core/train/schedule';
import { getTrainDay } from '@alliance/core/train/trainQueries';
import { t } from 'i18next';
import range from 'lodash/range.js';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatDayAndMonth, formatWeekday } from '../../i18n/formatTime.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { IconButton } from '../../ui/Button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, getTint, radii, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { getSeatName } from './describeTrain.ts';

const AVATAR_SIZE = 28;

interface WeekStripProps {
  readonly selectedDate: CalendarDate;
  readonly onSelect: (date: CalendarDate) => void;
}

export function WeekStrip({ selectedDate, onSelect }: WeekStripProps): ReactElement {
  const week = getWeekStart(selectedDate);
  return (
    <Column gap={0}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('train.week.previous')}
          variant="link"
          onPress={() => onSelect(addWeeks(week, -1))}
        />
        <Text variant="label" color="textMuted">
          {t('train.week.range', { start: formatDayAndMonth(week), end: formatDayAndMonth(addDays(week, 6)) })}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('train.week.next')}
          variant="link"
          onPress={() => onSelect(addWeeks(week, 1))}
        />
      </Row>
      <Row role="tablist" gap={0} align="stretch">
        {range(7).map((dayIndex) => (
          <DayCell key={dayIndex} date={addDays(week, dayIndex)} selectedDate={selectedDate} onSelect={onSelect} />
        ))}
      </Row>
    </Column>
  );
}

const DayCell = observer(function DayCell({
  date,
  selectedDate,
  onSelect,
}: WeekStripProps & { readonly date: CalendarDate }): ReactElement {
  const { view, clock, isOfficer } = useAlliance();
  const day = getTrainDay(view, date);
  const isPast = hasDeparted(day, clock.observeMinute());
  const isSelected = date === selectedDate;
  const name = day.conductorId === null ? null : getSeatName(view, day.conductorId);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={t('train.week.dayLabel', { date: formatDate(date), name: name ?? t('train.conductor.none') })}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <Text variant="chip" color={isPast ? 'textMuted' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
        {formatWeekday(date)}
      </Text>
      <Text variant="number" color={isPast ? 'textMuted' : 'textPrimary'} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </Text>
      <View style={isPast && !isSelected && styles.pastSeat}>
        {name === null ? (
          <View style={styles.emptySeat}>{isOfficer && <Plus size={14} color={colors.textSecondary} />}</View>
        ) : (
          <Avatar name={name} size={AVATAR_SIZE} />
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.button,
  },
  selectedCell: { borderColor: colors.train, backgroundColor: getTint('train') },
  pastSeat: { opacity: 0.6 },
  emptySeat: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    borderRadius: radii.pill,
  },
});
