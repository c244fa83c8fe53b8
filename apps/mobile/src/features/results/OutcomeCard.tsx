import { formatAmount } from '@alliance/core/numbers/formatAmount';
import { getEventRanking } from '@alliance/core/scores/eventRanking';
import { stormMatches } from '@alliance/core/storms/tables';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { OwnScore } from '../scores/OwnScore.tsx';
import { PendingChip } from '../shared/PendingChip.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { formatAllianceScores } from './summaryText.ts';

export const OutcomeCard = observer(function OutcomeCard({ match }: MatchProps): ReactElement {
  const { view } = useAlliance();
  const allianceScores = formatAllianceScores(match);
  return (
    <HeroCard color={match.type}>
      <Row justify="space-between">
        <Text variant="label" color={match.type}>
          {t('results.label')}
        </Text>
        <PendingChip isPending={view.isPending(stormMatches, match)} />
      </Row>
      {match.isClosed && match.result ? (
        <Column gap={0}>
          <Text variant="hero" color={match.result === 'win' ? 'success' : 'danger'}>
            {t(`storms.results.${match.result}`)}
          </Text>
          {allianceScores ? <Text variant="heading">{allianceScores}</Text> : null}
          {match.opponent ? (
            <Text color="textSecondary">{t('results.versus', { opponent: match.opponent })}</Text>
          ) : null}
        </Column>
      ) : (
        <Column gap={0}>
          <Text variant="title">{t('results.awaiting.title')}</Text>
          <Text color="textSecondary">{t('results.awaiting.message')}</Text>
        </Column>
      )}
      <OwnScore ranking={getEventRanking(view, match.id, 'total')} formatValue={formatAmount} />
    </HeroCard>
  );
});
