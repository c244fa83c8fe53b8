import { getCandidateNote } from '@alliance/core/attendance/candidateNote';
import type { Member } from '@alliance/core/members/tables';
import type { StormMatch } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import { formatDayAndMonth } from '../../i18n/formatTime.ts';
import { useAlliance } from '../shell/contexts.ts';

interface NoteLine {
  readonly text: string;
  readonly isWarning: boolean;
}

/** Returns the line under a name in the roster editor. Call it in an observer. */
export function useCandidateNote(match: StormMatch, member: Member): NoteLine | undefined {
  const { view, historyStart } = useAlliance();
  // Until history has loaded, every member would read as having no starts.
  if (historyStart === null) return undefined;
  const note = getCandidateNote(view, match, member);
  switch (note.type) {
    case 'timeOff':
      return { text: t('results.notes.timeOff', { date: formatDayAndMonth(note.period.endDate) }), isWarning: true };
    case 'missed':
    case 'leftOut':
      return { text: t(`results.notes.${note.type}`, { count: note.streakLength }), isWarning: note.type === 'missed' };
    case 'played':
      return {
        text: t('results.notes.played', { playedCount: note.playedCount, expectedCount: note.expectedCount }),
        isWarning: false,
      };
    case 'joined':
    case 'noHistory':
      return { text: t(`results.notes.${note.type}`), isWarning: false };
  }
}
