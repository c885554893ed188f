import { expect, test } from 'vitest';

import { fates } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { assetRow, syncWith } from './support/network-pages';

test('an update leaves every other record and list as the same object', async () => {
  const railway = await newRailway();
  const [touched, other] = [
    await railway.raise(),
    await railway.raise({ assetId: 'S1', severity: 'minor' }),
  ];
  const phone = await newPhone(railway);
  phone.network.on(/acknowledge/, fates.problem(503, 'unavailable'));
  await phone.act('acknowledge', other);
  await expect.poll(() => phone.view.sendFailures.size).toBe(1);
  const read = ({ alarms, assets, user, colleagues, orgConfig }) => [
    alarms.get(other.id),
    alarms.writesOn(other.id),
    assets.get('S1'),
    assets.children('quarry-signals'),
    assets.layoutVersion,
    user,
    colleagues,
    orgConfig,
  ];
  const before = read(phone.view);

  await railway.raise({ assetId: 'P2' });
  await phone.act('start', touched);
  await phone.core.sync.syncNow();

  expect(phone.view.assets.counts()).toMatchObject({ failed: 2, degraded: 1 });
  read(phone.view).forEach((value, index) => expect(value).toBe(before[index]));
});

test('the asset index follows moves, retirements and statuses', async () => {
  const phone = await newPhone(await newRailway());
  await syncWith(phone, {
    assets: [2, 10, 1].map((number) => assetRow(number)),
  });
  const { assets } = phone.view;
  const ids = (list) => list.map(({ id }) => id);
  expect(ids(assets.children('harbour-points'))).toEqual([
    'P1',
    'P2',
    'A1',
    'A2',
    'A10',
  ]);
  expect(assets.search('sud weiche 1', 9)).toEqual(['A1', 'A10']);
  expect(assets.search('sued harbour', 9)).toEqual(['A1', 'A2', 'A10']);
  expect(assets.search('a1', 1)).toEqual(['A1']);
  expect(assets.counts().ok).toBe(3);

  await syncWith(phone, {
    assets: [
      assetRow(1).with(13, true),
      assetRow(2, 'failed').with(1, 'quarry-signals'),
    ],
  });

  expect(ids(assets.children('harbour-points'))).toEqual(['P1', 'P2', 'A10']);
  expect(ids(assets.ancestors('A2'))).toEqual([
    'north',
    'coast-line',
    'quarry',
    'quarry-signals',
  ]);
  expect(assets.search('weiche 1', 9)).toEqual(['A10']);
  expect(assets.counts()).toMatchObject({ ok: 1, failed: 1 });
});
