import { mmsInputSchema } from '@fault-tracker/contract/admin';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';

import { cutText } from '../../src/core/cut-text';
import { maximo } from '../../src/features/work-orders/systems/maximo';
import { sap } from '../../src/features/work-orders/systems/sap';
import {
  loopbackHttp,
  sampleOrder,
  SYSTEMS,
} from '../support/work-order-systems';

async function connect({ start }, changes = {}) {
  const standIn = await start();
  onTestFinished(standIn.close);
  const settings = mmsInputSchema.parse({ ...standIn.settings, ...changes });
  const system =
    settings.type === 'adapterA'
      ? maximo(settings, settings.apiKey, loopbackHttp())
      : sap(settings, settings.password, loopbackHttp());
  return { standIn, system };
}

const textOf = ({ fields }) => Object.values(fields).join('\n');

describe.each(SYSTEMS)('$name', (kind) => {
  test('finds the order that it created, with the whole story', async () => {
    const { standIn, system } = await connect(kind);
    const order = sampleOrder();
    expect(await system.search(order.reference)).toEqual([]);
    const { number } = await system.create(order);
    expect(await system.search(order.reference)).toMatchObject([
      { number, reference: order.reference },
    ]);
    for (const part of [
      'Points 214A (P-214A)',
      'PTS-NO-DET, critical',
      'Raised: 2026-07-01T22:30:05+00:00',
      'Closed by: Night Maintainer',
      'Resolution: ADJUSTED',
      'Detection rod reset',
      '2. Obstruction: No',
    ]) {
      expect(textOf(standIn.orders[0])).toContain(part);
    }
  });

  test('long texts share the room and split no character', async () => {
    const { standIn, system } = await connect(kind);
    await system.create(
      sampleOrder({
        assetName: '🚆'.repeat(100),
        description: '🚧'.repeat(500),
        resolutionNote: `Rod ${'&'.repeat(1990)}`,
        guidedPath: Array(200).fill(`Step ${'<🔧'.repeat(300)}`),
      }),
    );
    expect(textOf(standIn.orders[0])).toMatch(
      /Resolution: ADJUSTED.*Note: Rod.*200\. Step/s,
    );
  });

  test('an asset id is never cut', async () => {
    const { standIn, system } = await connect(kind);
    const assetId = 'A'.repeat(kind.maxAssetId);
    await expect(
      system.create(sampleOrder({ assetId: `${assetId}B` })),
    ).rejects.toMatchObject({ code: 'identifier_too_long' });
    await system.create(sampleOrder({ assetId }));
    expect(standIn.orders).toHaveLength(1);
  });

  test("passes on the system's own message", async () => {
    const { standIn, system } = await connect(kind);
    standIn.controls.behave = () => 'fail';
    await expect(system.search('K7M2P9Q4RS')).rejects.toMatchObject({
      code: 'system_error',
      detail: expect.stringMatching(/not available|exception/),
    });
  });

  test('names refused credentials', async () => {
    const { system } = await connect(kind, { apiKey: 'x', password: 'x' });
    await expect(system.search('K7M2P9Q4RS')).rejects.toMatchObject({
      code: 'sign_in_refused',
    });
  });
});

const [MAXIMO, SAP] = SYSTEMS;

test('Maximo: a repeated create gives the first order', async () => {
  const { standIn, system } = await connect(MAXIMO);
  const first = await system.create(sampleOrder());
  expect(await system.create(sampleOrder())).toEqual(first);
  expect(standIn.orders).toHaveLength(1);
});

test("Maximo: a user's text does not become markup", async () => {
  const { standIn, system } = await connect(MAXIMO);
  await system.create(sampleOrder({ resolutionNote: '<b>38 V</b> & less' }));
  expect(standIn.orders[0].fields.description_longdescription).toContain(
    '&lt;b&gt;38 V&lt;/b&gt; &amp; less',
  );
});

test.each([
  [MAXIMO, {}, { assetnum: 'P-214A', worktype: 'CM' }],
  [
    MAXIMO,
    { assetsAs: 'location', workType: 'EM', priorities: { critical: '9' } },
    { location: 'P-214A', worktype: 'EM', wopriority: 9 },
  ],
  [
    SAP,
    {},
    {
      TechObjIsEquipOrFuncnlLoc: 'EAMS_EQUI',
      NotificationType: 'M2',
      MaintPriority: '1',
    },
  ],
  [
    SAP,
    {
      assetsAs: 'location',
      notificationType: 'M3',
      priorities: { critical: 'A' },
    },
    {
      TechObjIsEquipOrFuncnlLoc: 'EAMS_FL',
      NotificationType: 'M3',
      MaintPriority: 'A',
    },
  ],
])(
  '$0.name: an order follows the settings $1',
  async (kind, settings, fields) => {
    const { standIn, system } = await connect(kind, settings);
    await system.create(sampleOrder());
    expect(standIn.orders[0].fields).toMatchObject(fields);
  },
);

test('SAP: a stale CSRF token is fetched again', async () => {
  const { standIn, system } = await connect(SAP);
  await system.search('K7M2P9Q4RS');
  standIn.expireSessions();
  expect(await system.create(sampleOrder())).toMatchObject({
    number: '10000001',
  });
});

test('SAP: dates and times are those of its time zone', async () => {
  const { standIn, system } = await connect(SAP, { timeZone: 'Europe/Berlin' });
  await system.create(sampleOrder());
  expect(standIn.orders[0].fields).toMatchObject({
    MalfunctionStartDate: `/Date(${Date.UTC(2026, 6, 2)})/`,
    MalfunctionStartTime: 'PT00H30M05S',
    MalfunctionEndTime: 'PT01H10M00S',
  });
});

test('a cut text is made of whole characters and fits', () => {
  const characters = fc.array(fc.constantFrom('a', 'e\u0301', '🚆', '👩‍🔧'));
  fc.assert(
    fc.property(characters, fc.nat(20), (parts, max) => {
      const cut = cutText(parts.join(''), max);
      const prefixes = parts.map((_, end) => parts.slice(0, end).join(''));
      expect(cut.length).toBeLessThanOrEqual(max);
      expect(['', parts.join(''), ...prefixes.map((p) => `${p}…`)]).toContain(
        cut,
      );
    }),
    { seed: 5 },
  );
});
