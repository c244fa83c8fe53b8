import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { getAllianceRecap, getMemberRecap } from '@alliance/core/stats/recap';
import type { CalendarDate } from '@alliance/core/time/calendar';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui/Card.tsx';
import { HeroCard } from '../../ui/HeroCard.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Logo } from '../../ui/Logo.tsx';
import { Text } from '../../ui/Text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { formatWeekRange } from './formatStats.ts';
import { MemberContributionsCard, MemberEventsCard } from './MemberRecapCards.tsx';
import { METRIC_STYLES } from './metricStyles.ts';
import { ParticipationSummary } from './ParticipationSummary.tsx';
import { describeAllianceWeek, listRecapBoards } from './recapBoards.ts';
import type { RecapScope } from './RecapScopeChips.tsx';
import { RecordedAmount } from './RecordedAmount.tsx';
import { useStatsContext } from './useStatsContext.ts';

interface WeekProps {
  readonly week: CalendarDate;
}

/** The recap as one picture, which names its alliance and week since it is seen outside the app. */
export const RecapPoster = observer(function RecapPoster({
  week,
  scope,
}: WeekProps & { readonly scope: RecapScope }): ReactElement {
  const { profile, ownMember } = useAlliance();
  const allianceName = t('stats.share.allianceName', { tag: profile.tag, name: profile.name });
  const isOwn = scope === 'mine';
  return (
    <Column gap={spacing.small}>
      <HeroCard color="accent">
        <Text variant="label" color="accent">
          {t('stats.share.overline')}
        </Text>
        <Column gap={0}>
          <Text variant="title">{isOwn ? ownMember.name : allianceName}</Text>
          {isOwn && <Text color="textSecondary">{allianceName}</Text>}
          <Text color="textSecondary">{formatWeekRange(week, { hasYear: true })}</Text>
        </Column>
      </HeroCard>
      {isOwn ? <OwnPosterCards week={week} /> : <AlliancePosterCard week={week} />}
      <Row justify="center">
        <Logo size={16} />
        <Text variant="caption" color="textMuted">
          {t('common.appName')}
        </Text>
      </Row>
    </Column>
  );
});

const OwnPosterCards = observer(function OwnPosterCards({ week }: WeekProps): ReactElement {
  const { ownMember, profile } = useAlliance();
  const recap = getMemberRecap(useStatsContext(), ownMember, week);
  return (
    <>
      <MemberEventsCard recap={recap} resetTime={profile.resetTime} />
      <MemberContributionsCard recap={recap} />
    </>
  );
});

const AlliancePosterCard = observer(function AlliancePosterCard({ week }: WeekProps): ReactElement {
  const context = useStatsContext();
  const recap = getAllianceRecap(context, week);
  return (
    <RowGroup>
      <ParticipationSummary ratio={recap.participation.ratio} {...describeAllianceWeek(recap)} />
      {listRecapBoards(recap, context.profile.resetTime).map(({ key, metric, title, leaderboard }) => {
        const [best] = leaderboard.topPerformers;
        return (
          <ListRow
            key={key}
            title={best?.member.name ?? title}
            subtitle={best && t('stats.share.bestIn', { title })}
            leading={<IconTile {...METRIC_STYLES[metric]} />}
            trailing={
              best ? (
                <Text variant="number">{formatCompactAmount(best.value)}</Text>
              ) : (
                <RecordedAmount value={leaderboard.total} />
              )
            }
          />
        );
      })}
    </RowGroup>
  );
});
