import { PHASE_COUNT } from '@alliance/core/game/armsRace';
import { getMillisecondsBetween } from '@alliance/core/time/timestamp';
import type { ArmsRacePhase } from '@alliance/core/timers/armsRace';
import { t } from 'i18next';
import range from 'lodash/range.js';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Chip } from '../../ui/Chip.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, getTint, spacing } from '../../ui/theme.ts';
import { Countdown } from '../shared/Countdown.tsx';
import { useAlliance } from '../shell/contexts.ts';

const DIAL_SIZE = 240;
const STROKE_WIDTH = 10;
const SEGMENT_RADIANS = (2 * Math.PI) / PHASE_COUNT;
const GAP_RADIANS = 0.13;
/** The text must stay inside the ring. */
const MAX_TEXT_SCALE = 1.15;

/** Returns the SVG path of the first `fraction` of a phase's segment, clockwise from the top. */
function createArcPath(phaseIndex: number, fraction: number): string {
  const center = DIAL_SIZE / 2;
  const radius = center - STROKE_WIDTH / 2;
  const startAngle = phaseIndex * SEGMENT_RADIANS + GAP_RADIANS / 2;
  const endAngle = startAngle + fraction * (SEGMENT_RADIANS - GAP_RADIANS);
  const getPoint = (angle: number): string =>
    `${center + radius * Math.sin(angle)} ${center - radius * Math.cos(angle)}`;
  return `M ${getPoint(startAngle)} A ${radius} ${radius} 0 0 1 ${getPoint(endAngle)}`;
}

function Arc({ path, color }: { readonly path: string; readonly color: string }): ReactElement {
  return <Path d={path} stroke={color} strokeWidth={STROKE_WIDTH} strokeLinecap="round" fill="none" />;
}

const ElapsedArc = observer(function ElapsedArc({ phase }: { readonly phase: ArmsRacePhase }): ReactElement {
  const elapsedMilliseconds = getMillisecondsBetween(phase.startsAt, useAlliance().clock.observeMinute());
  const fraction = elapsedMilliseconds / getMillisecondsBetween(phase.startsAt, phase.endsAt);
  return <Arc path={createArcPath(phase.phaseIndex, fraction)} color={colors.accent} />;
});

/** The game day as a ring of six phases, around the countdown of the current one. */
export function PhaseDial({ phase }: { readonly phase: ArmsRacePhase }): ReactElement {
  return (
    <Column align="center" gap={0} style={styles.dial}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          {range(PHASE_COUNT).map((phaseIndex) => (
            <Arc
              key={phaseIndex}
              path={createArcPath(phaseIndex, 1)}
              color={phaseIndex < phase.phaseIndex ? getTint('accent', 0.35) : colors.border}
            />
          ))}
          <ElapsedArc phase={phase} />
        </Svg>
      </View>
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {t('timers.phaseOverline', { number: phase.phaseIndex + 1 })}
      </Text>
      <Countdown until={phase.endsAt} showsSeconds />
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.theme}>
        {t(`timers.themes.${phase.theme}`)}
      </Text>
      {phase.countsForVs && <Chip label={t('timers.countsForVs')} color="success" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignSelf: 'center', justifyContent: 'center' },
  theme: { marginBottom: spacing.small },
});
