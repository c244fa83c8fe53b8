import { getLineup } from '@alliance/core/plans/lineup';
import { reviewSavedPlan, type SuccessorChoices } from '@alliance/core/plans/reuse';
import { applySavedPlan } from '@alliance/core/plans/savedPlanCommands';
import { suitsFaction } from '@alliance/core/plans/strategies';
import { savedPlans } from '@alliance/core/plans/tables';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { RowGroup } from '../../ui/Card.tsx';
import { Figures } from '../../ui/Figures.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { NotFoundScreen } from '../shell/NotFoundScreen.tsx';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { joinNames } from './postNames.ts';
import { ProposalScreen } from './ProposalScreen.tsx';
import { VacancyList } from './VacancyList.tsx';

export const ReusePlanScreen = observer(function ReusePlanScreen({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const [choices, setChoices] = useState<SuccessorChoices>();
  const [usesBriefing, setUsesBriefing] = useState(match.briefing === '');
  const plan = alliance.view.get(savedPlans, { id: planId });
  if (!plan) return <NotFoundScreen title={t('plans.saved.deletedTitle')} message={t('plans.saved.deletedMessage')} />;

  const review = reviewSavedPlan(alliance.view, match, plan, choices);
  const { assignments, keptCount, vacancies, unassignedNewcomers } = review;
  const lineup = { ...getLineup(alliance.view, match, assignments), labels: plan.labels };
  if (plan.stormType !== match.type || !suitsFaction(plan.faction, lineup.faction)) {
    return <NotFoundScreen title={t('plans.saved.unsuitableTitle')} message={t('plans.saved.unsuitableMessage')} />;
  }

  const openCount = vacancies.filter(({ successor }) => !successor).length;
  const hasOtherBriefing = plan.briefing !== '' && plan.briefing !== match.briefing;
  const replacesBriefing = hasOtherBriefing && usesBriefing;
  return (
    <ProposalScreen
      title={plan.name}
      match={match}
      lineup={lineup}
      onConfirm={() => alliance.submit(applySavedPlan, { matchId: match.id, planId, assignments, replacesBriefing })}
    >
      <Figures
        figures={[
          { value: keptCount, label: t('plans.reuse.kept') },
          { value: vacancies.length - openCount, label: t('plans.reuse.replaced') },
          { value: openCount, label: t('plans.reuse.open'), color: openCount > 0 ? 'danger' : undefined },
        ]}
      />
      {vacancies.length > 0 ? (
        <VacancyList review={review} labels={plan.labels} onChange={setChoices} />
      ) : (
        <Banner icon={Check} color="success" message={t('plans.reuse.allAvailable')} />
      )}
      {unassignedNewcomers.length > 0 && (
        <Banner
          icon={MapPinOff}
          color="accent"
          message={t('plans.reuse.unassigned', { names: joinNames(unassignedNewcomers) })}
        />
      )}
      {hasOtherBriefing && (
        <RowGroup>
          <SwitchRow
            title={t(match.briefing === '' ? 'plans.reuse.briefing' : 'plans.reuse.briefingReplaces')}
            subtitle={plan.briefing}
            value={usesBriefing}
            onChange={setUsesBriefing}
          />
        </RowGroup>
      )}
    </ProposalScreen>
  );
});
