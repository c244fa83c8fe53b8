import { screen, waitFor } from '@testing-library/react-native';
import { spy } from 'mobx';
import { createSignedInServices, renderApp } from './renderApp.tsx';

/** Resolves after the screen's two countdowns have rendered twice, with every observer that rendered meanwhile. */
async function listRenderedObservers(): Promise<string[]> {
  const names: string[] = [];
  const stopSpying = spy((event) => {
    if (event.type === 'reaction' && event.name.startsWith('observer')) names.push(event.name);
  });
  await waitFor(() => expect(names.filter((name) => name === 'observerCountdown').length).toBeGreaterThanOrEqual(4));
  stopSpying();
  return [...new Set(names)];
}

test('a tick on the Timers tab re-renders only the countdowns', async () => {
  await renderApp(await createSignedInServices('member'), '/timers');
  await screen.findByText('Arms Race · 4 of 6');

  // The first synchronization also renders.
  await waitFor(async () => expect(await listRenderedObservers()).toEqual(['observerCountdown']));
});
