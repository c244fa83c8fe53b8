import { SEASON_WEEK_NUMBERS, type Season, type SeasonWeekNumber } from '@alliance/core/game/seasons';
import { getSeasonWeekStart } from '@alliance/core/season/seasonCalendar';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import xor from 'lodash/xor.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndMonth } from '../../i18n/formatTime.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, getTint, radii, spacing, type ColorName } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { SEASON_GUIDES, type GuideWeek } from './guides.ts';

interface WeekListProps {
  readonly season: Season;
  readonly startDate: CalendarDate | undefined;
  /** Marked, and expanded on mount. */
  readonly currentWeekNumber: SeasonWeekNumber | undefined;
}

export function WeekList({ season, startDate, currentWeekNumber }: WeekListProps): ReactElement {
  const { weeks, color } = SEASON_GUIDES[season];
  const [expandedWeekNumbers, setExpandedWeekNumbers] = useState([currentWeekNumber ?? 1]);
  return (
    <Section title={t('season.guide.weeks')}>
      <RowGroup>
        {SEASON_WEEK_NUMBERS.map((weekNumber) => (
          <WeekRow
            key={weekNumber}
            weekNumber={weekNumber}
            week={weeks[weekNumber]}
            weekStart={startDate && getSeasonWeekStart(startDate, weekNumber)}
            color={color}
            isCurrent={weekNumber === currentWeekNumber}
            isExpanded={expandedWeekNumbers.includes(weekNumber)}
            onToggle={() => setExpandedWeekNumbers(xor(expandedWeekNumbers, [weekNumber]))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface WeekRowProps {
  readonly weekNumber: SeasonWeekNumber;
  readonly week: GuideWeek;
  readonly weekStart: CalendarDate | undefined;
  readonly color: ColorName;
  readonly isCurrent: boolean;
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
}

function WeekRow({ weekNumber, week, weekStart, color, isCurrent, isExpanded, onToggle }: WeekRowProps): ReactElement {
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const subtitle = weekStart
    ? t('season.guide.weekFrom', { weekNumber, date: formatDayAndMonth(weekStart) })
    : t('season.guide.week', { weekNumber });
  const badge = (
    <View aria-hidden style={[styles.badge, { backgroundColor: isCurrent ? colors[color] : getTint(color) }]}>
      <Text variant="number" color={isCurrent ? 'background' : color} maxFontSizeMultiplier={1.3}>
        {weekNumber}
      </Text>
    </View>
  );
  return (
    <View style={isCurrent && { backgroundColor: getTint(color, 0.07) }}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <ListRow
          title={week.headline}
          subtitle={subtitle}
          leading={badge}
          trailing={
            <Row>
              {isCurrent && <Chip label={t('season.guide.now')} color={color} />}
              <Chevron size={18} color={colors.textMuted} />
            </Row>
          }
        />
      </Touchable>
      {isExpanded && (
        <Column gap={spacing.small} style={styles.points}>
          {week.points.map((point) => (
            <Row key={point} align="flex-start" gap={spacing.card}>
              <View style={[styles.bullet, { backgroundColor: colors[color] }]} />
              <Column fills>
                <Text>{point}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 36, height: 36, borderRadius: radii.tile, alignItems: 'center', justifyContent: 'center' },
  points: { paddingHorizontal: spacing.screen, paddingTop: spacing.tiny, paddingBottom: spacing.screen },
  bullet: { width: 6, height: 6, marginTop: spacing.small, marginLeft: spacing.tiny, borderRadius: radii.pill },
});
