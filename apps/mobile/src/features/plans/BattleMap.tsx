import { filterByPost, type Lineup } from '@alliance/core/plans/lineup';
import { BATTLE_MAPS, isPostOpen, type PostId } from '@alliance/core/plans/maps';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../ui/choices.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { radii } from '../../ui/theme.ts';
import { BuildingMarker, RoamingMarker, type MarkerProps } from './mapMarkers.tsx';
import { MapTerrain } from './MapTerrain.tsx';
import { formatBattleTime, formatStageName, getShortPostName } from './postNames.ts';

const MAP_HEIGHT = 384;

export interface MapSelection {
  readonly stageIndex: number;
  readonly postId: PostId;
}

interface BattleMapProps {
  readonly lineup: Lineup;
  readonly ownMemberId: string;
  readonly selection: MapSelection;
  readonly onSelect: (selection: MapSelection) => void;
  /** A chip beside the stage control. */
  readonly status?: ReactNode;
}

/** One stage of a lineup on the map, with the control that chooses the stage. */
export function BattleMap({ lineup, ownMemberId, selection, onSelect, status }: BattleMapProps): ReactElement {
  const { stormType, faction, labels } = lineup;
  const { stageIndex } = selection;
  const { buildings, stageMinutes } = BATTLE_MAPS[stormType];

  function getMarkerProps(postId: PostId): MarkerProps {
    const starters = filterByPost(lineup.starters, stageIndex, postId);
    return {
      stormType,
      name: getShortPostName(postId, labels),
      playerCount: starters.length,
      isOpen: isPostOpen(stormType, postId, stageIndex),
      isOwn: starters.some(({ memberId }) => memberId === ownMemberId),
      isSelected: postId === selection.postId,
      onPress: () => onSelect({ stageIndex, postId }),
    };
  }

  // Three full names do not fit beside the status on a narrow phone.
  const stageOptions = stageMinutes.map((minute, index) => ({
    value: index,
    label: index > 0 && stageMinutes.length > 2 ? formatBattleTime(minute) : formatStageName(minute),
  }));
  return (
    <Column>
      <View role="group" aria-label={t('plans.map.label')} style={styles.map}>
        <MapTerrain stormType={stormType} faction={faction} />
        {buildings.map((building) => (
          <BuildingMarker key={building.id} building={building} {...getMarkerProps(building.id)} />
        ))}
        <RoamingMarker {...getMarkerProps('roaming')} />
      </View>
      <Row>
        <Column fills>
          <SegmentedControl
            label={t('plans.stages.label')}
            options={stageOptions}
            value={stageIndex}
            onChange={(index) => onSelect({ ...selection, stageIndex: index })}
          />
        </Column>
        {status ? <View style={styles.status}>{status}</View> : null}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radii.card, overflow: 'hidden' },
  status: { minWidth: 88, alignItems: 'flex-end' },
});
