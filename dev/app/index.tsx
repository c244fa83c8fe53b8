import '@expo/metro-runtime';
import { App } from '@alliance/mobile/App';
import { createNativeServices } from '@alliance/mobile/native/createNativeServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

// The dev server runs on the computer that serves this bundle.
const [host] = Constants.expoConfig?.hostUri?.split(':') ?? ['localhost'];
const services = createNativeServices(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`);
registerRootComponent(() => <App services={services} />);
