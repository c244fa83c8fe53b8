import { formatAmount, formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { getDonationWeek, type DonationRow, type DonationWeek } from '@alliance/core/stats/donationWeek';
import { parseWeek } from '@alliance/core/stats/weeks';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { getGameWeek } from '@alliance/core/time/gameTime';
import { router } from 'expo-router';
import { t } from 'i18next';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Pencil from 'lucide-react-native/icons/pencil';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Figures } from '../../ui/Figures.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { spacing } from '../../ui/theme.ts';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { formatMetricValue } from './formatStats.ts';
import { RecordedAmount } from './RecordedAmount.tsx';
import { StandingRow } from './StandingRow.tsx';
import { WeekStepper } from './WeekStepper.tsx';

export const DonationsTab = observer(function DonationsTab(): ReactElement {
  const { clock, profile } = useAlliance();
  const [chosenWeek, setChosenWeek] = useState<CalendarDate>();
  const latestWeek = getGameWeek(clock.observeMinute(), profile.resetTime);
  const week = parseWeek(chosenWeek, latestWeek);
  return (
    <>
      <View style={styles.stepper}>
        <WeekStepper week={week} latestWeek={latestWeek} onChange={setChosenWeek} />
      </View>
      <HistoryGate from={week} isPadded>
        <DonationList week={week} />
      </HistoryGate>
    </>
  );
});

const DonationList = observer(function DonationList({ week }: { readonly week: CalendarDate }): ReactElement {
  const { view, actor, isOfficer } = useAlliance();
  const donationWeek = getDonationWeek(view, week);
  const { recordedRows, unrecordedRows } = donationWeek;
  const ownRow = [...recordedRows, ...unrecordedRows].find(({ member }) => member.id === actor.memberId);

  function renderRow({ member, position, value, shortfall }: DonationRow): ReactElement {
    return (
      <StandingRow
        member={member}
        position={position}
        subtitle={shortfall > 0 ? t('stats.donations.short', { amount: formatAmount(shortfall) }) : undefined}
        subtitleColor={shortfall > 0 ? 'danger' : undefined}
      >
        <RecordedAmount value={value} />
      </StandingRow>
    );
  }

  return (
    <>
      {recordedRows.length === 0 ? (
        <ScrollArea>
          <EmptyState
            icon={HandCoins}
            color="train"
            title={t('stats.donations.emptyTitle')}
            message={t(isOfficer ? 'stats.donations.emptyOfficer' : 'stats.memberHint')}
          />
        </ScrollArea>
      ) : (
        <SectionedList
          header={
            <>
              <DonationFigures donationWeek={donationWeek} />
              {ownRow && <RowGroup>{renderRow(ownRow)}</RowGroup>}
            </>
          }
          sections={[
            {
              key: 'recorded',
              title: t('stats.donations.recorded'),
              trailing: recordedRows.length,
              items: recordedRows,
            },
            { key: 'unrecorded', title: t('common.noRecord'), trailing: unrecordedRows.length, items: unrecordedRows },
          ]}
          getKey={({ member }) => member.id}
          renderItem={renderRow}
        />
      )}
      {isOfficer && (
        <Footer>
          <Button
            label={t('stats.donations.enter')}
            icon={Pencil}
            onPress={() => router.push(`/records/donations?date=${week}`)}
          />
        </Footer>
      )}
    </>
  );
});

function DonationFigures({ donationWeek }: { readonly donationWeek: DonationWeek }): ReactElement {
  const { total, mean, minimum, shortCount } = donationWeek;
  const figures = [
    { label: t('stats.donations.total'), value: formatCompactAmount(total) },
    { label: t('stats.donations.average'), value: formatMetricValue('donations', mean) },
  ];
  if (minimum === null) return <Figures figures={figures} />;
  const label = t('stats.donations.belowMinimum', { minimum: formatAmount(minimum) });
  return <Figures figures={[...figures, { label, value: shortCount, color: shortCount > 0 ? 'danger' : 'success' }]} />;
}

const styles = StyleSheet.create({ stepper: { paddingHorizontal: spacing.screen, paddingBottom: spacing.card } });
