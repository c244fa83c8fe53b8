import path from 'node:path';
import { expect, type Browser, type Locator, type Page } from '@playwright/test';
import { NetworkProxy } from './NetworkProxy.ts';

const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };

/** The app's browser preview, with a network connection of its own. Its locators skip screens lower in the stack. */
export class Phone {
  readonly page: Page;
  /** Uncaught exceptions and console errors of the app. */
  readonly errors: string[] = [];
  private readonly proxy: NetworkProxy;

  private constructor(page: Page, proxy: NetworkProxy) {
    this.page = page;
    this.proxy = proxy;
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isNetworkFailure = /^(Failed to load resource|WebSocket connection)/.test(message.text());
      if (message.type() === 'error' && !isNetworkFailure) this.errors.push(message.text());
    });
  }

  static async open(browser: Browser, serverUrl: string, deviceScaleFactor: number): Promise<Phone> {
    const proxy = new NetworkProxy(serverUrl);
    const context = await browser.newContext({
      baseURL: process.env.PREVIEW_URL,
      viewport: DEFAULT_VIEWPORT,
      deviceScaleFactor,
      locale: 'en-GB',
      timezoneId: 'Europe/Berlin',
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await context.addInitScript((apiUrl) => sessionStorage.setItem('apiUrl', apiUrl), await proxy.listen());
    const phone = new Phone(await context.newPage(), proxy);
    await phone.page.goto('/');
    return phone;
  }

  /** A string matches a part of the button's text, since a row's name includes its subtitle. */
  getButton(name: string | RegExp, options?: { exact: boolean }): Locator {
    return this.filterReachable(this.page.getByRole('button', { name, ...options }));
  }

  getTab(name: string): Locator {
    return this.filterReachable(this.page.getByRole('tab', { name, exact: true }));
  }

  getField(label: string): Locator {
    return this.filterReachable(this.page.getByLabel(label, { exact: true }));
  }

  /** A string must equal the whole text. */
  getText(text: string | RegExp): Locator {
    return this.filterReachable(this.page.getByText(text, { exact: true }));
  }

  async signIn(email: string, password: string): Promise<void> {
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.getButton('Sign in', { exact: true }).click();
    await expect(this.getField('Password')).toBeHidden();
  }

  /** Starts the app at a deep link. */
  async openLink(link: string): Promise<void> {
    await this.page.goto(link);
  }

  /** Resolves once the writes that the app has started are stored, which takes the preview longer than a phone. */
  async waitUntilStored(): Promise<void> {
    await this.page.evaluate(
      () =>
        new Promise((resolve) => {
          const request = indexedDB.open('keyval-store');
          // A transaction completes after every earlier one on the same object store.
          request.addEventListener('success', () =>
            request.result.transaction('keyval', 'readwrite').addEventListener('complete', () => resolve(null)),
          );
        }),
    );
  }

  /** Kills the app and opens it again on the same screen. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    this.proxy.setOffline(isOffline);
    await this.resume();
  }

  /** Brings the app to the foreground. It synchronizes, and so picks up a change to the server's clock. */
  async resume(): Promise<void> {
    await this.page.evaluate(() => dispatchEvent(new Event('focus')));
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Saves `screenshots/<name>.png`, and the same screen at 320 points in `screenshots/narrow/`. */
  async capture(name: string): Promise<void> {
    await this.saveScreenshot(`${name}.png`);
    await this.page.setViewportSize(NARROW_VIEWPORT);
    await this.saveScreenshot(`narrow/${name}.png`);
    await this.page.setViewportSize(DEFAULT_VIEWPORT);
  }

  async close(): Promise<void> {
    await this.page.context().close();
    this.proxy.close();
  }

  /** An unfocused tab, and a screen behind a dialog, stay laid out although the player cannot reach them. */
  private filterReachable(locator: Locator): Locator {
    return locator.and(this.page.locator(':not([inert] *, [aria-hidden="true"] *)')).filter({ visible: true });
  }

  private async saveScreenshot(fileName: string): Promise<void> {
    // Virtualized lists and charts measure themselves over the next few frames.
    await this.page.evaluate(async () => {
      for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) await new Promise(requestAnimationFrame);
    });
    await this.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName), animations: 'disabled' });
  }
}
