import { seedDemo } from '../../dev/demo/seedDemo.ts';
import { FakeClock } from '../../dev/fakes/FakeClock.ts';
import { Demo } from '../browser/Demo.ts';
import { DEMO_TIME } from '../browser/demoTime.ts';
import { TestServer } from '../support/TestServer.ts';
import { getRouteParameters } from './getRouteParameters.ts';

const server = await TestServer.start({ clock: new FakeClock(DEMO_TIME) });
await seedDemo(server.context);
process.once('disconnect', () => void server.close());
process.send?.({
  url: server.url,
  currentTime: DEMO_TIME,
  routeParameters: await getRouteParameters(await Demo.open(server)),
});
