import { attendanceMarks } from '@alliance/core/attendance/tables';
import { scores } from '@alliance/core/scores/tables';
import { countAttendance, listMatchParticipants, proposeAttendance } from '@alliance/core/storms/matchReview';
import { router } from 'expo-router';
import { t } from 'i18next';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import UserCheck from 'lucide-react-native/icons/user-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ResultsScanLink } from '../scans/MatchScanLinks.tsx';
import { useScoreDraft } from '../scores/useScoreDraft.ts';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { formatAttendanceCounts } from './participantText.ts';

/** The links to score entry and attendance, each with its progress. */
export const ReviewSteps = observer(function ReviewSteps({ match }: MatchProps): ReactElement {
  const { view } = useAlliance();
  const { unsavedCount } = useScoreDraft(match.id);
  const participants = listMatchParticipants(view, match);
  const recordedCount = participants.filter(({ hasScore }) => hasScore).length;
  const unmarkedCount = proposeAttendance(view, match).length;
  const attendanceParts = [
    formatAttendanceCounts(countAttendance(participants)),
    unmarkedCount > 0 && t('results.attendance.unmarked', { count: unmarkedCount }),
  ];
  const hasPendingScores = view.hasPendingChange(scores, ({ eventId }) => eventId === match.id);
  const hasPendingMarks = view.hasPendingChange(attendanceMarks, ({ matchId }) => matchId === match.id);
  const unsavedChip = unsavedCount > 0 && (
    <Chip label={t('results.scores.unsaved', { count: unsavedCount })} color="accent" />
  );
  return (
    <RowGroup>
      <ResultsScanLink match={match} />
      <ListRow
        title={t('results.scores.title')}
        subtitle={
          recordedCount > 0
            ? t('scores.recordedOf', { recordedCount, rowCount: participants.length })
            : t('results.scores.none')
        }
        leading={<IconTile icon={ListOrdered} color={match.type} />}
        trailing={unsavedChip || (hasPendingScores && <PendingChip isPending />)}
        onPress={() => router.push(`/matches/${match.id}/scores`)}
      />
      <ListRow
        title={t('results.attendance.title')}
        subtitle={attendanceParts.filter(Boolean).join(' · ') || t('common.noRecord')}
        leading={<IconTile icon={UserCheck} color={match.type} />}
        trailing={hasPendingMarks && <PendingChip isPending />}
        onPress={() => router.push(`/matches/${match.id}/attendance`)}
      />
    </RowGroup>
  );
});
