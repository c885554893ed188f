import { feedApi } from '@fault-tracker/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { damaged } from '../support/damage';
import { eventOf, newRailway } from '../support/railway';

const BATCH = 50;

const events = [
  eventOf('raise'),
  eventOf('clear'),
  eventOf('status', { status: 'failed' }),
  eventOf('throw', { direction: 'normal', throwTimeMs: 3000, peakCurrentA: 4 }),
];
const alerts = ['firing', 'resolved'].map((status) => ({
  status,
  labels: {
    asset_id: 'P1',
    alertname: status,
    fault_code: status,
    severity: 'critical',
  },
  annotations: { summary: 'No detection' },
  startsAt: new Date().toISOString(),
  endsAt: new Date().toISOString(),
  fingerprint: status,
}));

test.each([
  ['events', feedApi.events, events],
  ['alerts', feedApi.alertmanager, alerts],
])(
  'each of damaged %s is taken, or rejected with its field',
  async (list, endpoint, sound) => {
    const { feed } = await newRailway();
    const item = fc
      .oneof(...sound.map((one) => damaged([one])))
      .map(([one]) => one);
    const batches = fc.sample(
      fc.array(item, { minLength: BATCH, maxLength: BATCH }),
      { seed: 1, numRuns: 20 },
    );

    for (const [round, items] of batches.entries()) {
      // A repeated id would spare an event the rules.
      for (const [index, one] of items.entries()) {
        if (events.some(({ eventId }) => eventId === one?.eventId))
          one.eventId = `${round}-${index}`;
      }
      const { accepted, duplicates, rejected } = await feed.call(endpoint, {
        body: { [list]: items },
      });
      const answered = accepted + duplicates + rejected.length;
      // A resolved alert yields to a firing one of the same fault.
      if (list === 'events') expect(answered).toBe(BATCH);
      expect(accepted + duplicates).toBeGreaterThan(0);
      for (const { detail } of rejected) expect(detail).toMatch(/^[\w.]+: \S/);
    }

    const envelope = damaged({ [list]: sound.slice(0, 1), truncatedAlerts: 0 });
    for (const body of fc.sample(envelope, { seed: 1, numRuns: 30 })) {
      expect([200, 400]).toContain(
        (await feed.send(endpoint, { body })).status,
      );
    }
  },
);
