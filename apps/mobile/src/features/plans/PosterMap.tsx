import type { Lineup } from '@alliance/core/plans/lineup';
import { BATTLE_MAPS, type Building, type PostId } from '@alliance/core/plans/maps';
import { listMovements, type Movement } from '@alliance/core/plans/movements';
import { t } from 'i18next';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { createElement, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, getTint, radii, spacing } from '../../ui/theme.ts';
import { MapTerrain } from './MapTerrain.tsx';
import { getPostIcon } from './postIcons.ts';
import { formatStageName, getShortPostName, joinStarterNames } from './postNames.ts';

const COLUMNS = ['left', 'center', 'right'] as const;
/** Desert's spawns are at the sides, and Canyon's at the top and bottom. */
const SPAWN_CLEARANCES = { desert: { paddingHorizontal: 22 }, canyon: { paddingVertical: 26 } };
/** A name that does not fit shrinks instead of wrapping inside a word. */
const SINGLE_LINE_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, allowFontScaling: false };

function getRegion({ kind, x }: Building): (typeof COLUMNS)[number] | 'bottom' {
  if (kind === 'warehouse') return 'bottom';
  if (x === 0.5) return 'center';
  return x < 0.5 ? 'left' : 'right';
}

/** Every stage on one map, with names. Buildings flow in columns by position, so that no list of names overlaps another. */
export function PosterMap({ lineup }: { readonly lineup: Lineup }): ReactElement {
  const movements = listMovements(lineup);
  const buildingsByRegion = groupBy(sortBy(BATTLE_MAPS[lineup.stormType].buildings, ['y', 'x']), getRegion);
  const renderPost = (postId: PostId): ReactElement => (
    <PosterPost
      key={postId}
      lineup={lineup}
      postId={postId}
      movements={movements.filter((movement) => movement.postId === postId)}
    />
  );
  return (
    <Column gap={spacing.small}>
      <View style={[styles.map, SPAWN_CLEARANCES[lineup.stormType]]}>
        <MapTerrain stormType={lineup.stormType} faction={lineup.faction} />
        <Row gap={6} align="stretch">
          {COLUMNS.map((column) => (
            <Column
              key={column}
              gap={spacing.small}
              style={[styles.column, column === 'center' ? styles.centerColumn : styles.sideColumn]}
            >
              {buildingsByRegion[column]?.map(({ id }) => renderPost(id))}
            </Column>
          ))}
        </Row>
        {buildingsByRegion.bottom && (
          <Row gap={6} align="stretch" wraps>
            {buildingsByRegion.bottom.map(({ id }) => (
              <View key={id} style={styles.bottomCell}>
                {renderPost(id)}
              </View>
            ))}
          </Row>
        )}
      </View>
      {movements.some(({ postId }) => postId === 'roaming') && renderPost('roaming')}
      {movements.some(({ stageIndex }) => stageIndex > 0) && (
        <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.smallText}>
          {t('plans.share.legend')}
        </Text>
      )}
    </Column>
  );
}

interface PosterPostProps {
  readonly lineup: Lineup;
  readonly postId: PostId;
  readonly movements: readonly Movement[];
}

function PosterPost({ lineup: { stormType, labels }, postId, movements }: PosterPostProps): ReactElement {
  const color = movements.length > 0 ? stormType : 'textMuted';
  return (
    <Column gap={2} style={[styles.post, { borderColor: getTint(color, 0.45) }]}>
      <Row gap={spacing.tiny}>
        {createElement(getPostIcon(stormType, postId), { size: 13, color: colors[color] })}
        <Text variant="number" color={color} {...SINGLE_LINE_PROPS} style={styles.title}>
          {getShortPostName(postId, labels)}
        </Text>
      </Row>
      {movements.map(({ stageIndex, startMinute, starters }) => (
        <View key={stageIndex}>
          {startMinute > 0 && (
            <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.smallText}>
              {formatStageName(startMinute)}
            </Text>
          )}
          {postId === 'roaming' ? (
            <Text variant="chip" allowFontScaling={false} style={styles.smallText}>
              {joinStarterNames(starters)}
            </Text>
          ) : (
            starters.map(({ member }) => (
              <Text key={member.id} variant="chip" {...SINGLE_LINE_PROPS} style={styles.smallText}>
                {member.name}
              </Text>
            ))
          )}
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: {
    gap: spacing.small,
    padding: 10,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  // A column is as wide as its longest name, plus a share of the remaining width.
  column: { flexGrow: 1, flexShrink: 1 },
  sideColumn: { justifyContent: 'space-between' },
  centerColumn: { justifyContent: 'space-evenly' },
  bottomCell: { flexGrow: 1, flexBasis: '40%' },
  post: { padding: 6, borderWidth: 1, borderRadius: 10, backgroundColor: getTint('background', 0.88) },
  title: { flexShrink: 1, fontSize: 15, lineHeight: 17 },
  smallText: { fontSize: 11, lineHeight: 15 },
});
