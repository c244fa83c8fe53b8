import type { ScanCrop } from '@alliance/core/scans/batch';
import { t } from 'i18next';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text.tsx';
import { colors, radii } from '../../ui/theme.ts';
import { useAlliance } from '../shell/contexts.ts';
import { fetchCrop } from './scanRequests.ts';

/** A taller crop is scaled down, so that the choices below it stay on screen. */
const MIN_ASPECT_RATIO = 3.5;

interface CropImageProps {
  readonly batchId: string;
  /** Omit it for the score panel of a results mail. */
  readonly rowIndex?: number;
}

/** The pixels that a reading came from. In a recycled row, give it a `key`. */
export const CropImage = observer(function CropImage({ batchId, rowIndex }: CropImageProps): ReactElement {
  const alliance = useAlliance();
  const { isOffline } = alliance;
  const [crop, setCrop] = useState<ScanCrop | 'loading' | 'failed'>('loading');
  const isLoaded = typeof crop === 'object';
  useEffect(() => {
    if (!isLoaded && !isOffline) fetchCrop(alliance, batchId, rowIndex).then(setCrop, () => setCrop('failed'));
  }, [alliance, batchId, rowIndex, isLoaded, isOffline]);

  if (isLoaded) {
    return (
      <View style={[styles.frame, { aspectRatio: Math.max(MIN_ASPECT_RATIO, crop.width / crop.height) }]}>
        <Image
          accessible
          aria-label={t('scans.review.cropLabel')}
          source={{ uri: `data:image/jpeg;base64,${crop.imageBase64}` }}
          resizeMode="contain"
          style={styles.image}
        />
      </View>
    );
  }
  return (
    <View style={[styles.frame, styles.placeholder]}>
      {crop === 'loading' && !isOffline ? (
        <ActivityIndicator color={colors.textSecondary} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {t('scans.review.cropUnavailable')}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
  placeholder: { minHeight: 64 },
  image: { flex: 1 },
});
