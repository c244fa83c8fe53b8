import { t } from 'i18next';
import ImageOff from 'lucide-react-native/icons/image-off';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useServices } from '../../services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Text } from '../../ui/Text.tsx';
import { ErrorBanner } from '../shared/ErrorBanner.tsx';
import { useAlliance } from '../shell/contexts.ts';
import { getKnownAllowance } from './scanRequests.ts';

interface ScanNoticesProps {
  readonly isPhotoAccessDenied: boolean;
  readonly errorMessage?: string;
}

export function ScanNotices({ isPhotoAccessDenied, errorMessage }: ScanNoticesProps): ReactElement {
  const { imagePicker } = useServices();
  const settingsButton = (
    <Button
      label={t('scans.pick.openSettings')}
      variant="secondary"
      isSmall
      onPress={imagePicker.openPermissionSettings}
    />
  );
  return (
    <>
      {isPhotoAccessDenied && (
        <Banner icon={ImageOff} color="accent" message={t('scans.pick.denied')} action={settingsButton} />
      )}
      <ErrorBanner message={errorMessage} />
    </>
  );
}

/** The line under a step's main button: why it is disabled, or else the allowance. */
export const FooterNote = observer(function FooterNote(): ReactElement | null {
  const alliance = useAlliance();
  const allowance = getKnownAllowance(alliance);
  const isUsedUp = allowance !== undefined && allowance.usedCount >= allowance.limit;
  const allowanceText = allowance && t(isUsedUp ? 'scans.allowanceUsed' : 'scans.allowance', allowance);
  const text = alliance.isOffline ? t('scans.offline') : allowanceText;
  if (!text) return null;
  return (
    <Text variant="caption" color={alliance.isOffline || isUsedUp ? 'accent' : 'textSecondary'} align="center">
      {text}
    </Text>
  );
});
