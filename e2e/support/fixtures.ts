import {test as baseTest, expect, type BrowserContext} from '@playwright/test';
import type {UserAccount} from '../../domain/documents/user';
import {createSharedBackend} from '../../dev/testing/sharedBackend';
import type {TestBackend} from '../../dev/testing/TestBackend';
import {Phone} from './Phone';

interface Fixtures {
  backend: TestBackend;
  /** Opens the app on a new device, signed in as `user` or signed out. */
  openPhone(user: UserAccount | null): Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  backend: async ({}, provide) => {
    const backend = await createSharedBackend();
    await provide(backend);
    await backend.dispose();
  },
  openPhone: async ({browser, backend}, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async user => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.message));
      await page.goto('/device.html');
      await page.waitForFunction(() => window.oyenko !== undefined);
      if (user) {
        const token = await backend.createSignInToken(user);
        await page.evaluate(async value => void (await window.oyenko!.signIn(value)), token);
      }
      return new Phone(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export {expect};
