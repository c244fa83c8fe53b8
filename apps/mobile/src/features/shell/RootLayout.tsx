import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initializeI18n } from '../../i18n/i18n.ts';
import { useServices } from '../../services.ts';
import { SessionStore } from '../../sync/SessionStore.ts';
import { DialogHost } from '../../ui/dialogs.tsx';
import { colors } from '../../ui/theme.ts';
import { useAppFonts } from '../../ui/useAppFonts.ts';
import { NotificationProvider } from '../notifications/NotificationProvider.tsx';
import { SessionContext } from './contexts.ts';
import { createNoticeToast } from './noticeToast.ts';
import { STACK_OPTIONS } from './stackOptions.ts';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

/** Without an explicit redirect, the navigator falls back to its first open route by name, which is `(account)`. */
const HOME_ROUTES = {
  active: '(alliance)',
  signedOut: '(signedOut)',
  withoutAlliance: '(withoutAlliance)',
  pending: 'pending',
} as const;

initializeI18n();
void SplashScreen.preventAutoHideAsync();

/** Starts a session for the life of the component. A failed start is thrown to the error boundary. */
function useStartedSession(): SessionStore {
  const services = useServices();
  const [session] = useState(
    () => new SessionStore(services, (notice) => services.showToast(createNoticeToast(notice))),
  );
  const [startError, setStartError] = useState<unknown>();
  useEffect(() => {
    session.start().catch(setStartError);
    return () => void session.stop();
  }, [session]);
  if (startError) throw startError;
  return session;
}

export const RootLayout = observer(function RootLayout(): ReactElement | null {
  const session = useStartedSession();
  const { status } = session.state;
  const isReady = useAppFonts() && status !== 'starting';
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);
  // The navigator mounts only now, so that its guards do not discard a deep link while the session loads.
  if (!isReady) return null;
  const homeRoute = HOME_ROUTES[status];

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <SessionContext value={session}>
            <StatusBar style="light" />
            <NotificationProvider>
              <DialogHost>
                <Stack screenOptions={STACK_OPTIONS}>
                  <Stack.Protected guard={status === 'active'} redirectTo={homeRoute}>
                    <Stack.Screen name="(alliance)" />
                  </Stack.Protected>
                  <Stack.Protected guard={status === 'signedOut'} redirectTo={homeRoute}>
                    <Stack.Screen name="(signedOut)" />
                  </Stack.Protected>
                  <Stack.Protected guard={status === 'withoutAlliance'} redirectTo={homeRoute}>
                    <Stack.Screen name="(withoutAlliance)" />
                  </Stack.Protected>
                  <Stack.Protected guard={status === 'pending'} redirectTo={homeRoute}>
                    <Stack.Screen name="pending" />
                  </Stack.Protected>
                  <Stack.Protected guard={status !== 'signedOut'} redirectTo={homeRoute}>
                    <Stack.Screen name="(account)" />
                  </Stack.Protected>
                </Stack>
              </DialogHost>
            </NotificationProvider>
          </SessionContext>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
});
