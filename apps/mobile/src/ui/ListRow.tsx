import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Column, Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { colors, spacing, type ColorName } from './theme.ts';
import { Touchable } from './Touchable.tsx';

export interface ListRowProps {
  readonly title: string;
  readonly titleColor?: ColorName;
  readonly subtitle?: string;
  readonly subtitleColor?: ColorName;
  readonly leading?: ReactNode;
  /** A value or chip. It is part of the tap target and replaces the chevron. */
  readonly trailing?: ReactNode;
  /** A control with its own tap target, which screen readers reach separately. */
  readonly action?: ReactNode;
  readonly onPress?: () => void;
  readonly isDisabled?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    titleColor,
    subtitle,
    subtitleColor = 'textSecondary',
    leading,
    trailing,
    action,
    onPress,
    isDisabled,
  } = props;
  const content = (
    <>
      {leading}
      <Column gap={2} fills>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {onPress && !trailing && !action && <ChevronRight size={18} color={colors.textMuted} />}
    </>
  );
  const contentStyle = [styles.content, action ? styles.contentBeforeAction : null];
  return (
    <Row gap={0}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={isDisabled} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <Row style={styles.action}>{action}</Row> : null}
    </Row>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'trailing' | 'isDisabled'> {
  /** For screen readers, when `title` alone does not identify the switch. */
  readonly switchLabel?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, switchLabel, ...rowProps }: SwitchRowProps): ReactElement {
  const trackColor = { false: colors.border, true: colors.accent };
  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={switchLabel ?? rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={trackColor}
          thumbColor={colors.textPrimary}
          ios_backgroundColor={colors.border}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.card,
    minHeight: 56,
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
  },
  contentBeforeAction: { paddingRight: spacing.small },
  action: { paddingRight: spacing.screen },
});
