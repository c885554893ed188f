import { readFile, writeFile } from 'node:fs/promises';

import { guidesApi } from '@fault-tracker/contract';
import { adminGuidesApi } from '@fault-tracker/contract/admin';

import { button, expect, expectAccessible, text } from '../support';
import { apiAs, field, link, pickFile, test } from './support';

const faultCode = 'LAMP/DARK 1.2';

test('a guide is checked, kept until saved, exported and imported', async ({
  page,
  baseURL,
  adminEmail,
}) => {
  const admin = await apiAs(baseURL, adminEmail);
  const stored = () => admin.call(guidesApi.get, { params: { faultCode } });
  const answer = (number) =>
    page.getByRole('group', { name: `Answer ${number}`, exact: true });

  await link(page, 'New guide').click();
  await field(page, 'Fault code').fill(faultCode);
  await field(page, 'Kind of step').selectOption('Measured value');
  await field(page, 'Question').fill('Measure the supply');
  await field(page, 'Unit').fill('V');
  await field(answer(1), 'To').pressSequentially('10,05');
  await field(answer(2), 'From').fill('11');
  await field(answer(2), 'To').fill('13');
  await field(answer(3), 'From').fill('13');
  await field(page, 'Kind of step').selectOption('Choice');
  await field(page, 'Kind of step').selectOption('Measured value');
  await field(page, 'Texts in').selectOption('German');
  await field(page, 'Question').fill('Versorgung messen');

  await test.step('a reload loses nothing, and a gap is named', async () => {
    await page.reload();
    await button(page, 'Save guide').click();
    await expect(page.getByRole('alert')).toContainText('between 10.05 and 11');
    await expectAccessible(page);
    await field(answer(2), 'From').fill('10.05');
    await button(page, 'Save guide').click();
    await expect(link(page, 'Edit')).toBeVisible();
    expect((await stored()).nodes).toMatchObject([
      {
        question: 'Measure the supply',
        translations: { de: { question: 'Versorgung messen' } },
      },
    ]);
  });

  const download = page.waitForEvent('download');
  await button(page, 'Export all').click();
  const exported = await (await download).path();

  await test.step("a colleague's newer version is not replaced unasked", async () => {
    await link(page, 'Edit').click();
    await field(page, 'Unit').fill('mV');
    await admin.call(adminGuidesApi.save, {
      body: { guide: { ...(await stored()), example: true } },
    });
    await page.reload();
    await button(page, 'Save guide').click();
    await button(page, 'Replace it with mine').click();
    await expect
      .poll(stored)
      .toMatchObject({ example: false, nodes: [{ unit: 'mV' }] });
  });

  // The file replaces the guide, although its code is in other letter case.
  const json = await readFile(exported, 'utf8');
  await writeFile(exported, json.replace(faultCode, faultCode.toLowerCase()));
  await pickFile(page, 'Import JSON', exported);
  await expect(
    page.getByRole('alert', { name: 'These guides are replaced' }),
  ).toContainText(faultCode);
  await button(page, 'Import').click();
  await expect(text(page, '0 new, 1 updated, 0 unchanged.')).toBeVisible();
  expect((await stored()).nodes).toMatchObject([{ unit: 'V' }]);

  await test.step('changed English outdates its translation, in a duplicate too', async () => {
    await link(page, 'Duplicate').click();
    await field(page, 'Fault code').fill('COPY');
    await field(page, 'Question').fill('Measure the supply at F7');
    await button(page, 'Save guide').click();
    await expect(text(page, 'German outdated')).toBeVisible();

    await link(page.getByRole('row', { name: 'COPY' }), 'Edit').click();
    await field(page, 'Texts in').selectOption('German');
    await button(page, 'Confirm German').click();
    await button(page, 'Save guide').click();
    await expect(link(page, 'Edit')).toHaveCount(2);
    await expect(text(page, 'German outdated')).toBeHidden();
  });
});
