import { confirmRoster } from '@alliance/core/storms/rosterCommands';
import { findGroupOf } from '@alliance/core/storms/rosterGroups';
import { getOtherTeamMemberIds } from '@alliance/core/storms/rosterQueries';
import { t } from 'i18next';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Row } from '../../ui/layout.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { SectionedList } from '../../ui/SectionedList.tsx';
import { MemberPicker } from '../shared/MemberPicker.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { AbsenceBanners } from '../timeOff/AbsenceBanners.tsx';
import { AutoAssignButton } from './AutoAssignButton.tsx';
import { CandidateRow } from './CandidateRow.tsx';
import { OwnSlotCard } from './OwnSlotCard.tsx';
import type { RosterEditor } from './RosterEditor.ts';
import { RosterFigures } from './RosterFigures.tsx';
import { RosterList } from './RosterList.tsx';
import { StoredRosterEditor } from './StoredRosterEditor.ts';
import { useRosterMoves } from './useRosterMoves.tsx';
import { WithdrawalBanners } from './WithdrawalBanners.tsx';

interface RosterProps extends MatchProps {
  readonly editor: RosterEditor;
}

export const RosterTab = observer(function RosterTab({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const editor = useMemo(() => new StoredRosterEditor(alliance, match), [alliance, match]);
  if (alliance.isOfficer && !match.isClosed) return <EditableRoster match={match} editor={editor} />;
  if (match.preparation === 'rostered') return <ConfirmedRoster match={match} editor={editor} />;
  return (
    <ScrollArea>
      <EmptyState
        icon={ListChecks}
        color={match.type}
        title={t('roster.unconfirmed.title')}
        message={t('roster.unconfirmed.message')}
      />
    </ScrollArea>
  );
});

const ConfirmedRoster = observer(function ConfirmedRoster({ match, editor }: RosterProps): ReactElement {
  const { starters, substitutes } = editor.groups;
  const candidates = [...starters, ...substitutes];
  return (
    <SectionedList
      sections={[
        { key: 'starters', title: t('roster.groups.starters'), items: starters },
        { key: 'substitutes', title: t('roster.groups.substitutes'), items: substitutes },
      ]}
      getKey={({ member }) => member.id}
      renderItem={(candidate) => (
        <CandidateRow
          match={match}
          member={candidate.member}
          basis={editor.basis}
          position={candidates.indexOf(candidate) + 1}
        />
      )}
      header={
        <>
          <OwnSlotCard match={match} />
          <RosterFigures editor={editor} />
        </>
      }
    />
  );
});

const EditableRoster = observer(function EditableRoster({ match, editor }: RosterProps): ReactElement {
  const alliance = useAlliance();
  const { showToast } = useServices();
  const moves = useRosterMoves(editor);
  const [isAdding, setIsAdding] = useState(false);
  const isConfirmed = match.preparation === 'rostered';
  const hasStarters = editor.groups.starters.length > 0;
  const otherTeamMemberIds = getOtherTeamMemberIds(alliance.view, match);

  async function submitConfirmation(): Promise<void> {
    if (await alliance.submit(confirmRoster, { matchId: match.id }))
      showToast({ kind: 'success', title: t('roster.confirmed') });
  }

  const header = (
    <>
      <OwnSlotCard match={match} />
      <WithdrawalBanners match={match} />
      <AbsenceBanners match={match} />
      <RosterFigures editor={editor} />
    </>
  );
  const footer = (
    <>
      <Button label={t('roster.addMember')} icon={UserPlus} variant="secondary" onPress={() => setIsAdding(true)} />
      {isConfirmed && <AutoAssignButton match={match} variant="secondary" />}
    </>
  );
  return (
    <>
      <RosterList match={match} editor={editor} moves={moves} header={header} footer={footer} />
      {!isConfirmed && (
        <Footer>
          <Row>
            <AutoAssignButton match={match} variant={hasStarters ? 'secondary' : 'primary'} fills={!hasStarters} />
            {hasStarters && <Button label={t('roster.confirm')} fills onPress={submitConfirmation} />}
          </Row>
        </Footer>
      )}
      {isAdding && (
        <MemberPicker
          title={t('roster.addMemberTitle')}
          members={alliance.activeMembers.filter(
            ({ id }) => !findGroupOf(editor.groups, id) && !otherTeamMemberIds.has(id),
          )}
          onSelect={moves.showMoveMenu}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
});
