import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function subscribeToConnectivity(listener: () => void): () => void {
  let networkType: string | undefined;
  // NetInfo reports once on subscribing, and again for details such as signal strength.
  const unsubscribeFromNetwork = addNetworkListener(({ type }) => {
    if (networkType !== undefined && type !== networkType) listener();
    networkType = type;
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
