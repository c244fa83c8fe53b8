import { act, screen } from '@testing-library/react-native';
import { spy } from 'mobx';
import { createSignedInServices, renderApp } from './renderApp.tsx';

test('a tick on the offline Timers tab re-renders only the parts that show the time', async () => {
  const services = await createSignedInServices('member');
  const foregroundListeners: (() => void)[] = [];
  let currentTime = services.deviceClock.getCurrentTime();
  await renderApp(
    {
      ...services,
      fetch: () => Promise.reject(new Error('The phone is offline')),
      deviceClock: { getCurrentTime: () => currentTime },
      subscribeToConnectivity(listener) {
        foregroundListeners.push(listener);
        return () => {};
      },
    },
    '/timers',
  );
  await screen.findByText('15:46 server');
  await screen.findByText(/^Offline/);
  const renderedNames = new Set<string>();
  const stopSpying = spy((event) => {
    if (event.type === 'reaction' && event.name.startsWith('observer')) renderedNames.add(event.name);
  });

  // A return to the foreground ticks the second and the minute.
  currentTime = '2027-01-15T17:47:00.000Z';
  await act(async () => foregroundListeners.forEach((listener) => listener()));
  stopSpying();

  expect(screen.getByText('15:47 server')).toBeOnTheScreen();
  expect(renderedNames).toEqual(new Set(['observerCountdown', 'observerElapsedArc', 'observerServerTimeChip']));
});
