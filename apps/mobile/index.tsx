import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from './src/App.tsx';
import { createNativeServices } from './src/native/createNativeServices.ts';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server when the app is built');

const services = createNativeServices(apiUrl);
registerRootComponent(() => <App services={services} />);
