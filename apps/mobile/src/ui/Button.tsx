import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text.tsx';
import { colors, getTint, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from './theme.ts';
import { Touchable } from './Touchable.tsx';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, textColor: 'textOnAccent' },
  secondary: { backgroundColor: colors.surfaceRaised, textColor: 'textPrimary' },
  danger: { backgroundColor: getTint('danger'), textColor: 'danger' },
  link: { backgroundColor: 'transparent', textColor: 'accent' },
} satisfies Record<string, { backgroundColor: string; textColor: ColorName }>;

interface PressProps {
  /** While a returned promise is pending, the button shows a spinner and ignores further taps. */
  readonly onPress: () => unknown;
  readonly isDisabled?: boolean;
  readonly variant?: keyof typeof VARIANTS;
}

interface ButtonProps extends PressProps {
  readonly label: string;
  /** For screen readers, when `label` alone does not say what the button acts on. */
  readonly accessibilityLabel?: string;
  readonly icon?: LucideIcon;
  /** A pill for use inside a row. */
  readonly isSmall?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  readonly fills?: boolean;
}

function useBusyPress(onPress: () => unknown): { isBusy: boolean; handlePress: () => void } {
  const [isBusy, setIsBusy] = useState(false);
  function handlePress(): void {
    if (isBusy) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setIsBusy(true);
    void result.finally(() => setIsBusy(false));
  }
  return { isBusy, handlePress };
}

export function Button({
  label,
  accessibilityLabel,
  icon: Icon,
  onPress,
  isDisabled,
  isSmall,
  fills,
  variant = 'primary',
}: ButtonProps): ReactElement {
  const { isBusy, handlePress } = useBusyPress(onPress);
  const { backgroundColor, textColor } = VARIANTS[isDisabled && variant === 'primary' ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.target, fills && styles.fill]}
    >
      <View style={[styles.shape, isSmall ? styles.small : styles.regular, { backgroundColor }]}>
        <View style={[styles.content, isBusy && styles.hidden]}>
          {Icon && <Icon size={isSmall ? 16 : 18} color={colors[textColor]} />}
          <Text
            variant={isSmall ? 'captionStrong' : 'bodyStrong'}
            color={textColor}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isBusy && <ActivityIndicator color={colors[textColor]} style={StyleSheet.absoluteFill} />}
      </View>
    </Touchable>
  );
}

interface IconButtonProps extends PressProps {
  readonly icon: LucideIcon;
  /** Read by screen readers. */
  readonly label: string;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  isDisabled,
  variant = 'secondary',
}: IconButtonProps): ReactElement {
  const { isBusy, handlePress } = useBusyPress(onPress);
  const { backgroundColor, textColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.circle, { backgroundColor }]}
    >
      {isBusy ? <ActivityIndicator color={colors[textColor]} /> : <Icon size={20} color={colors[textColor]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  fill: { flex: 1 },
  shape: { justifyContent: 'center' },
  regular: {
    minHeight: 52,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
  },
  small: { minHeight: 36, paddingHorizontal: 14, borderRadius: radii.pill },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.small },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
