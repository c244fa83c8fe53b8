import type { StormType } from '@alliance/core/game/storms';
import { BATTLE_MAPS, type Faction, type Spawn } from '@alliance/core/plans/maps';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { createContourPaths } from '../../ui/contours.ts';
import { colors, getTint, type ColorName } from '../../ui/theme.ts';

const ARTWORK_SIZE = 400;
const SPAWN_SIZE = 32;
const CONTOUR_PATHS = createContourPaths({ centerX: 200, centerY: 184, ringCount: 13, ringGap: 19 });

/** The game shows one's own side in blue. Desert Storm's sides are drawn that way from the left. */
function getSpawnColor(spawn: Spawn, faction: Faction | null): ColorName {
  if (spawn.faction === null) return spawn.x === 0 ? 'shield' : 'danger';
  if (faction === null) return 'textMuted';
  return spawn.faction === faction ? 'shield' : 'danger';
}

interface MapTerrainProps {
  readonly stormType: StormType;
  readonly faction: Faction | null;
}

/** The ground and the spawns. It fills its parent, which must clip it. */
export const MapTerrain = memo(function MapTerrain({ stormType, faction }: MapTerrainProps): ReactElement {
  const gradientId = useId();
  const color = colors[stormType];
  return (
    <View aria-hidden style={styles.terrain}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`} preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx="0.5" cy="0.46" r="0.7">
            <Stop offset="0" stopColor={color} stopOpacity={0.2} />
            <Stop offset="1" stopColor={color} stopOpacity={0.06} />
          </RadialGradient>
        </Defs>
        <Rect width={ARTWORK_SIZE} height={ARTWORK_SIZE} fill={`url(#${gradientId})`} />
        {CONTOUR_PATHS.map((path, index) => (
          <Path key={path} d={path} fill="none" stroke={color} strokeOpacity={0.2 - index * 0.013} />
        ))}
      </Svg>
      {BATTLE_MAPS[stormType].spawns.map((spawn) => {
        const spawnColor = getSpawnColor(spawn, faction);
        return (
          <View
            key={spawn.x}
            style={[
              styles.spawn,
              { left: `${spawn.x * 100}%`, top: `${spawn.y * 100}%` },
              { borderColor: colors[spawnColor], backgroundColor: getTint(spawnColor, 0.22) },
            ]}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  terrain: { position: 'absolute', inset: 0, pointerEvents: 'none', backgroundColor: colors.background },
  spawn: {
    position: 'absolute',
    width: SPAWN_SIZE,
    height: SPAWN_SIZE,
    marginLeft: -SPAWN_SIZE / 2,
    marginTop: -SPAWN_SIZE / 2,
    borderWidth: 2,
    borderRadius: 5,
    transform: [{ rotate: '45deg' }],
  },
});
