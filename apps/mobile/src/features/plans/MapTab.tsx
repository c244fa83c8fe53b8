import { getVisibleLineup, hasAssignments, type Lineup } from '@alliance/core/plans/lineup';
import { router } from 'expo-router';
import { t } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { BattleMap } from './BattleMap.tsx';
import { FactionControl } from './FactionControl.tsx';
import { OwnAssignmentCard } from './OwnAssignmentCard.tsx';
import { PlanSection } from './PlanSection.tsx';
import { PostCard } from './PostCard.tsx';
import { PostList } from './PostList.tsx';
import { joinStarterNames } from './postNames.ts';
import { JudicatorSection, SubstituteSection } from './roleSections.tsx';
import { SaveStatus } from './SaveStatus.tsx';
import { useMapSelection } from './useMapSelection.ts';

export const MapTab = observer(function MapTab({ match }: MatchProps): ReactElement {
  const { view, actor, isOfficer } = useAlliance();
  const lineup = getVisibleLineup(view, match, actor);
  const [selection, setSelection] = useMapSelection(lineup, actor.memberId);
  const isEditable = isOfficer && !match.isClosed;
  const hasStarters = lineup.starters.length > 0;
  const isStaffed = hasAssignments(lineup);
  const sectionProps = { matchId: match.id, lineup, isEditable };
  const ownAssignment = isStaffed && <OwnAssignmentCard lineup={lineup} memberId={actor.memberId} />;

  // An editor needs the map and the selected post in view together, so their own assignment comes after both.
  return (
    <>
      <ScrollArea>
        {!match.isClosed && <MapNotice lineup={lineup} isEditable={isEditable} />}
        {!isEditable && ownAssignment}
        <BattleMap
          lineup={lineup}
          ownMemberId={actor.memberId}
          selection={selection}
          onSelect={setSelection}
          status={isEditable && <SaveStatus matchId={match.id} />}
        />
        <PostCard
          key={selection.postId}
          match={match}
          lineup={lineup}
          selection={selection}
          onSelect={setSelection}
          isEditable={isEditable}
        />
        {isEditable && ownAssignment}
        <FactionControl {...sectionProps} />
        {hasStarters && lineup.faction === 'rulebringers' && <JudicatorSection {...sectionProps} />}
        {hasStarters && <PlanSection match={match} lineup={lineup} isEditable={isEditable} />}
        {isStaffed && <PostList lineup={lineup} stageIndex={selection.stageIndex} />}
        {lineup.substitutes.length > 0 && <SubstituteSection {...sectionProps} />}
      </ScrollArea>
      {isEditable && hasStarters && !isStaffed && (
        <Footer>
          <Button
            label={t('plans.strategy.choose')}
            icon={Route}
            onPress={() => router.push(`/matches/${match.id}/strategy`)}
          />
        </Footer>
      )}
    </>
  );
});

function MapNotice({
  lineup,
  isEditable,
}: {
  readonly lineup: Lineup;
  readonly isEditable: boolean;
}): ReactElement | null {
  const { starters, withdrawnStarters } = lineup;
  if (!isEditable) {
    if (hasAssignments(lineup)) return null;
    return (
      <Banner icon={Info} message={t(starters.length > 0 ? 'plans.map.notPlanned' : 'plans.map.noRosterMember')} />
    );
  }
  const rosterLink = (
    <Button
      label={t('plans.map.openRoster')}
      variant="link"
      isSmall
      onPress={() => router.setParams({ tab: 'roster' })}
    />
  );
  if (withdrawnStarters.length > 0) {
    const message = t('plans.map.withdrawn', {
      count: withdrawnStarters.length,
      names: joinStarterNames(withdrawnStarters),
    });
    return <Banner icon={TriangleAlert} color="danger" message={message} action={rosterLink} />;
  }
  return starters.length === 0 ? (
    <Banner icon={Info} message={t('plans.map.noRosterOfficer')} action={rosterLink} />
  ) : null;
}
