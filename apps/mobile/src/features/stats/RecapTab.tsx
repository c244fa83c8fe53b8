import { getMemberRecap } from '@alliance/core/stats/recap';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { router } from 'expo-router';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Column } from '../../ui/layout.tsx';
import { ScrollArea } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { AllianceRecapCards } from './AllianceRecapCards.tsx';
import { MemberContributionsCard, MemberEventsCard } from './MemberRecapCards.tsx';
import { RecapScopeChips } from './RecapScopeChips.tsx';
import { useRecapParams } from './useRecapParams.ts';
import { useStatsContext } from './useStatsContext.ts';
import { WeeksGate } from './WeeksGate.tsx';
import { WeekStepper } from './WeekStepper.tsx';

export const RecapTab = observer(function RecapTab(): ReactElement {
  const { week, latestWeek, scope } = useRecapParams();
  return (
    <ScrollArea>
      <Column gap={spacing.tiny}>
        <WeekStepper week={week} latestWeek={latestWeek} onChange={(newWeek) => router.setParams({ week: newWeek })} />
        <RecapScopeChips scope={scope} onChange={(newScope) => router.setParams({ scope: newScope })} />
      </Column>
      <WeeksGate weeks={[week]}>
        {scope === 'mine' ? <OwnRecap week={week} /> : <AllianceRecapCards week={week} />}
      </WeeksGate>
    </ScrollArea>
  );
});

const OwnRecap = observer(function OwnRecap({ week }: { readonly week: CalendarDate }): ReactElement {
  const { ownMember, profile } = useAlliance();
  const recap = getMemberRecap(useStatsContext(), ownMember, week);
  return (
    <>
      <MemberEventsCard recap={recap} resetTime={profile.resetTime} />
      <Section title={t('stats.recap.contributions')}>
        <MemberContributionsCard recap={recap} />
      </Section>
    </>
  );
});
