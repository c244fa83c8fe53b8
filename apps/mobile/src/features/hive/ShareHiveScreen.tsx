import { hivePins } from '@alliance/core/hive/tables';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices, type ViewHandle } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, radii, spacing } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { HiveCanvas } from './HiveCanvas.tsx';
import { ImageStatusBanner } from './ImageStatusBanner.tsx';
import { describePin, getPinName, sortPins } from './pinText.ts';
import { getSurface } from './surfaces.ts';
import { useHiveImage } from './useHiveImage.ts';
import { useMapViewport } from './useMapViewport.ts';

/** The shared image is for other people, so it highlights no pin and ignores this phone's text size. */
export const ShareHiveScreen = observer(function ShareHiveScreen(): ReactElement {
  const { view, profile } = useAlliance();
  const { sharing, showToast } = useServices();
  const parameters = useLocalSearchParams<{ surface?: string }>();
  const posterRef = useRef<ViewHandle>(null);
  const imageState = useHiveImage();
  const surface = getSurface(view, parameters.surface === 'grid' ? 'grid' : 'image');
  const viewport = useMapViewport(surface);
  const pins = sortPins(view, view.list(hivePins));
  const isImageMissing = surface.kind === 'image' && imageState.uri === undefined;
  const overline = t('hive.share.overline', { tag: profile.tag, name: profile.name, server: profile.server });

  function showFailure(): void {
    showToast({ kind: 'error', title: t('hive.share.failed'), message: t('refusals.unexpectedError') });
  }

  function shareText(): Promise<void> {
    const lines = pins.map((pin) => `${getPinName(view, pin)}: ${describePin(pin)}`);
    return sharing.shareText([overline, ...lines].join('\n')).catch(showFailure);
  }

  const footer = (
    <Row>
      <Button label={t('hive.share.text')} variant="secondary" isDisabled={pins.length === 0} onPress={shareText} />
      <Button
        label={t('hive.share.image')}
        icon={Share}
        fills
        isDisabled={isImageMissing}
        onPress={() => sharing.shareView(posterRef, t('hive.title')).catch(showFailure)}
      />
    </Row>
  );
  return (
    <Screen header={<StackHeader title={t('hive.share.title')} />} footer={footer}>
      {isImageMissing && <ImageStatusBanner state={imageState} />}
      <View style={styles.fullWidth}>
        <View ref={posterRef} collapsable={false} style={styles.poster}>
          <Column gap={2}>
            <Text variant="label" color="shield" allowFontScaling={false}>
              {overline}
            </Text>
            <Text variant="heading" allowFontScaling={false}>
              {t('hive.title')}
            </Text>
          </Column>
          <View style={[styles.map, { aspectRatio: surface.width / surface.height }]}>
            <HiveCanvas surface={surface} viewport={viewport} imageUri={imageState.uri} />
          </View>
          <Row wraps gap={0}>
            {pins.map((pin) => (
              <Row key={pin.id} gap={spacing.tiny} justify="space-between" style={styles.entry}>
                <Text variant="chip" numberOfLines={1} allowFontScaling={false} style={styles.name}>
                  {getPinName(view, pin)}
                </Text>
                <Text variant="caption" color="textSecondary" allowFontScaling={false}>
                  {pin.coordinates ? `${pin.coordinates.x}, ${pin.coordinates.y}` : '–'}
                </Text>
              </Row>
            ))}
          </Row>
        </View>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.screen },
  poster: { gap: spacing.card, padding: spacing.screen, backgroundColor: colors.background },
  map: { borderRadius: radii.tile, overflow: 'hidden' },
  entry: { width: '50%', paddingHorizontal: spacing.small },
  name: { flexShrink: 1 },
});
