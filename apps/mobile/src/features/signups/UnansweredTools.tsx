import type { Member } from '@alliance/core/members/tables';
import { copyPreviousSignups } from '@alliance/core/storms/signupCommands';
import { getSignupGroups } from '@alliance/core/storms/signupQueries';
import { getGameDay, getServerTime } from '@alliance/core/time/gameTime';
import { t } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { formatWeekday } from '../../i18n/formatTime.ts';
import { useServices } from '../../services.ts';
import { RowGroup } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { useCopyText } from '../shared/useCopyText.ts';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { getMatchTitle } from '../storms/matchTitles.ts';

/** An officer's two ways to get answers from members who are not in the app. */
export function UnansweredTools({
  match,
  unanswered,
}: MatchProps & { readonly unanswered: readonly Member[] }): ReactElement {
  const alliance = useAlliance();
  const { showToast } = useServices();
  const copyText = useCopyText();

  async function copyPreviousAnswers(): Promise<void> {
    if (!(await alliance.submit(copyPreviousSignups, { matchId: match.id }))) return;
    const count = unanswered.length - getSignupGroups(alliance.view, match.id).unanswered.length;
    showToast({ kind: count > 0 ? 'success' : 'info', title: t('signups.copiedPrevious', { count }) });
  }

  function copyReminder(): Promise<void> {
    const { resetTime } = alliance.profile;
    return copyText(
      t('signups.reminder', {
        match: getMatchTitle(match),
        day: formatWeekday(getGameDay(match.startsAt, resetTime)),
        serverTime: getServerTime(match.startsAt, resetTime),
        names: unanswered.map((member) => member.name).join(', '),
      }),
    );
  }

  return (
    <RowGroup>
      <ListRow
        title={t('signups.copyPrevious')}
        subtitle={t('signups.copyPreviousHint')}
        leading={<IconTile icon={History} color="shield" />}
        onPress={() => void copyPreviousAnswers()}
      />
      <ListRow
        title={t('signups.copyUnanswered')}
        subtitle={t('signups.copyUnansweredHint')}
        leading={<IconTile icon={Copy} color="train" />}
        onPress={() => void copyReminder()}
      />
    </RowGroup>
  );
}
