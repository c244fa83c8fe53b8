import { t } from 'i18next';
import ImageDown from 'lucide-react-native/icons/image-down';
import ImageOff from 'lucide-react-native/icons/image-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { useAlliance } from '../shell/contexts.ts';
import type { HiveImageState } from './useHiveImage.ts';

/** Says why the image is not shown. */
export const ImageStatusBanner = observer(function ImageStatusBanner({
  state,
}: {
  readonly state: HiveImageState;
}): ReactElement | null {
  const { isOffline } = useAlliance();
  if (state.uri !== undefined) return null;
  if (!state.hasFailed) return <Banner icon={ImageDown} message={t('hive.image.loading')} />;
  if (isOffline) return <Banner icon={ImageOff} message={t('hive.image.offline')} />;
  const retryButton = <Button label={t('common.retry')} variant="link" isSmall onPress={state.retry} />;
  return <Banner icon={ImageOff} color="danger" message={t('hive.image.failed')} action={retryButton} />;
});
