import { listAllianceWeeks } from '@alliance/core/stats/weeks';
import { addWeeks, type CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/Button.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PageSheet } from '../../ui/PageSheet.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { formatWeekRange } from './formatStats.ts';
import { useStatsContext } from './useStatsContext.ts';

interface WeekStepperProps {
  readonly week: CalendarDate;
  readonly latestWeek: CalendarDate;
  readonly onChange: (week: CalendarDate) => void;
}

/** The back arrow has no limit, since imported history can be older than the weeks that the picker lists. */
export function WeekStepper({ week, latestWeek, onChange }: WeekStepperProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = formatWeekRange(week, { hasYear: week.slice(0, 4) !== latestWeek.slice(0, 4) });
  return (
    <Row>
      <IconButton icon={ChevronLeft} label={t('stats.previousWeek')} onPress={() => onChange(addWeeks(week, -1))} />
      <Touchable
        aria-label={t('stats.chooseOption', { label: t('stats.chooseWeek'), value: label })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.label}
      >
        <Text variant="headline" align="center" style={styles.shrinking}>
          {label}
        </Text>
        <ChevronDown size={16} color={colors.textMuted} />
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('stats.nextWeek')}
        isDisabled={week >= latestWeek}
        onPress={() => onChange(addWeeks(week, 1))}
      />
      {isPickerOpen && (
        <WeekPicker week={week} latestWeek={latestWeek} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Row>
  );
}

const WeekPicker = observer(function WeekPicker({
  week: selectedWeek,
  latestWeek,
  onChange,
  onClose,
}: WeekStepperProps & { readonly onClose: () => void }): ReactElement {
  const weeks = listAllianceWeeks(useStatsContext(), latestWeek);
  return (
    <PageSheet title={t('stats.chooseWeek')} onClose={onClose}>
      <SectionedList
        sections={[{ key: 'weeks', items: weeks }]}
        getKey={(week) => week}
        renderItem={(week) => (
          <ListRow
            title={formatWeekRange(week, { hasYear: true })}
            trailing={week === selectedWeek && <Check size={18} color={colors.accent} />}
            onPress={() => {
              onClose();
              onChange(week);
            }}
          />
        )}
      />
    </PageSheet>
  );
});

const styles = StyleSheet.create({
  label: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
  },
  shrinking: { flexShrink: 1 },
});
