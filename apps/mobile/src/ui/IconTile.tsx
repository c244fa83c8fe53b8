import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, getTint, type ColorName } from './theme.ts';

interface IconTileProps {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
  readonly size?: number;
}

export function IconTile({ icon: Icon, color = 'accent', size = 36 }: IconTileProps): ReactElement {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: getTint(color),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon size={size / 2} color={colors[color]} />
    </View>
  );
}
