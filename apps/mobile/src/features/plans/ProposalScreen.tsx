import type { Lineup } from '@alliance/core/plans/lineup';
import type { StormMatch } from '@alliance/core/storms/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { goBack, StackHeader } from '../../ui/headers.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { BattleMap } from './BattleMap.tsx';
import { PostCard } from './PostCard.tsx';
import { PostList } from './PostList.tsx';
import { useMapSelection } from './useMapSelection.ts';

interface ProposalScreenProps {
  readonly title: string;
  /** An `IconButton` for the header. */
  readonly action?: ReactNode;
  readonly match: StormMatch;
  /** The lineup that confirming would store. */
  readonly lineup: Lineup;
  /** Resolves with whether the command was taken. */
  readonly onConfirm: () => Promise<boolean>;
  /** The controls above the map. */
  readonly children: ReactNode;
}

/** Shows a proposed lineup for review, and returns to the map once it is confirmed. */
export const ProposalScreen = observer(function ProposalScreen(props: ProposalScreenProps): ReactElement {
  const { title, action, match, lineup, onConfirm, children } = props;
  const { memberId } = useAlliance().actor;
  const { playHaptic } = useServices();
  const [selection, setSelection] = useMapSelection(lineup, memberId);
  const header = <StackHeader title={title} subtitle={t('plans.strategy.subtitle')} action={action} />;

  async function confirmProposal(): Promise<void> {
    if (!(await onConfirm())) return;
    playHaptic('success');
    router.dismissTo(`/matches/${match.id}?tab=map`);
  }

  if (match.isClosed) {
    return (
      <Screen header={header}>
        <EmptyState icon={Lock} title={t('plans.strategy.closedTitle')} message={t('plans.strategy.closedMessage')} />
      </Screen>
    );
  }
  if (lineup.starters.length === 0) {
    return (
      <Screen header={header}>
        <HistoryGate from={match.week}>
          <EmptyState
            icon={Users}
            title={t('plans.strategy.noStartersTitle')}
            message={t('plans.strategy.noStartersMessage')}
          >
            <Button
              label={t('plans.map.openRoster')}
              onPress={() => router.dismissTo(`/matches/${match.id}?tab=roster`)}
            />
          </EmptyState>
        </HistoryGate>
      </Screen>
    );
  }
  const footer = (
    <Row>
      <Button label={t('common.discard')} variant="secondary" onPress={goBack} />
      <Button label={t('plans.strategy.confirm')} fills onPress={confirmProposal} />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      {children}
      <BattleMap lineup={lineup} ownMemberId={memberId} selection={selection} onSelect={setSelection} />
      <PostCard match={match} lineup={lineup} selection={selection} onSelect={setSelection} isEditable={false} />
      <PostList lineup={lineup} stageIndex={selection.stageIndex} />
    </Screen>
  );
});
