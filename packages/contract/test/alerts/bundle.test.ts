import { expect, test } from 'vitest';

import { bundleAlerts } from '../../src';

/** Each asset is a section of its own. */
const bundle = (alerts) =>
  bundleAlerts(
    alerts.map((fields, index) => ({
      alarmId: `A${index}`,
      assetId: `S${index}`,
      ...{ reason: 'raised', severity: 'major', notice: 1 },
      ...fields,
    })),
    (assetId) => assetId,
  ).map(({ kind, lead }) => `${kind} ${lead.alarmId}`);

test('ten sections come one by one, and eleven as a summary of the worst', () => {
  const ten = Array(10).fill({});
  expect(bundle(ten)).toHaveLength(10);
  expect(bundle([...ten, { severity: 'critical' }])).toEqual(['summary A10']);
});

test('a section opens its earliest alarm, and leaves an assignment by itself', () => {
  expect(
    bundle([
      { assetId: 'S', untakenSince: '2027-01-01T00:01:00.000Z' },
      { assetId: 'S', untakenSince: '2027-01-01T00:00:00.000Z' },
      { assetId: 'S', reason: 'assigned' },
    ]),
  ).toEqual(['section A1', 'single A2']);
});
