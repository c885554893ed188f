import {
  accountsApi,
  alarmsApi,
  logbookApi,
  pushApi,
} from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { act, eventOf, minutesAgo, newRailway } from '../support/railway';

test('an empty filter is no filter', async () => {
  const { raise, alarms } = await newRailway();
  const { id } = await raise();
  const blank = {
    state: '',
    severity: '',
    from: '',
    to: '',
    cursor: '',
    limit: '',
  };
  expect(await alarms(blank)).toMatchObject([{ id }]);
});

test('null stands for an optional field that is left out', async () => {
  const { maintainer, manager } = await newRailway();
  const common = { id: null, assetId: 'P1', occurredAt: null, sentAt: null };
  const alarm = await maintainer.call(alarmsApi.report, {
    body: {
      ...common,
      faultCode: null,
      severity: 'minor',
      description: 'Loose',
    },
  });
  const entry = await maintainer.call(logbookApi.create, {
    body: { ...common, text: 'Tightened', photoUrls: null, guidedPath: null },
  });
  const closed = await act(manager, 'close', alarm, {
    resolutionNote: null,
    guidedPath: null,
  });

  expect(entry).toMatchObject({ photoUrls: [], guidedPath: [] });
  expect(closed.body).toMatchObject({ faultCode: 'REPORTED', state: 'closed' });
});

test('null is refused where a value is needed, or cannot be removed', async () => {
  const { raise, manager } = await newRailway();
  const close = await act(manager, 'close', await raise(), {
    resolutionCode: null,
  });
  const patch = await manager.send(accountsApi.updateMe, {
    body: { language: null },
  });
  expect(close.body.detail).toMatch(/^resolutionCode: /);
  expect(patch.body.detail).toMatch(/^language: /);
});

test('a time is read however its offset is written', async () => {
  const { post, alarms, manager } = await newRailway();
  const day = minutesAgo(2 * 24 * 60).slice(0, 10);
  const times = [
    `${day}T10:30:00+0100`,
    `${day}T10:30:00+01`,
    `${day}T10:30+01:00`,
    `${day} 10:30:00 +0100`,
    `${day}T04:00:00,000-05:30`,
    `${day}T09:30:00.000000000Z`,
  ];
  await post(...times.map((at) => eventOf('raise', { at, faultCode: at })));
  expect((await alarms()).map(({ raisedAt }) => raisedAt)).toEqual(
    times.map(() => `${day}T09:30:00.000Z`),
  );

  const unescaped = await manager.request(
    `/api/alarms?to=${day}T10:29:00+01:00`,
  );
  expect(await unescaped.json()).toMatchObject({ items: [] });
});

test.each(['2025-03-01T10:30:00', '2025-02-30T10:30:00Z', '2025-03-01'])(
  '%s is no time, and the reply shows one',
  async (at) => {
    const { post } = await newRailway();
    const { rejected } = await post(eventOf('raise', { at }));
    expect(rejected[0].detail).toMatch(
      /^at: Not a time with an offset, [^;]+$/,
    );
  },
);

test('a push token too large for its index is refused', async () => {
  const { maintainer } = await newRailway();
  const token = String.fromCharCode(
    ...Array.from({ length: 1000 }, (_, at) => 0x4e00 + at * 17),
  );
  const { body } = await maintainer.send(pushApi.registerToken, {
    body: { token, platform: 'ios' },
  });
  expect(body).toMatchObject({
    status: 400,
    detail: 'token: Must be plain ASCII',
  });
});
