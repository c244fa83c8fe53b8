import { findMarker, type Marker, type Surface } from '@alliance/core/hive/surface';
import { hiveImages, hivePins, type HivePin, type Point } from '@alliance/core/hive/tables';
import { t } from 'i18next';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { SegmentedControl } from '../../ui/choices.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Footer } from '../../ui/Screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { HiveMap } from './HiveMap.tsx';
import { ImageStatusBanner } from './ImageStatusBanner.tsx';
import { NoOwnPinCard, PinCard, PlacementCard } from './pinCards.tsx';
import { PinListSheet } from './PinListSheet.tsx';
import { getSurface } from './surfaces.ts';
import type { HiveImageState } from './useHiveImage.ts';
import { useMapViewport } from './useMapViewport.ts';
import { usePinPlacement } from './usePinPlacement.ts';

const SURFACE_KINDS = ['image', 'grid'] as const;

interface HiveWorkspaceProps {
  readonly surfaceKind: Surface['kind'];
  readonly onChangeSurface: (kind: Surface['kind']) => void;
  readonly imageState: HiveImageState;
}

/** The map, the card of the selected pin and the footer. The member's own pin is selected until another is. */
export const HiveWorkspace = observer(function HiveWorkspace(props: HiveWorkspaceProps): ReactElement {
  const { surfaceKind, onChangeSurface, imageState } = props;
  const { view, actor, isOfficer } = useAlliance();
  const [selectedPinId, setSelectedPinId] = useState<string>();
  const [isListOpen, setIsListOpen] = useState(false);
  const surface = getSurface(view, surfaceKind);
  const viewport = useMapViewport(surface);
  const { placement, setPlacement, placeAt } = usePinPlacement(surface, setSelectedPinId);
  const pins = view.list(hivePins);
  const ownPin = pins.find((pin) => pin.memberId === actor.memberId);
  const selectedPin = pins.find((pin) => pin.id === selectedPinId) ?? ownPin;

  /** Changes to the other surface when only that one has `pin`. */
  function showPin(pin: HivePin): void {
    setIsListOpen(false);
    setSelectedPinId(pin.id);
    const surfaces = [surface, ...SURFACE_KINDS.map((kind) => getSurface(view, kind))];
    const target = surfaces.find((candidate) => findMarker(candidate, pin.id));
    const marker = target && findMarker(target, pin.id);
    if (!target || !marker) return;
    if (target !== surface) onChangeSurface(target.kind);
    viewport.focusOn(target, marker.position);
  }

  function handleTap(position: Point, marker: Marker | undefined): void {
    if (placement) return void placeAt(position, marker);
    if (marker) setSelectedPinId(marker.pin.id);
    viewport.focusOn(surface, marker?.position ?? position);
  }

  function changeSurface(kind: Surface['kind']): void {
    onChangeSurface(kind);
    viewport.showOverview();
  }

  function renderCard(): ReactElement {
    if (placement) return <PlacementCard placement={placement} />;
    if (!selectedPin) return <NoOwnPinCard />;
    return (
      <PinCard pin={selectedPin} surface={surface} onMove={() => setPlacement({ type: 'move', pin: selectedPin })} />
    );
  }

  const addButton = (
    <Button
      label={t('hive.addPin')}
      icon={MapPinPlus}
      variant="secondary"
      isSmall
      onPress={() => setPlacement({ type: 'newPin' })}
    />
  );
  return (
    <>
      <Column fills style={styles.body}>
        {view.get(hiveImages, {}) && (
          <SegmentedControl
            label={t('hive.surfaces.label')}
            options={SURFACE_KINDS.map((kind) => ({ value: kind, label: t(`hive.surfaces.${kind}`) }))}
            value={surface.kind}
            onChange={changeSurface}
          />
        )}
        {surface.kind === 'image' && <ImageStatusBanner state={imageState} />}
        <HiveMap
          surface={surface}
          viewport={viewport}
          imageUri={imageState.uri}
          ownMemberId={actor.memberId}
          selectedPinId={selectedPin?.id}
          onTap={handleTap}
          action={isOfficer && !placement && addButton}
        />
        {renderCard()}
      </Column>
      <Footer>
        {placement ? (
          <Button label={t('common.cancel')} variant="secondary" onPress={() => setPlacement(undefined)} />
        ) : (
          <Row>
            <Button
              label={t('hive.allPins')}
              icon={List}
              variant="secondary"
              fills
              onPress={() => setIsListOpen(true)}
            />
            <Button
              label={t('hive.findMe')}
              icon={LocateFixed}
              fills
              isDisabled={!ownPin}
              onPress={() => ownPin && showPin(ownPin)}
            />
          </Row>
        )}
      </Footer>
      {isListOpen && (
        <PinListSheet
          onSelectPin={showPin}
          onPlaceMember={(member) => {
            setIsListOpen(false);
            setPlacement({ type: 'member', member });
          }}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ body: { paddingHorizontal: spacing.screen } });
