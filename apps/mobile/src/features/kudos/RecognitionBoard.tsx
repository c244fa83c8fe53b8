import { getKudosBoard } from '@alliance/core/kudos/kudosQueries';
import { addWeeks, type CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import range from 'lodash/range.js';
import Award from 'lucide-react-native/icons/award';
import Heart from 'lucide-react-native/icons/heart';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors } from '../../ui/theme.ts';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { MemberRow } from '../shared/MemberRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { formatKudosWeek } from './formatKudosWeek.ts';

const BOARD_WEEK_COUNT = 8;

export const RecognitionBoard = observer(function RecognitionBoard({
  currentWeek,
}: {
  readonly currentWeek: CalendarDate;
}): ReactElement {
  const { view } = useAlliance();
  const sections = range(1, BOARD_WEEK_COUNT + 1).map((weekCount) => {
    const week = addWeeks(currentWeek, -weekCount);
    return { key: week, title: formatKudosWeek(week, currentWeek), items: getKudosBoard(view, week) };
  });
  const hasEntries = sections.some(({ items }) => items.length > 0);
  return (
    <HistoryGate from={addWeeks(currentWeek, -BOARD_WEEK_COUNT)} isPadded>
      <SectionedList
        sections={sections}
        getKey={({ member }) => member.id}
        renderItem={({ member, count, position }) => (
          <MemberRow
            member={member}
            trailing={
              <Row>
                {position === 1 && <Chip label={t('kudos.board.top')} color="kudos" icon={Award} />}
                <Text variant="number" aria-label={t('kudos.received.count', { count })}>
                  {count}
                </Text>
                <Heart size={16} color={colors.kudos} />
              </Row>
            }
          />
        )}
        header={hasEntries && <Footnote>{t('kudos.board.hint')}</Footnote>}
        empty={
          <EmptyState
            icon={Award}
            color="kudos"
            title={t('kudos.board.emptyTitle')}
            message={t('kudos.board.emptyMessage')}
          />
        }
      />
    </HistoryGate>
  );
});
