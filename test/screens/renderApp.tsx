import { ServicesContext, type Services } from '@alliance/mobile/services';
import { SessionStore } from '@alliance/mobile/sync/SessionStore';
import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { DEMO_LOGINS, DEMO_PASSWORD, type DemoLogin } from '../../dev/demo/logins.ts';
import { createScreenServices } from './createScreenServices.ts';

export const ROUTE_DIRECTORY = 'apps/mobile/src/app';

configure({ asyncUtilTimeout: 60_000 });

/** Returns the services of a phone on which `login` has signed in and synchronized. */
export async function createSignedInServices(login: DemoLogin): Promise<Services> {
  const services = createScreenServices();
  const session = new SessionStore(services, () => {});
  await session.start();
  await session.signIn('/auth/sign-in', { email: DEMO_LOGINS[login].email, password: DEMO_PASSWORD });
  if (session.state.status === 'active') await session.state.alliance.refresh();
  await session.stop();
  return services;
}

export async function renderApp(services: Services, initialUrl: string): Promise<void> {
  await renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // renderRouter turns on fake timers, under which the real server would never answer in time.
  jest.useRealTimers();
}
