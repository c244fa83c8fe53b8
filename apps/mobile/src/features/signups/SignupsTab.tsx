import { searchMembers } from '@alliance/core/members/names';
import { openSignups } from '@alliance/core/storms/matchCommands';
import { getMatchState } from '@alliance/core/storms/matchState';
import { getOtherTeamMemberIds } from '@alliance/core/storms/rosterQueries';
import { getSignupGroups, type SignupGroups } from '@alliance/core/storms/signupQueries';
import { router } from 'expo-router';
import { t } from 'i18next';
import Repeat from 'lucide-react-native/icons/repeat';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Card, RowGroup } from '../../ui/Card.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Footer } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { Text } from '../../ui/Text.tsx';
import { SearchField } from '../../ui/TextField.tsx';
import { AutoAssignButton } from '../roster/AutoAssignButton.tsx';
import { ParticipantsScanLink } from '../scans/MatchScanLinks.tsx';
import { NoSearchResults } from '../shared/NoSearchResults.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { OwnAnswerCard } from './OwnAnswerCard.tsx';
import { SignupRow } from './SignupRow.tsx';
import { UnansweredTools } from './UnansweredTools.tsx';

const GROUP_NAMES = ['available', 'unanswered', 'unavailable'] as const;

export const SignupsTab = observer(function SignupsTab({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const { view, isOfficer } = alliance;
  const [groupName, setGroupName] = useState<keyof SignupGroups>('available');
  const [query, setQuery] = useState('');
  const state = getMatchState(match, alliance.clock.observeMinute());
  const groups = getSignupGroups(view, match.id);
  const otherTeamMemberIds = getOtherTeamMemberIds(view, match);
  const isSearching = query !== '';
  const showsTools =
    isOfficer && !match.isClosed && !isSearching && groupName === 'unanswered' && groups.unanswered.length > 0;

  const header = (
    <>
      <OwnAnswerCard match={match} />
      {(state === 'draft' || state === 'signup') && <StandingAvailabilityLink memberId={alliance.actor.memberId} />}
      {isOfficer && !match.isClosed && (
        <RowGroup>
          <ParticipantsScanLink match={match} />
        </RowGroup>
      )}
      {isOfficer && <SearchField label={t('common.searchMembers')} value={query} onChange={setQuery} />}
      {!isSearching && (
        <SegmentedControl
          label={t('signups.filter')}
          options={GROUP_NAMES.map((name) => ({
            value: name,
            label: t(`signups.groups.${name}`, { count: groups[name].length }),
          }))}
          value={groupName}
          onChange={setGroupName}
        />
      )}
      {showsTools && <UnansweredTools match={match} unanswered={groups.unanswered} />}
    </>
  );
  const emptyGroup = (
    <Card>
      <Text color="textSecondary" align="center">
        {t(`signups.empty.${groupName}`)}
      </Text>
    </Card>
  );

  return (
    <>
      <SectionedList
        sections={[
          { key: 'members', items: isSearching ? searchMembers(alliance.activeMembers, query) : groups[groupName] },
        ]}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <SignupRow match={match} member={member} isInOtherTeam={otherTeamMemberIds.has(member.id)} />
        )}
        header={header}
        empty={isSearching ? <NoSearchResults query={query} /> : emptyGroup}
      />
      {isOfficer && state === 'draft' && (
        <Footer>
          <Button label={t('signups.open')} onPress={() => alliance.submit(openSignups, { matchId: match.id })} />
        </Footer>
      )}
      {isOfficer && state === 'signup' && groups.available.length > 0 && (
        <Footer>
          <AutoAssignButton match={match} />
        </Footer>
      )}
    </>
  );
});

function StandingAvailabilityLink({ memberId }: { readonly memberId: string }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title={t('signups.standing.link')}
        subtitle={t('signups.standing.linkHint')}
        leading={<IconTile icon={Repeat} color="shield" />}
        onPress={() => router.push(`/members/${memberId}/availability`)}
      />
    </RowGroup>
  );
}
