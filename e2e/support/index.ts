import { test as base, expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import {
  type Account,
  type DemoServer,
  emailOf,
  PASSWORD,
  startDemoServer,
} from './demo-server';

export { expect };
export * from './demo-server';

export const test = base.extend<
  object,
  { server: DemoServer; serverSettings: Record<string, string> }
>({
  /** A file that sets these with `test.use` gets a server of its own. */
  serverSettings: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverSettings }, use) => {
      const server = await startDemoServer(serverSettings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export async function submitSignIn(page: Page, account: Account) {
  await page.getByLabel('E-mail', { exact: true }).fill(emailOf(account));
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
}

/** Signs in through the form, waits for the first sync, and opens `path`. */
export async function signIn(
  page: Page,
  account: Account = 'maintainer',
  path = '/',
) {
  await page.goto('/');
  await submitSignIn(page, account);
  await expect(page.getByText(/^Synced /)).toBeVisible();
  if (path !== '/') await page.goto(path);
}

export const button = (scope: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** Text on the screen in front: those behind it stay in the document. */
export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content, { exact: true }).filter({ visible: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

/** Fails on any breach of WCAG 2.1 AA that axe can find. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const breaches = () =>
    page.evaluate(async () => {
      const { violations } = await globalThis.axe.run({
        runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      });
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
    });
  // Contrast is off for as long as a press fades.
  await expect.poll(breaches).toEqual([]);
}
