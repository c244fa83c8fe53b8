import { test as baseTest, expect } from '@playwright/test';
import { DEMO_LOGINS, DEMO_PASSWORD, type DemoLogin } from '../../dev/demo/logins.ts';
import { FakeClock } from '../../dev/fakes/FakeClock.ts';
import { TestServer } from '../support/TestServer.ts';
import { Demo } from './Demo.ts';
import { DEMO_TIME } from './demoTime.ts';
import { Phone } from './Phone.ts';

interface Fixtures {
  /** A server with its own copy of the demo database. Its clock runs on from `DEMO_TIME`. */
  server: TestServer;
  demo: Demo;
  /** Opens a phone: signed out, or signed in as `login` and then at the deep link `link`. */
  openPhone: (login?: DemoLogin, link?: string) => Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  async server({}, provide) {
    const server = await TestServer.start({ clock: new FakeClock(DEMO_TIME, { isRunning: true }) });
    await provide(server);
    await server.close();
  },

  async demo({ server }, provide) {
    await provide(await Demo.open(server));
  },

  async openPhone({ browser, server }, provide, testInfo) {
    const phones: Phone[] = [];
    await provide(async (login, link) => {
      const phone = await Phone.open(browser, server.url, testInfo.project.name === 'screenshots' ? 2 : 1);
      phones.push(phone);
      if (!login) return phone;
      await phone.signIn(DEMO_LOGINS[login].email, DEMO_PASSWORD);
      if (login !== 'pending') await expect(phone.getTab('Events')).toBeVisible();
      if (link) await phone.openLink(link);
      return phone;
    });
    for (const [index, phone] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus)
        await phone.page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await phone.close();
    }
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
  },
});

export { expect };
