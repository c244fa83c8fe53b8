import type { Season } from '@alliance/core/game/seasons';
import { seasonStarts } from '@alliance/core/season/tables';
import { t } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Text } from '../../ui/Text.tsx';
import type { ColorName } from '../../ui/theme.ts';
import { HeroLink } from '../hub/HeroLink.tsx';
import { useAlliance } from '../shell/contexts.ts';

/** Leads an officer to the start date, and tells a member when it is missing. */
export const StartDateLink = observer(function StartDateLink({
  season,
  color,
}: {
  readonly season: Season;
  readonly color: ColorName;
}): ReactElement | null {
  const { view, isOfficer } = useAlliance();
  const hasStartDate = view.get(seasonStarts, { season }) !== undefined;
  if (isOfficer) {
    const title = hasStartDate ? t('season.start.change') : t('season.start.set');
    return <HeroLink icon={CalendarDays} color={color} title={title} href={`/season/start?season=${season}`} />;
  }
  if (hasStartDate) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {t('season.start.memberHint')}
    </Text>
  );
});
