import { randomUUID } from 'node:crypto';

import { alarmsApi } from '@fault-tracker/contract';
import { assetAdminApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { act, eventOf, newRailway } from '../support/railway';

const report = { assetId: 'P1', severity: 'major', description: 'Bent rod' };

test('a report counts in the status until it is closed', async () => {
  const { maintainer, manager, post, statusOf } = await newRailway();
  const alarm = await maintainer.call(alarmsApi.report, { body: report });
  expect(alarm).toMatchObject({ source: 'manual', faultCode: 'REPORTED' });
  expect(await statusOf('north')).toBe('degraded');

  await post(eventOf('clear', { faultCode: 'REPORTED' }));
  expect(await statusOf('P1')).toBe('degraded');
  const { body: closed } = await act(manager, 'close', alarm);
  expect(closed.clearedAt).toBe(closed.closedAt);
  expect(await statusOf('P1')).toBe('ok');
});

test("the phone's id makes one alarm, and is nobody else's to use", async () => {
  const { maintainer, colleague, alarms } = await newRailway();
  const body = { ...report, id: randomUUID() };
  await maintainer.call(alarmsApi.report, { body });
  await maintainer.call(alarmsApi.report, { body });
  expect((await colleague.send(alarmsApi.report, { body })).status).toBe(400);
  expect(await alarms()).toMatchObject([{ id: body.id }]);
});

test.each([
  ['X9', 404],
  ['north', 400],
])('a report on %s is refused', async (assetId, status) => {
  const { maintainer } = await newRailway();
  const body = { ...report, assetId };
  expect((await maintainer.send(alarmsApi.report, { body })).status).toBe(
    status,
  );
});

test('a retired asset takes a report only once it is back in service', async () => {
  const { admin, maintainer, alarms } = await newRailway();
  const setRetired = (retired) =>
    admin.call(assetAdminApi.update, {
      params: { id: 'P1' },
      body: { retired },
    });
  const request = { body: { ...report, id: randomUUID() }, key: 'queued' };

  await setRetired(true);
  expect((await maintainer.send(alarmsApi.report, request)).body).toMatchObject(
    { status: 400, reason: 'retired_asset' },
  );
  expect(await alarms()).toEqual([]);

  await setRetired(false);
  await maintainer.call(alarmsApi.report, request);
  expect(await alarms()).toMatchObject([{ id: request.body.id }]);
});
