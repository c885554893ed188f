import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { accountsApi } from '@fault-tracker/contract';

import { clientOf } from '../../apps/server/test/support/client';
import { button, expect, test as base } from '../support';
import { runCommand, startServer } from '../support/cli';

export const PASSWORD = 'a-long-password';

/** Tests against `serve`, each with a new organisation and its console open. */
export const test = base.extend({
  installation: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'fault-tracker-'));
      const { url, stop } = await startServer(['serve'], {
        DATA_DIR,
        MMS_ALLOWED_HOSTS: 'maximo.test',
      });
      await use({ url, DATA_DIR });
      await stop();
      await rm(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ installation }, use) => use(installation.url),
  viewport: { width: 1200, height: 800 },
  adminEmail: [
    async ({ installation: { DATA_DIR }, page }, use) => {
      const id = randomUUID();
      const email = `${id}@example.test`;
      await runCommand(['init', '--org', `Railway ${id}`, '--admin', email], {
        DATA_DIR,
        ADMIN_PASSWORD: PASSWORD,
      });
      await page.goto('/console');
      await signInAs(page, email);
      await expect(link(page, 'Users')).toBeVisible();
      await use(email);
    },
    { auto: true },
  ],
});

export const field = (scope, label) => scope.getByLabel(label, { exact: true });

export const link = (page, name) =>
  page.getByRole('link', { name, exact: true });

/** Fills in the sign-in form of the console or of the app. */
export async function signInAs(page, email, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

export async function apiAs(url, email) {
  const { accessToken } = await clientOf(url).call(accountsApi.signIn, {
    body: { email, password: PASSWORD },
  });
  return clientOf(url, accessToken);
}

export async function pickFile(page, buttonName, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(file);
}

/** Takes the wizard as far as the preview. */
export async function previewImport(page, file, choices) {
  await link(page, 'Import assets').click();
  await pickFile(page, 'Choose a file', file);
  for (const [label, choice] of Object.entries(choices)) {
    await field(page, label).selectOption({ label: choice });
  }
  await button(page, 'Preview').click();
}
