import type { ServerServices } from '@alliance/server/serverContext';
import { FakeMailer } from './FakeMailer.ts';

export interface FakeServices extends Omit<ServerServices, 'clock'> {
  readonly mailer: FakeMailer;
}

/** The stand-ins for outside services, shared by the dev server and the tests. */
export function createFakeServices(): FakeServices {
  return {
    mailer: new FakeMailer(),
  };
}
