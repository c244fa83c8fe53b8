import { findCurrentGoal, getGoalProgress } from '@alliance/core/goals/goalProgress';
import { formatCompactAmount } from '@alliance/core/numbers/formatAmount';
import { getShieldStatus } from '@alliance/core/shields/shield';
import { getZonedWeek } from '@alliance/core/time/timeZone';
import { getMillisecondsBetween } from '@alliance/core/time/timestamp';
import { router, type Href } from 'expo-router';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Shield from 'lucide-react-native/icons/shield';
import Target from 'lucide-react-native/icons/target';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDuration, formatLocalTime } from '../../i18n/formatTime.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressRing } from '../../ui/progress.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, spacing, type ColorName } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';

/** Below this width a tile's text no longer fits beside its ring, and the tiles stack. */
const MIN_TILE_WIDTH = 165;

export function StatusTiles(): ReactElement {
  return (
    <Row gap={spacing.card} align="stretch" wraps>
      <ShieldTile />
      <GoalTile />
    </Row>
  );
}

interface TileProps {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly color: ColorName;
  readonly href: Href;
  readonly fraction?: number;
  readonly value: string;
  readonly detail: string;
}

function Tile({ label, icon: Icon, color, href, fraction = 0, value, detail }: TileProps): ReactElement {
  return (
    <Card onPress={() => router.navigate(href)} style={styles.tile}>
      <Row>
        <ProgressRing fraction={fraction} color={color} size={44}>
          <Icon size={16} color={colors[color]} />
        </ProgressRing>
        <Column gap={0} fills>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const ShieldTile = observer(function ShieldTile(): ReactElement {
  const { view, actor, clock } = useAlliance();
  const currentTime = clock.observeMinute();
  const status = getShieldStatus(view, actor.memberId, currentTime);
  const tile = { label: t('hub.shield.label'), icon: Shield, color: 'shield', href: '/shields' } as const;
  if (!status) return <Tile {...tile} value={t('common.noRecord')} detail={t('hub.shield.log')} />;
  if (status.state === 'expired') {
    return <Tile {...tile} color="danger" value={t('hub.shield.dropped')} detail={t('hub.shield.log')} />;
  }
  return (
    <Tile
      {...tile}
      fraction={status.remainingFraction}
      value={formatDuration(getMillisecondsBetween(currentTime, status.endsAt))}
      detail={t('hub.shield.drops', { time: formatLocalTime(status.endsAt) })}
    />
  );
});

/** `50M` instead of `50.0M`, which leaves room for the progress beside it. */
function formatTarget(target: number): string {
  return formatCompactAmount(target).replace(/\.0+(?=[KMG])/, '');
}

const GoalTile = observer(function GoalTile(): ReactElement {
  const { view, actor, clock, profile } = useAlliance();
  const goal = findCurrentGoal(view, actor.memberId);
  const tile = { label: t('goal.title'), icon: Target, color: 'accent' } as const;
  if (!goal) return <Tile {...tile} href="/goal/edit" value={t('hub.goal.none')} detail={t('hub.goal.set')} />;
  const { value, percent, isReached } = getGoalProgress(
    view,
    goal,
    getZonedWeek(clock.observeMinute(), profile.timeZone),
  );
  const target = formatTarget(goal.target);
  if (value === null) {
    return <Tile {...tile} href="/goal" value={t('common.noRecord')} detail={t('hub.goal.target', { target })} />;
  }
  return (
    <Tile
      {...tile}
      href="/goal"
      color={isReached ? 'success' : 'accent'}
      fraction={percent / 100}
      value={t('goal.percent', { percent })}
      detail={t('goal.valueOfTarget', { value: formatCompactAmount(value), target })}
    />
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: MIN_TILE_WIDTH,
    justifyContent: 'center',
    paddingLeft: spacing.card,
    paddingRight: spacing.tiny,
  },
});
