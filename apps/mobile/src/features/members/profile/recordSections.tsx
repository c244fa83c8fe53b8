import { getReliability, listRecentStarts, listStarterAttendance } from '@alliance/core/attendance/attendanceQueries';
import { listMemberSummaries } from '@alliance/core/members/memberList';
import { listHeldEvents } from '@alliance/core/stats/heldEvents';
import { isCountedFor } from '@alliance/core/stats/participation';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { getGameDay } from '@alliance/core/time/gameTime';
import { listPastTrainTurns, listTrainDuties } from '@alliance/core/train/trainQueries';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Star from 'lucide-react-native/icons/star';
import TrainFront from 'lucide-react-native/icons/train-front';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import {
  formatDate,
  formatDayAndMonth,
  formatLocalDate,
  formatLocalDay,
  getLocalDate,
} from '../../../i18n/formatTime.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card, RowGroup } from '../../../ui/Card.tsx';
import { Figures } from '../../../ui/Figures.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Footnote, Section } from '../../../ui/Section.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { formatPercent, formatSignedPercent, joinDetails, NO_VALUE } from '../../stats/formatStats.ts';
import { METRIC_STYLES } from '../../stats/metricStyles.ts';
import { openEvent } from '../../stats/openEvent.ts';
import { RecordedAmount } from '../../stats/RecordedAmount.tsx';
import { useStatsContext } from '../../stats/useStatsContext.ts';
import type { MemberProps } from '../MemberRoute.tsx';

const COLLAPSED_EVENT_COUNT = 4;
const SHOWN_START_COUNT = 6;

const ATTENDANCE_STYLES = {
  played: { icon: Check, color: 'success' },
  noShow: { icon: X, color: 'danger' },
  excused: { icon: Minus, color: 'textSecondary' },
} as const;

const TRAIN_ROLES = [
  { role: 'conductor', icon: TrainFront },
  { role: 'vip', icon: Star },
] as const;

export const ProfileFigures = observer(function ProfileFigures({ member }: MemberProps): ReactElement {
  const context = useStatsContext();
  const summary = listMemberSummaries(context).find((candidate) => candidate.member.id === member.id);
  const growth = summary?.growth ?? null;
  const reliability = getReliability(listRecentStarts(context.view, member.id, context.currentTime));
  return (
    <Column gap={spacing.small}>
      <Figures
        figures={[
          { label: t('members.figures.growth'), value: growth === null ? NO_VALUE : formatSignedPercent(growth) },
          { label: t('members.figures.activity'), value: formatPercent(summary?.participation.ratio ?? null) },
          { label: t('members.figures.reliability'), value: formatPercent(reliability.ratio) },
        ]}
      />
      <Footnote>{t('members.figuresHint')}</Footnote>
    </Column>
  );
});

export const ScoresSection = observer(function ScoresSection({
  member,
  weeks,
}: MemberProps & { readonly weeks: readonly CalendarDate[] }): ReactElement {
  const context = useStatsContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const events = weeks
    .flatMap((week) => listHeldEvents(context, week))
    .filter((event) => isCountedFor(event, member))
    .reverse();
  const shownEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  return (
    <Section title={t('members.scores.title')}>
      {events.length === 0 && (
        <Card>
          <Text color="textSecondary">{t('members.scores.empty', { count: weeks.length })}</Text>
        </Card>
      )}
      <RowGroup>
        {shownEvents.map((event) => {
          const score = event.scoresByMemberId.get(member.id);
          const match = event.matches.find(({ id }) => id === score?.eventId) ?? event.matches[0];
          return (
            <ListRow
              key={event.id}
              title={t(`stats.metrics.${event.kind}`)}
              subtitle={
                match
                  ? formatLocalDate(match.startsAt)
                  : formatDate(getGameDay(event.startsAt, context.profile.resetTime))
              }
              leading={<IconTile {...METRIC_STYLES[event.kind]} />}
              trailing={<RecordedAmount value={score?.value ?? null} />}
              onPress={() => openEvent(event, match)}
            />
          );
        })}
        {shownEvents.length < events.length && (
          <Button
            label={t('members.scores.showAll', { count: events.length })}
            variant="link"
            isSmall
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Section>
  );
});

export const AttendanceSection = observer(function AttendanceSection({ member }: MemberProps): ReactElement | null {
  const starts = listStarterAttendance(useStatsContext().view, member.id).slice(-SHOWN_START_COUNT);
  if (starts.length === 0) return null;
  return (
    <Section
      title={t('members.attendance.title')}
      trailing={t('members.attendance.played', { ...getReliability(starts) })}
    >
      <Card style={{ paddingHorizontal: spacing.small }}>
        <Row gap={0} align="flex-start">
          {starts.map(({ match, status }) => (
            <Column
              key={match.id}
              accessible
              aria-label={joinDetails([formatLocalDate(match.startsAt), t(`results.attendance.statuses.${status}`)])}
              gap={6}
              align="center"
              style={{ width: `${100 / SHOWN_START_COUNT}%` }}
            >
              <IconTile {...ATTENDANCE_STYLES[status]} />
              <Text variant="chip" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
                {formatDayAndMonth(getLocalDate(match.startsAt))}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </Section>
  );
});

export const TrainSection = observer(function TrainSection({ member }: MemberProps): ReactElement {
  const { view, currentTime } = useStatsContext();
  const pastTurns = listPastTrainTurns(view, currentTime).filter(({ memberId }) => memberId === member.id);
  const duties = listTrainDuties(view, member.id, currentTime);
  return (
    <Section title={t('members.train.title')}>
      <RowGroup>
        {TRAIN_ROLES.map(({ role, icon }) => {
          const turns = pastTurns.filter((turn) => turn.role === role);
          const nextDuty = duties.find((duty) => duty.role === role);
          const subtitle = joinDetails([
            turns[0] && t('members.train.last', { date: formatLocalDay(turns[0].departsAt, currentTime) }),
            nextDuty && t('members.train.next', { date: formatLocalDay(nextDuty.departsAt, currentTime) }),
          ]);
          return (
            <ListRow
              key={role}
              title={t(`members.train.${role}`)}
              subtitle={subtitle || t('members.train.never')}
              leading={<IconTile icon={icon} color="train" />}
              trailing={<Text variant="number">{turns.length}</Text>}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
});
