import { SEASONS } from '@alliance/core/game/seasons';
import { getSeasonWeekStart } from '@alliance/core/season/seasonCalendar';
import { setSeasonStart } from '@alliance/core/season/seasonCommands';
import { seasonStarts } from '@alliance/core/season/tables';
import { getWeekStart, type CalendarDate } from '@alliance/core/time/calendar';
import { getGameWeek } from '@alliance/core/time/gameTime';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { formatDate } from '../../i18n/formatTime.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { DateRow } from '../shared/DateRow.tsx';
import { useAlliance } from '../shell/contexts.ts';

export const SeasonStartScreen = observer(function SeasonStartScreen(): ReactElement {
  const alliance = useAlliance();
  const parameters = useLocalSearchParams();
  const season = SEASONS.find((value) => String(value) === parameters.season) ?? SEASONS[0];
  const storedDate = alliance.view.get(seasonStarts, { season })?.startDate;
  const [date, setDate] = useState(
    storedDate ?? getGameWeek(alliance.clock.observeMinute(), alliance.profile.resetTime),
  );
  const weekStart = getWeekStart(date);

  async function saveStartDate(startDate: CalendarDate | null): Promise<void> {
    if (await alliance.submit(setSeasonStart, { season, startDate })) goBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('season.start.title')} subtitle={t('season.name', { season })} />}
      footer={<Button label={t('common.save')} onPress={() => saveStartDate(date)} />}
    >
      <DateRow label={t('season.start.field')} date={date} onChange={setDate} />
      <Footnote>{t('season.start.explanation')}</Footnote>
      <Banner
        icon={CalendarDays}
        message={t('season.start.period', {
          start: formatDate(weekStart),
          lastWeek: formatDate(getSeasonWeekStart(weekStart, 8)),
        })}
      />
      {storedDate && <Button label={t('season.start.clear')} variant="link" onPress={() => saveStartDate(null)} />}
    </Screen>
  );
});
