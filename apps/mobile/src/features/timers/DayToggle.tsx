import type { ReactElement } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { colors, getTint, MIN_TOUCH_SIZE, type ColorName } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const TONES = {
  plain: { backgroundColor: colors.surfaceRaised, textColor: 'textSecondary' },
  current: { backgroundColor: getTint('accent'), textColor: 'accent' },
  selected: { backgroundColor: colors.accent, textColor: 'textOnAccent' },
  buster: { backgroundColor: getTint('danger', 0.18), textColor: 'danger' },
} satisfies Record<string, { backgroundColor: string; textColor: ColorName }>;

export type DayTone = keyof typeof TONES;

interface DayToggleProps extends Omit<PressableProps, 'style' | 'children'> {
  readonly text: string;
  /** A second line, such as the day of the month. */
  readonly detail?: string;
  readonly tone: DayTone;
}

/** One of seven days in a `Row` without a gap. */
export function DayToggle({ text, detail, tone, ...touchableProps }: DayToggleProps): ReactElement {
  const { backgroundColor, textColor } = TONES[tone];
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.shape, { backgroundColor }]}>
        <Text variant="chip" color={textColor} maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {text}
        </Text>
        {detail ? (
          <Text variant="number" color={textColor} maxFontSizeMultiplier={1.2}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: 2 },
  shape: { alignItems: 'center', paddingVertical: 7, borderRadius: 10 },
});
