import { readdirSync } from 'node:fs';
import type { Services } from '@alliance/mobile/services';
import { screen, waitFor } from '@testing-library/react-native';
import { createScreenServices } from './createScreenServices.ts';
import { createSignedInServices, renderApp, ROUTE_DIRECTORY } from './renderApp.tsx';

const MATCH_TAB_NAMES = ['signups', 'roster', 'map', 'briefing', 'results'];

/** Returns a link for each value of the dynamic segments in `pattern`. */
function expandPattern(pattern: string): string[] {
  const [segment, name = ''] = /\[(\w+)\]/.exec(pattern) ?? [];
  if (!segment) return [pattern];
  const values = nodeRuntime.demoServer.routeParameters[name];
  if (!values?.length) throw new Error(`getRouteParameters has no value for ${segment} in ${pattern}`);
  return values.flatMap((value) => expandPattern(pattern.replace(segment, value)));
}

/** Lists the routes of a group from its files, so that a new screen is covered without a change here. */
function listPatterns(groupName: string): string[] {
  return readdirSync(`${ROUTE_DIRECTORY}/${groupName}`, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName.replace(/\(\w+\)\//, '').replace(/\/?(index)?\.tsx$/, '')}`);
}

async function expectRendered(services: Services, pattern: string): Promise<void> {
  for (const link of expandPattern(pattern)) {
    await renderApp(services, link);
    await screen.findAllByRole('heading');
    await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
    expect(screen.queryByText(/^(Something went wrong|Nothing here)$/)).toBeNull();
    await screen.unmount();
  }
}

test.each(listPatterns('(signedOut)'))('renders %s when signed out', (pattern) =>
  expectRendered(createScreenServices(), pattern),
);

describe('for an R5', () => {
  let services: Services;
  beforeAll(async () => {
    services = await createSignedInServices('leader');
  });

  const matchTabPatterns = MATCH_TAB_NAMES.map((name) => `/matches/[matchId]?tab=${name}`);
  test.each([...listPatterns('(alliance)'), ...listPatterns('(account)'), ...matchTabPatterns])(
    'renders %s',
    (pattern) => expectRendered(services, pattern),
  );
});
