import { hiveImages, hivePins } from '@alliance/core/hive/tables';
import type { Surface } from '@alliance/core/hive/surface';
import { router } from 'expo-router';
import { t } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Hexagon from 'lucide-react-native/icons/hexagon';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImageUp from 'lucide-react-native/icons/image-up';
import Share from 'lucide-react-native/icons/share';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Button, IconButton } from '../../ui/Button.tsx';
import { useDialogs } from '../../ui/dialogs.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { StackHeader } from '../../ui/headers.tsx';
import { Screen, ScreenFrame } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { HiveWorkspace } from './HiveWorkspace.tsx';
import { useHiveImage } from './useHiveImage.ts';
import { useImageActions } from './useImageActions.ts';

export const HiveScreen = observer(function HiveScreen(): ReactElement {
  const { view, isOfficer, isOffline } = useAlliance();
  const { showMenu } = useDialogs();
  const [surfaceKind, setSurfaceKind] = useState<Surface['kind']>('image');
  const imageState = useHiveImage();
  const { isUploading, errorMessage, uploadImage, removeImage } = useImageActions(() => setSurfaceKind('image'));
  const hasImage = view.get(hiveImages, {}) !== undefined;
  const pinCount = view.list(hivePins).length;
  const isEmpty = pinCount === 0 && !hasImage;

  const openLayout = (): void => router.push('/hive/rings');
  const openShare = (): void => router.push(`/hive/share?surface=${surfaceKind}`);

  function openMenu(): void {
    const offlineProps = isOffline && { isDisabled: true, detail: t('common.needsConnection') };
    showMenu({
      title: t('hive.title'),
      items: [
        { label: t('hive.share.title'), icon: Share, onPress: openShare },
        { label: t('hive.layout.action'), detail: t('hive.layout.detail'), icon: Grid3x3, onPress: openLayout },
        {
          label: hasImage ? t('hive.image.replace') : t('hive.image.upload'),
          detail: t('hive.image.detail'),
          icon: ImageUp,
          isDisabled: isUploading,
          onPress: uploadImage,
          ...offlineProps,
        },
        hasImage && {
          label: t('hive.image.remove'),
          icon: ImageOff,
          isDestructive: true,
          onPress: removeImage,
          ...offlineProps,
        },
      ],
    });
  }

  const headerAction = isOfficer ? (
    <IconButton icon={Ellipsis} label={t('common.more')} onPress={openMenu} />
  ) : (
    <IconButton icon={Share} label={t('hive.share.title')} onPress={openShare} />
  );
  const header = (
    <>
      <StackHeader
        title={t('hive.title')}
        subtitle={isEmpty ? undefined : t('hive.pinCount', { count: pinCount })}
        action={!isEmpty && headerAction}
      />
      {isUploading && <Banner icon={ImageUp} message={t('hive.image.uploading')} />}
      <ErrorBanner message={errorMessage} />
    </>
  );

  if (!isEmpty) {
    return (
      <ScreenFrame header={header}>
        <HiveWorkspace surfaceKind={surfaceKind} onChangeSurface={setSurfaceKind} imageState={imageState} />
      </ScreenFrame>
    );
  }
  const message = isOfficer ? t('hive.emptyForOfficer') : t('hive.emptyForMember');
  return (
    <Screen header={header}>
      <EmptyState icon={Hexagon} color="shield" title={t('hive.emptyTitle')} message={message}>
        {isOfficer && (
          <>
            <Button label={t('hive.layout.action')} icon={Grid3x3} onPress={openLayout} />
            <Button
              label={t('hive.image.upload')}
              icon={ImageUp}
              variant="secondary"
              isDisabled={isOffline}
              onPress={uploadImage}
            />
            {isOffline && (
              <Text variant="caption" color="textMuted" align="center">
                {t('hive.image.needsConnection')}
              </Text>
            )}
          </>
        )}
      </EmptyState>
    </Screen>
  );
});
