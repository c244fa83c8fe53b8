import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { colors, getTint, MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

interface HeroLinkProps {
  readonly icon: LucideIcon;
  readonly color: ColorName;
  readonly title: string;
  readonly detail?: string;
  readonly href: Href;
}

/** The inset row at the bottom of a hero card. */
export function HeroLink({ icon: Icon, color, title, detail, href }: HeroLinkProps): ReactElement {
  return (
    <Touchable onPress={() => router.navigate(href)} style={styles.link}>
      <Icon size={18} color={colors[color]} />
      <Text variant="bodyStrong" numberOfLines={2} style={styles.text}>
        {title}
        {detail ? <Text variant="caption" color="textSecondary">{` ${detail}`}</Text> : null}
      </Text>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.tiny,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tiny,
    borderRadius: radii.field,
    backgroundColor: getTint('background', 0.6),
  },
  text: { flex: 1 },
});
