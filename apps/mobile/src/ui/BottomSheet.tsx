import { t } from 'i18next';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { colors, getTint, spacing } from './theme.ts';

const ENTER_DURATION_MILLISECONDS = 160;

interface BottomSheetProps {
  readonly title: string;
  readonly message?: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** An overlay instead of a `Modal`, because iOS cannot present a modal while another is being dismissed. */
export function BottomSheet({ title, message, onClose, children }: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <View role="dialog" aria-label={title} aria-modal onAccessibilityEscape={onClose} style={styles.overlay}>
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MILLISECONDS)} style={styles.backdrop}>
        <Pressable role="button" aria-label={t('common.close')} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View entering={FadeInDown.duration(ENTER_DURATION_MILLISECONDS)} style={styles.sheet}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.card }]}
        >
          <Column gap={spacing.tiny} style={styles.heading}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </Column>
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: getTint('background', 0.8) },
  sheet: {
    maxHeight: '85%',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.small, padding: spacing.screen, paddingTop: spacing.large },
  heading: { paddingHorizontal: spacing.tiny, paddingBottom: spacing.small },
});
