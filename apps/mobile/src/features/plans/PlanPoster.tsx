import type { AllianceProfile } from '@alliance/core/alliance/tables';
import { sortMembersByName } from '@alliance/core/members/memberQueries';
import type { Lineup } from '@alliance/core/plans/lineup';
import type { StormMatch } from '@alliance/core/storms/tables';
import { getGameDay, getServerTime } from '@alliance/core/time/gameTime';
import { t } from 'i18next';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../i18n/formatTime.ts';
import type { ViewHandle } from '../../services.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, spacing } from '../../ui/theme.ts';
import { getMatchTitle } from '../storms/matchTitles.ts';
import { listPlanTitles, listSubstituteNames } from './planOutline.ts';
import { PosterMap } from './PosterMap.tsx';

interface PlanPosterProps {
  readonly ref: Ref<ViewHandle>;
  readonly match: StormMatch;
  readonly lineup: Lineup;
  readonly profile: AllianceProfile;
}

/** The shared image. It is for other people, so it ignores this phone's time zone and text size. */
export function PlanPoster({ ref, match, lineup, profile }: PlanPosterProps): ReactElement {
  const { name, resetTime } = profile;
  const date = formatDate(getGameDay(match.startsAt, resetTime));
  const time = t('time.serverTime', { serverTime: getServerTime(match.startsAt, resetTime) });
  const starters = sortMembersByName(lineup.starters.map(({ member }) => member));
  const judicators = lineup.starters.filter(({ isJudicator }) => isJudicator);
  return (
    <View ref={ref} collapsable={false} style={styles.poster}>
      <Column gap={2}>
        <Text variant="label" color={match.type} allowFontScaling={false}>
          {[name, ...listPlanTitles(lineup)].join(' · ')}
        </Text>
        <Text variant="heading" allowFontScaling={false}>
          {getMatchTitle(match)}
        </Text>
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          {date} · {time}
        </Text>
      </Column>
      <PosterMap lineup={lineup} />
      <NameGrid title={t('plans.judicators.title')} names={judicators.map(({ member }) => member.name)} />
      <NameGrid title={t('plans.share.starters')} names={starters.map((starter) => starter.name)} />
      <NameGrid title={t('plans.substitutes.title')} names={listSubstituteNames(lineup)} />
    </View>
  );
}

function NameGrid({
  title,
  names,
}: {
  readonly title: string;
  readonly names: readonly string[];
}): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <Column gap={spacing.tiny}>
      <Text variant="label" color="textMuted" allowFontScaling={false}>
        {title} · {names.length}
      </Text>
      <Row gap={0} align="flex-start" wraps>
        {names.map((name, index) => (
          <Text key={index} variant="caption" allowFontScaling={false} style={styles.name}>
            {name}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  poster: {
    gap: spacing.card,
    padding: spacing.card,
    paddingVertical: spacing.screen,
    backgroundColor: colors.surface,
  },
  name: { width: '50%', paddingRight: spacing.small, fontSize: 12, lineHeight: 17 },
});
