import { router } from 'expo-router';
import { t } from 'i18next';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { MIN_TOUCH_SIZE, spacing } from './theme.ts';

/** Goes back, or home when a deep link opened this screen with nothing underneath. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface TabHeaderProps {
  readonly title: string;
  readonly overline?: string;
  readonly actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  return (
    <Row align="flex-end" style={styles.tabHeader}>
      <Column gap={0} fills>
        {overline ? (
          <Text variant="label" color="textMuted" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      <Row style={styles.slot}>{actions}</Row>
    </Row>
  );
}

interface StackHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** An `IconButton`. */
  readonly action?: ReactNode;
  /** Replaces the back button. */
  readonly leading?: ReactNode;
}

export function StackHeader({ title, subtitle, action, leading }: StackHeaderProps): ReactElement {
  return (
    <Row gap={spacing.tiny} style={styles.stackHeader}>
      {leading ?? <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />}
      <Column gap={0} fills>
        <Text role="heading" variant="headline" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View style={styles.slot}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 56 + spacing.tiny },
  stackHeader: { minHeight: 52 },
  slot: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
