import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { ScreenFrame } from '../../ui/Screen.tsx';

/** The error boundary. It replaces the root layout, so it cannot use that layout's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <ScreenFrame header={null}>
      <EmptyState icon={TriangleAlert} color="danger" title={t('shell.crash.title')} message={t('shell.crash.message')}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </ScreenFrame>
  );
}
