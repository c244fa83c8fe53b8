import { getVisibleLineup } from '@alliance/core/plans/lineup';
import { t } from 'i18next';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices, type ViewHandle } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { HistoryGate } from '../shared/HistoryGate.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { MatchProps } from '../storms/MatchRoute.tsx';
import { getMatchTitle } from '../storms/matchTitles.ts';
import { formatPlanOutline } from './planOutline.ts';
import { PlanPoster } from './PlanPoster.tsx';

/** The narrowest image whose three columns of names are legible. A narrower phone scrolls the preview sideways. */
const MIN_POSTER_WIDTH = 360;

export const SharePlanScreen = observer(function SharePlanScreen({ match }: MatchProps): ReactElement {
  const { view, actor, profile } = useAlliance();
  const { sharing, showToast } = useServices();
  const posterWidth = Math.max(useWindowDimensions().width, MIN_POSTER_WIDTH);
  const posterRef = useRef<ViewHandle>(null);
  const lineup = getVisibleLineup(view, match, actor);
  const header = <StackHeader title={t('plans.share.title')} />;

  function showFailure(): void {
    showToast({ kind: 'error', title: t('plans.share.failed'), message: t('refusals.unexpectedError') });
  }

  if (lineup.starters.length === 0) {
    return (
      <Screen header={header}>
        <HistoryGate from={match.week}>
          <EmptyState
            icon={Share}
            color={match.type}
            title={t('plans.share.emptyTitle')}
            message={t('plans.share.emptyMessage')}
          />
        </HistoryGate>
      </Screen>
    );
  }
  const footer = (
    <Row>
      <Button
        label={t('plans.share.text')}
        variant="secondary"
        onPress={() => sharing.shareText(formatPlanOutline(match, lineup, profile.resetTime)).catch(showFailure)}
      />
      <Button
        label={t('plans.share.image')}
        icon={Share}
        fills
        onPress={() => sharing.shareView(posterRef, getMatchTitle(match)).catch(showFailure)}
      />
    </Row>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollView horizontal bounces={false} style={styles.fullWidth}>
        <View style={{ width: posterWidth }}>
          <PlanPoster ref={posterRef} match={match} lineup={lineup} profile={profile} />
        </View>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -spacing.screen } });
