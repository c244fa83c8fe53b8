import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { stormMatches, type StormMatch } from '@alliance/core/storms/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import Swords from 'lucide-react-native/icons/swords';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { formatLocalDay } from '../../i18n/formatTime.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { getShortMatchTitle } from '../storms/matchTitles.ts';

function getSubtitle({ isClosed, ownScore, opponentScore }: StormMatch, day: string): string {
  if (!isClosed) return t('events.noResult', { day });
  if (ownScore === null || opponentScore === null) return day;
  return t('events.finalScore', { day, ownScore: formatAmount(ownScore), opponentScore: formatAmount(opponentScore) });
}

export const PlayedMatchRow = observer(function PlayedMatchRow({ match }: MatchProps): ReactElement {
  const { view, clock, isOfficer } = useAlliance();
  const title = getShortMatchTitle(match);
  const openResults = (): void => router.push(`/matches/${match.id}?tab=results`);
  const result = match.isClosed ? match.result : null;
  const needsResult = isOfficer && !match.isClosed;
  const chip = result ? (
    <Chip label={t(`storms.results.${result}`)} color={result === 'win' ? 'success' : 'danger'} />
  ) : (
    <Chip label={t('storms.states.review')} />
  );
  return (
    <ListRow
      title={title}
      subtitle={getSubtitle(match, formatLocalDay(match.startsAt, clock.observeMinute()))}
      leading={<IconTile icon={Swords} color={match.type} />}
      trailing={!needsResult && <PendingChip isPending={view.isPending(stormMatches, match)}>{chip}</PendingChip>}
      action={
        needsResult && (
          <Button
            label={t('events.record')}
            accessibilityLabel={t('events.recordResult', { match: title })}
            variant="secondary"
            isSmall
            onPress={openResults}
          />
        )
      }
      onPress={openResults}
    />
  );
});
