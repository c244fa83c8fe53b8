import { listRosteredAbsences } from '@alliance/core/attendance/timeOff';
import { setAvailability } from '@alliance/core/storms/signupCommands';
import { t } from 'i18next';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { formatPeriod } from './formatPeriod.ts';

/** Warns of each rostered member who has time off on the day of `match`. The action records them as unavailable. */
export const AbsenceBanners = observer(function AbsenceBanners({ match }: MatchProps): ReactElement[] {
  const alliance = useAlliance();
  return listRosteredAbsences(alliance.view, match, alliance.clock.observeMinute()).map(({ member, period }) => (
    <Banner
      key={member.id}
      icon={CalendarOff}
      color="accent"
      message={t('timeOff.absence.message', { name: member.name, period: formatPeriod(period) })}
      action={
        <Button
          label={t('timeOff.absence.action')}
          accessibilityLabel={t('timeOff.absence.actionLabel', { name: member.name })}
          variant="secondary"
          isSmall
          onPress={() => alliance.submit(setAvailability, { matchId: match.id, memberId: member.id, available: false })}
        />
      }
    />
  ));
});
