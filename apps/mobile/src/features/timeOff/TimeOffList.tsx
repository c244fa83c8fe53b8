import type { TimeOff } from '@alliance/core/attendance/tables';
import { groupTimeOff } from '@alliance/core/attendance/timeOff';
import { getGameDay } from '@alliance/core/time/gameTime';
import { t } from 'i18next';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { TimeOffRow } from './TimeOffRow.tsx';

const GROUP_NAMES = ['current', 'upcoming', 'past'] as const;

interface TimeOffListProps {
  readonly periods: readonly TimeOff[];
  /** Whose periods these are: the player's, those of the member called `name`, or everyone's. */
  readonly scope: 'own' | 'other' | 'all';
  readonly name?: string;
  readonly onAdd: () => void;
}

export const TimeOffList = observer(function TimeOffList({
  periods,
  scope,
  name = '',
  onAdd,
}: TimeOffListProps): ReactElement {
  const { clock, profile } = useAlliance();
  const groups = groupTimeOff(periods, getGameDay(clock.observeMinute(), profile.resetTime));
  return (
    <>
      {periods.length === 0 ? (
        <ScrollArea>
          <EmptyState
            icon={CalendarOff}
            color="shield"
            title={t('timeOff.empty.title')}
            message={t(`timeOff.empty.${scope}`, { name })}
          />
        </ScrollArea>
      ) : (
        <SectionedList
          sections={GROUP_NAMES.map((key) => ({ key, title: t(`timeOff.sections.${key}`), items: groups[key] }))}
          getKey={({ memberId, id }) => memberId + id}
          renderItem={(period) => <TimeOffRow period={period} showsMember={scope === 'all'} />}
          footer={<Footnote>{t(`timeOff.privacy.${scope}`, { name })}</Footnote>}
        />
      )}
      <Footer>
        <Button label={t('timeOff.add')} icon={Plus} onPress={onAdd} />
      </Footer>
    </>
  );
});
