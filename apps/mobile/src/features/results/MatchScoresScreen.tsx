import type { ScoreCategory } from '@alliance/core/scores/tables';
import { listMatchParticipants } from '@alliance/core/storms/matchReview';
import { setMatchScores } from '@alliance/core/storms/resultCommands';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { Footer, ScrollArea } from '../../ui/Screen.tsx';
import { Footnote } from '../../ui/Section.tsx';
import { DraftBanner } from '../scores/DraftBanner.tsx';
import { ScoreEntrySection } from '../scores/ScoreEntrySection.tsx';
import { useScoreDraft } from '../scores/useScoreDraft.ts';
import { ImportScoresButton } from '../imports/ImportScoresButton.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { BoardPicker } from './BoardPicker.tsx';
import { getRoleLabel } from './participantText.ts';
import { returnToResults, ReviewFrame } from './ReviewFrame.tsx';

export const MatchScoresScreen = observer(function MatchScoresScreen({ match }: MatchProps): ReactElement {
  const alliance = useAlliance();
  const { playHaptic } = useServices();
  const [category, setCategory] = useState<ScoreCategory>('total');
  const draft = useScoreDraft(match.id);
  const [isRestored, setIsRestored] = useState(draft.unsavedCount > 0);
  const participants = listMatchParticipants(alliance.view, match);
  const rolesByMemberId = new Map(participants.map(({ member, role }) => [member.id, role]));
  const memberIds = participants.length > 0 ? [...rolesByMemberId.keys()] : alliance.activeMembers.map(({ id }) => id);
  const isCanyon = match.type === 'canyon';

  function discardDraft(): void {
    draft.clear();
    setIsRestored(false);
  }

  async function saveScores(): Promise<void> {
    if (!draft.validateCells()) return;
    if (!(await alliance.submit(setMatchScores, { matchId: match.id, entries: draft.entries }))) return;
    discardDraft();
    playHaptic('success');
    returnToResults(match.id);
  }

  const { unsavedCount } = draft;
  return (
    <ReviewFrame
      match={match}
      title={t('results.scores.title')}
      toolbar={<BoardPicker match={match} value={category} onChange={setCategory} />}
    >
      {/* The key scrolls each board back to its first player. */}
      <ScrollArea key={category}>
        {isRestored && <DraftBanner onDiscard={discardDraft} />}
        <ScoreEntrySection
          title={
            isCanyon
              ? t('results.scores.board', { category: t(`scores.categories.${category}`) })
              : t('results.scores.points')
          }
          category={category}
          draft={draft}
          memberIds={memberIds}
          getSubtitle={({ id }) => getRoleLabel(match, rolesByMemberId.get(id))}
          example={isCanyon ? '14.6M' : '1.9M'}
        />
        {isCanyon && category === 'total' && <Footnote>{t('results.scores.totalHint')}</Footnote>}
        <ImportScoresButton eventId={match.id} category={category} />
      </ScrollArea>
      <Footer>
        <ErrorBanner message={draft.errorMessage} />
        <Button
          label={unsavedCount > 0 ? t('results.scores.save', { count: unsavedCount }) : t('results.scores.saveNone')}
          isDisabled={unsavedCount === 0}
          onPress={saveScores}
        />
      </Footer>
    </ReviewFrame>
  );
});
