import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesContext, type Services } from './services.ts';

// The routes belong to this component, so every entry point gets the same ones.
const routes = require.context('./app', true, /\.tsx$/);

export function App({ services }: { readonly services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
