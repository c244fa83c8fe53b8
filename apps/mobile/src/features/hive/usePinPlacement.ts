import { findNearestFreeSpot } from '@alliance/core/hive/coordinates';
import { addHivePin, moveHivePin, swapHivePins } from '@alliance/core/hive/hiveCommands';
import { toCoordinates, toImagePosition, type Marker, type Surface } from '@alliance/core/hive/surface';
import { hivePins, type HivePin, type Point } from '@alliance/core/hive/tables';
import type { Member } from '@alliance/core/members/tables';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { useServices } from '../../services.ts';
import { useAlliance } from '../shell/contexts.ts';

/** What an officer's next tap on the map places. */
export type Placement =
  | { readonly type: 'newPin' }
  | { readonly type: 'member'; readonly member: Member }
  | { readonly type: 'move'; readonly pin: HivePin };

interface PinPlacement {
  readonly placement: Placement | undefined;
  readonly setPlacement: (placement: Placement | undefined) => void;
  readonly placeAt: (position: Point, tappedMarker: Marker | undefined) => Promise<void>;
}

export function usePinPlacement(surface: Surface, onPlaced: (pinId: string) => void): PinPlacement {
  const alliance = useAlliance();
  const { showToast, playHaptic } = useServices();
  const [requestedPlacement, setPlacement] = useState<Placement>();
  const placement = alliance.isOfficer ? requestedPlacement : undefined;
  const movedPinId = placement?.type === 'move' ? placement.pin.id : undefined;

  /** Returns the game coordinates for the grid, and the image position for the image. */
  function findPoint(position: Point): Point | undefined {
    if (surface.kind === 'image') return toImagePosition(surface, position);
    const otherPins = alliance.view.list(hivePins).filter(({ id }) => id !== movedPinId);
    return findNearestFreeSpot(toCoordinates(surface, position), otherPins);
  }

  async function finishPlacement(pinId: string, submission: Promise<boolean>): Promise<void> {
    setPlacement(undefined);
    if (!(await submission)) return;
    playHaptic('selection');
    onPlaced(pinId);
  }

  async function placeAt(position: Point, tappedMarker: Marker | undefined): Promise<void> {
    if (movedPinId !== undefined && tappedMarker && tappedMarker.pin.id !== movedPinId) {
      const input = { pinId: movedPinId, otherPinId: tappedMarker.pin.id };
      return finishPlacement(movedPinId, alliance.submit(swapHivePins, input));
    }
    const point = findPoint(position);
    if (!point) return showToast({ kind: 'info', title: t('hive.placing.noRoom') });
    const isOnGrid = surface.kind === 'grid';
    if (movedPinId !== undefined) {
      const destination = isOnGrid ? { coordinates: point } : { imagePosition: point };
      return finishPlacement(movedPinId, alliance.submit(moveHivePin, { pinId: movedPinId, destination }));
    }
    if (placement?.type === 'member') {
      const pinId = alliance.createId();
      const details = { memberId: placement.member.id, label: '', coordinates: isOnGrid ? point : null };
      const imagePosition = isOnGrid ? null : point;
      return finishPlacement(pinId, alliance.submit(addHivePin, { pinId, details, imagePosition }));
    }
    setPlacement(undefined);
    router.push({ pathname: '/hive/pins/new', params: isOnGrid ? { ...point } : { left: point.x, top: point.y } });
  }

  return { placement, setPlacement, placeAt };
}
