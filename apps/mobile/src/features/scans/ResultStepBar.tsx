import type { ScanKind } from '@alliance/core/scans/reading';
import type { ResultStep } from '@alliance/core/scans/target';
import { router } from 'expo-router';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface ResultStepBarProps {
  readonly steps: readonly { readonly kind: ResultStep; readonly isSaved: boolean }[];
  readonly currentKind: ScanKind | null;
}

/** Each step has its own draft, so the officer can move between them without losing a review. */
export function ResultStepBar({ steps, currentKind }: ResultStepBarProps): ReactElement {
  return (
    <Row role="tablist" aria-label={t('scans.stepsLabel')} gap={6}>
      {steps.map(({ kind, isSaved }) => {
        const isCurrent = kind === currentKind;
        const step = t(`scans.steps.${kind}`);
        const idleColor = isSaved ? colors.success : colors.border;
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-selected={isCurrent}
            aria-label={isSaved ? t('scans.savedStep', { step }) : step}
            onPress={() => router.setParams({ kind })}
            style={styles.step}
          >
            <View style={[styles.bar, { backgroundColor: isCurrent ? colors.accent : idleColor }]} />
            <Text variant="chip" color={isCurrent ? 'textPrimary' : 'textMuted'} numberOfLines={1} adjustsFontSizeToFit>
              {step}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 6 },
  bar: { height: spacing.tiny, borderRadius: radii.pill },
});
