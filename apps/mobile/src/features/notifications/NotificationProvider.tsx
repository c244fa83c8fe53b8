import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../services.ts';
import { useSession } from '../shell/contexts.ts';
import { NotificationStore } from './NotificationStore.ts';

const NotificationContext = createContext<NotificationStore | null>(null);

export function useNotifications(): NotificationStore {
  const store = use(NotificationContext);
  if (!store) throw new Error('useNotifications was called outside NotificationProvider');
  return store;
}

/** Outlives the alliance's screens, so that it can clear the device after a sign-out. */
export function NotificationProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const services = useServices();
  const session = useSession();
  const [store] = useState(() => new NotificationStore(services, session));
  useEffect(() => store.start(), [store]);
  return <NotificationContext value={store}>{children}</NotificationContext>;
}

/** Opens the route of a tapped notification. Render it after the alliance's navigator, which a cold start waits for. */
export const TappedNotificationOpener = observer(function TappedNotificationOpener(): null {
  const store = useNotifications();
  const hasTappedPath = store.tappedPath !== null;
  useEffect(() => {
    const path = hasTappedPath ? store.takeTappedPath() : null;
    if (path !== null) router.navigate(path);
  }, [store, hasTappedPath]);
  return null;
});
