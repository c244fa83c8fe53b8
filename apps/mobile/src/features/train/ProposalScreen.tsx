import { addDays, type CalendarDate } from '@alliance/core/time/calendar';
import { proposeFairWeek, type ConductorStanding, type ProposedDay } from '@alliance/core/train/fairness';
import { applyTrainProposal } from '@alliance/core/train/trainCommands';
import { getTrainDate } from '@alliance/core/train/trainQueries';
import { router } from 'expo-router';
import { t } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDayAndMonth, formatWeekday, getLocalDate } from '../../i18n/formatTime.ts';
import { useServices } from '../../services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { describeStanding, getSeatName } from './describeTrain.ts';
import { useDateParameter } from './useDateParameter.ts';

export const ProposalScreen = observer(function ProposalScreen(): ReactElement {
  const alliance = useAlliance();
  const { showToast } = useServices();
  const startDate = useDateParameter();
  const proposal = proposeFairWeek(alliance.view, startDate, alliance.clock.observeMinute());
  const picks = proposal.flatMap(({ day, pick }) => (pick ? [{ date: day.date, memberId: pick.member.id }] : []));
  const firstDate = proposal[0]?.day.date ?? startDate;
  const dateRange = { start: formatDayAndMonth(firstDate), end: formatDayAndMonth(addDays(firstDate, 6)) };

  async function applyProposal(): Promise<void> {
    if (!(await alliance.submit(applyTrainProposal, { picks }))) return;
    showToast({ kind: 'success', title: t('train.proposal.applied') });
    goBack();
  }

  const footer =
    picks.length > 0 ? (
      <Button label={t('train.proposal.confirm', { count: picks.length })} onPress={applyProposal} />
    ) : (
      <Button label={t('train.proposal.nextWeek')} onPress={() => router.setParams({ date: addDays(firstDate, 7) })} />
    );
  return (
    <Screen
      header={<StackHeader title={t('train.proposal.title')} subtitle={t('train.week.range', dateRange)} />}
      footer={footer}
    >
      <Banner icon={Info} message={picks.length > 0 ? t('train.proposal.notApplied') : t('train.proposal.full')} />
      <RowGroup>
        {proposal.map((proposedDay) => (
          <ProposedDayRow key={proposedDay.day.date} proposedDay={proposedDay} />
        ))}
      </RowGroup>
      <Footnote>{t('train.proposal.rules')}</Footnote>
    </Screen>
  );
});

function describePick(pick: ConductorStanding, today: CalendarDate): string {
  const joinedAt = pick.member.tenures.at(-1)?.joinedAt;
  if (pick.turnCount > 0 || joinedAt === undefined) return describeStanding(pick, today);
  return t('train.proposal.noTurn', { date: formatDayAndMonth(getLocalDate(joinedAt)) });
}

const ProposedDayRow = observer(function ProposedDayRow({
  proposedDay: { day, pick, skippedMembers },
}: {
  readonly proposedDay: ProposedDay;
}): ReactElement {
  const { view, clock } = useAlliance();
  const dateColumn = (
    <Column gap={0} align="center" style={styles.date}>
      <Text variant="chip" color="textSecondary">
        {formatWeekday(day.date)}
      </Text>
      <Text variant="number">{Number(day.date.slice(8))}</Text>
    </Column>
  );
  if (day.conductorId !== null) {
    const name = getSeatName(view, day.conductorId);
    return <ListRow title={name} titleColor="textSecondary" subtitle={t('train.proposal.kept')} leading={dateColumn} />;
  }
  const reasons = pick ? [describePick(pick, getTrainDate(view, clock.observeMinute()))] : [];
  if (skippedMembers.length > 0) {
    reasons.push(t('train.proposal.skipped', { names: skippedMembers.map(({ name }) => name).join(', ') }));
  }
  return (
    <ListRow
      title={pick?.member.name ?? t('train.proposal.nobody')}
      subtitle={reasons.join('\n')}
      leading={dateColumn}
      trailing={pick && <Chip label={t('train.proposal.proposed')} color="train" />}
    />
  );
});

const styles = StyleSheet.create({ date: { minWidth: 36 } });
