import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { colors, getTint, radii, type ColorName } from './theme.ts';

const AVATAR_COLORS: readonly ColorName[] = ['shield', 'desert', 'kudos', 'canyon', 'train'];

function getAvatarColor(name: string): ColorName {
  const codeSum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[codeSum % AVATAR_COLORS.length] ?? 'shield';
}

/** Returns two characters of a script with letter case, and one of any other, whose glyphs are wider. */
function getInitials(name: string): string {
  const [first = '?', second = ''] = name.match(/[\p{L}\p{N}]/gu) ?? [];
  const hasCase = first.toLowerCase() !== first.toUpperCase();
  return (hasCase ? first + second : first).toUpperCase();
}

interface InitialsProps {
  readonly name: string;
  readonly color: ColorName;
  /** The diameter of the shape that holds them. */
  readonly size: number;
}

export function Initials({ name, color, size }: InitialsProps): ReactElement {
  const initials = getInitials(name);
  // Barlow Condensed has Latin letters only.
  const isLatin = /^[\p{Script=Latin}\d]+$/u.test(initials);
  return (
    <Text
      variant={isLatin ? 'heading' : 'bodyStrong'}
      color={color}
      allowFontScaling={false}
      style={{ fontSize: size * (isLatin ? 0.42 : 0.36), lineHeight: size * 0.56 }}
    >
      {initials}
    </Text>
  );
}

export function Avatar({ name, size = 36 }: { readonly name: string; readonly size?: number }): ReactElement {
  const color = getAvatarColor(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: getTint(color, 0.2) }]}>
      <Initials name={name} color={color} size={size} />
    </View>
  );
}

/** Overlapping avatars on a card. */
export function AvatarStack({ names }: { readonly names: readonly string[] }): ReactElement {
  return (
    <Row gap={0} style={styles.stack}>
      {names.map((name) => (
        <View key={name} style={styles.stackedAvatar}>
          <Avatar name={name} size={28} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  stack: { paddingLeft: 6 },
  stackedAvatar: { marginLeft: -8, padding: 2, borderRadius: radii.pill, backgroundColor: colors.surface },
});
