import { appendFile, writeFile } from 'node:fs/promises';

import { button, expect, expectAccessible, text } from '../support';
import { field, link, pickFile, previewImport, test } from './support';

/** Holds the next write to an address until the result is called. */
async function holdWrite(page, address, answer) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(address, async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    await released;
    return answer(route);
  });
  return release;
}

test('the console loses no input, secret or error', async ({ page }, info) => {
  await test.step('a file that is corrected halfway keeps its mapping', async () => {
    const file = info.outputPath('register.csv');
    await writeFile(file, 'Anlage,lat,lng\nPoints 12,54.1,9.1\n');
    await previewImport(page, file, { Name: 'Anlage' });
    await expect(button(page, 'Import 1 asset')).toBeVisible();
    await appendFile(file, 'Points 13,54.2,9.2\n');
    await button(page, 'Back to the columns').click();
    await button(page, 'Preview').click();
    await expect(page.getByRole('alert')).toContainText('has changed since');
    await expectAccessible(page);

    await button(page, 'Choose another file').click();
    await pickFile(page, 'Choose a file', file);
    await button(page, 'Preview').click();
    await expect(button(page, 'Import 2 assets')).toBeVisible();
  });

  await test.step('a failure is shown after its page was left', async () => {
    const fail = await holdWrite(page, '**/api/**', (route) => route.abort());
    await button(page, 'Import 2 assets').click();
    await link(page, 'Monitoring feed').click();
    await expect(text(page, 'Rejected events')).toBeVisible();
    fail();
    await expect(page.getByText('cannot be reached')).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
  });

  await test.step('a dialog outlasts Back, and its own write', async () => {
    await button(page, 'New feed key').click();
    await field(page, 'Name').fill('Control centre');
    await page.evaluate(() => history.back());
    await button(page, 'Stay').click();

    const pass = await holdWrite(page, '**/api/**', (route) =>
      route.continue(),
    );
    await button(page, 'Make the key').click();
    await expect(button(page, 'Cancel')).toBeDisabled();
    await expect(button(page, 'Close')).toBeDisabled();
    pass();
    await expect(field(page, 'Feed key')).toHaveValue(/^feed_/);
  });
});
