import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout.tsx';
import { colors, spacing } from './theme.ts';

/** Keeps a focused field and its error clear of the footer, which rides on the keyboard. */
export const KEYBOARD_CLEARANCE = 120;

interface ScreenDefaults {
  /** Shown under the header of every screen. */
  readonly banner?: ReactNode;
  /** Pull to refresh. */
  readonly onRefresh?: () => Promise<void>;
  /** The tab bar covers the bottom safe area. */
  readonly hasTabBar?: boolean;
}

export const ScreenDefaultsContext = createContext<ScreenDefaults>({});

function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(ScreenDefaultsContext).hasTabBar ? 0 : insets.bottom;
}

interface ScreenFrameProps {
  /** A `TabHeader` or `StackHeader`, and any control that stays in view under it. */
  readonly header: ReactNode;
  readonly children: ReactNode;
}

/** A screen whose children are a `ScrollArea` or `SectionedList`, and optionally a `Footer`. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Column gap={spacing.small} style={styles.header}>
        {header}
        {use(ScreenDefaultsContext).banner}
      </Column>
      {children}
    </View>
  );
}

/** The props that every scrolling body shares: padding, keyboard behaviour and pull to refresh. */
export function useScrollProps(): {
  contentContainerStyle: { paddingHorizontal: number; paddingBottom: number };
  keyboardShouldPersistTaps: 'handled';
  refreshControl?: ReactElement<RefreshControlProps>;
} {
  const { onRefresh } = use(ScreenDefaultsContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }
  return {
    contentContainerStyle: { paddingHorizontal: spacing.screen, paddingBottom: useBottomInset() + spacing.screen },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refresh()}
        tintColor={colors.textSecondary}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ),
  };
}

export function ScrollArea({ children }: { readonly children: ReactNode }): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={KEYBOARD_CLEARANCE}
      style={styles.body}
      contentContainerStyle={[contentContainerStyle, styles.content]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Holds the screen's primary action near the thumb, above the keyboard when it is open. */
export function Footer({ children }: { readonly children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <Column gap={spacing.small} style={[styles.footer, { paddingBottom: bottomInset + spacing.card }]}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

/** The usual screen: a header, scrolling cards and an optional footer. */
export function Screen({ header, footer, children }: ScreenFrameProps & { readonly footer?: ReactNode }): ReactElement {
  return (
    <ScreenFrame header={header}>
      <ScrollArea>{children}</ScrollArea>
      {footer ? <Footer>{footer}</Footer> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.tiny, paddingBottom: spacing.card },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.card },
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.card, backgroundColor: colors.background },
});
