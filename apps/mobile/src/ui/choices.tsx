import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface ChoiceProps<TValue> {
  /** Names the group for screen readers. */
  readonly label: string;
  readonly options: readonly { readonly value: TValue; readonly label: string }[];
  readonly value: TValue | null;
  readonly onChange: (value: TValue) => void;
  readonly isDisabled?: boolean;
}

/** Two to five short options in one bar. */
export function SegmentedControl<TValue>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<TValue>): ReactElement {
  return (
    <Row role="tablist" aria-label={label} gap={0} style={styles.bar}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segmentTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** Any number of options as pills that wrap. */
export function ChoiceChips<TValue>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: ChoiceProps<TValue>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} wraps style={styles.pills}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.pillTarget}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text variant="captionStrong" color={isSelected ? 'textOnAccent' : 'textPrimary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.tiny, borderRadius: radii.field, backgroundColor: colors.surface },
  segmentTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.tiny },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: 10,
  },
  selectedSegment: { backgroundColor: colors.border },
  pills: { rowGap: 0 },
  pillTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selectedPill: { backgroundColor: colors.accent },
});
