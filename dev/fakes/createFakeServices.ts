import type { ServerServices } from '@alliance/server/serverContext';
import { FakeDiscordSender } from './FakeDiscordSender.ts';
import { FakeMailer } from './FakeMailer.ts';
import { FakePushSender } from './FakePushSender.ts';
import { FakeScanReader } from './FakeScanReader.ts';

export interface FakeServices extends Omit<ServerServices, 'clock'> {
  readonly discordSender: FakeDiscordSender;
  readonly mailer: FakeMailer;
  readonly pushSender: FakePushSender;
  readonly scanReader: FakeScanReader;
}

/** The stand-ins for outside services, shared by the dev server and the tests. */
export function createFakeServices(): FakeServices {
  return {
    discordSender: new FakeDiscordSender(),
    mailer: new FakeMailer(),
    pushSender: new FakePushSender(),
    scanReader: new FakeScanReader(),
  };
}
