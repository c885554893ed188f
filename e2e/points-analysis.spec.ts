import { alarmsApi, pointsApi } from '@fault-tracker/contract';

import { expect, expectAccessible, signIn, test, text } from './support';

const HOUR = 3_600_000;

/** A machine to which the demo's history gave no alarm in the last 30 days. */
async function takeQuietMachine(server, manager) {
  for (;;) {
    const asset = await server.takeAsset('points');
    const params = { assetId: asset.id };
    const { kpis } = await manager.call(pointsApi.analysis, { params });
    if (kpis.repairs + kpis.failures + kpis.downtimeHours === 0) return asset;
  }
}

test('check 9: alarms of 1 h and 3 h in 30 days give MTTR 2.0 h and 99.4 %', async ({
  page,
  server,
}) => {
  const manager = await server.as('manager');
  const asset = await takeQuietMachine(server, manager);
  const now = Date.now();
  const hoursAgo = (hours) => new Date(now - hours * HOUR).toISOString();
  for (const [raised, repaired] of [
    [300, 299],
    [50, 47],
  ]) {
    const fault = { assetId: asset.id, faultCode: `JAMMED-${raised}` };
    const raise = { severity: 'critical', description: 'Jammed' };
    await server.report({
      kind: 'raise',
      ...fault,
      ...raise,
      at: hoursAgo(raised),
    });
    await server.report({ kind: 'clear', ...fault, at: hoursAgo(repaired) });
    const { items } = await manager.call(alarmsApi.list, {
      query: { assetId: asset.id, state: 'current' },
    });
    await manager.call(alarmsApi.close, {
      params: { id: items[0].id },
      body: {
        updatedAt: items[0].updatedAt,
        resolutionCode: 'REPAIRED',
        occurredAt: hoursAgo(repaired),
        sentAt: new Date().toISOString(),
      },
    });
  }

  await signIn(page, 'manager', `/asset/${asset.id}`);
  await page.getByRole('button', { name: 'Points Analysis' }).click();

  const figure = (name) => page.getByRole('listitem').filter({ hasText: name });
  await expect(figure('MTTR')).toContainText('2.0 h');
  await expect(figure('MTBF')).toContainText('360.0 h');
  await expect(figure('Availability')).toContainText('99.4 %');

  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(figure('MTTR')).toContainText('3.0 h');
});

test('a wearing machine shows its risk, the reasons and its throws', async ({
  page,
}) => {
  await signIn(page, 'manager', '/asset/AJ-214A/points');

  await expect(text(page, 'High risk')).toBeVisible();
  await expect(
    text(page, 'Throws to normal are slower than usual'),
  ).toBeVisible();
  const chart = page.getByRole('img', { name: /^Throw time/ });
  await expect(chart.locator('path')).toHaveCount(2);
  await expectAccessible(page);
});
