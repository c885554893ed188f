import {
  ASSET_STATUSES,
  isStillFailing,
  SEVERITIES,
} from '@fault-tracker/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { spellsOf } from '../../src/features/alarms/spells';
import { clear, inMemoryAsset, raise, status } from './in-memory-asset';

// Few times, so that ties are common, and on both sides of the chatter limit.
const time = fc.nat(8).map((step) => step * 4);
const code = fc.constantFrom('A', 'B');
const feedEvent = fc.oneof(
  fc
    .tuple(time, fc.constantFrom(...SEVERITIES), code)
    .map((args) => raise(...args)),
  fc.tuple(time, code).map((args) => clear(...args)),
  fc.tuple(time, fc.constantFrom(...ASSET_STATUSES)).map((a) => status(...a)),
);

/** Some events, and the same shuffled and cut into batches. */
const arrivals = fc.array(feedEvent, { maxLength: 14 }).chain((events) =>
  fc.record({
    events: fc.constant(events),
    batches: fc
      .tuple(
        fc.shuffledSubarray(events, { minLength: events.length }),
        fc.infiniteStream(fc.boolean()),
      )
      .map(([shuffled, cuts]) => {
        const batches = [[]];
        for (const event of shuffled) {
          if (cuts.next().value) batches.push([]);
          batches.at(-1).push(event);
        }
        return batches;
      }),
  }),
);

/** Everything arrives at once, so no event is late enough to be doubted. */
const newAsset = () => inMemoryAsset().at(60);

// EQUIPMENT_FAILED is judged batch by batch, so it is checked by itself.
const presentState = ({ asset, alarms }) => ({
  status: asset.status,
  faults: alarms
    .filter(({ faultCode }) => faultCode !== 'EQUIPMENT_FAILED')
    .sort((a, b) => a.faultCode.localeCompare(b.faultCode))
    .map((alarm) => [
      alarm.faultCode,
      alarm.state,
      alarm.severity,
      alarm.occurrences,
      alarm.raisedAt,
      alarm.clearedAt,
      spellsOf(alarm.signals),
    ]),
});

const options = { seed: 20260301, numRuns: 1500 };

test('every order and every split into batches ends in the same state', () => {
  fc.assert(
    fc.property(arrivals, ({ events, batches }) => {
      expect(presentState(newAsset().feed(...batches))).toEqual(
        presentState(newAsset().feed(events)),
      );
    }),
    options,
  );
});

test('with closes in between, the newest event still decides a fault', () => {
  fc.assert(
    fc.property(arrivals, fc.infiniteStream(fc.nat(60)), (given, closes) => {
      const it = newAsset();
      for (const batch of given.batches) {
        it.feed(batch);
        const failing = it.alarms.filter(isStillFailing);
        if (it.asset.status === 'failed') expect(failing).not.toEqual([]);
        const delay = closes.next().value;
        if (it.alarm && it.alarm.state !== 'closed' && delay < 20) {
          const raisedAt = Date.parse(it.alarm.raisedAt);
          it.act('close', (raisedAt - Date.parse(raise(0).at)) / 60e3 + delay);
        }
      }
      for (const faultCode of ['A', 'B']) {
        const newest = (kind) =>
          Math.max(
            ...given.events
              .filter((e) => e.kind === kind && e.faultCode === faultCode)
              .map((e) => Date.parse(e.at)),
          );
        const alarms = it.alarms.filter((a) => a.faultCode === faultCode);
        expect(alarms.some(isStillFailing)).toBe(
          newest('raise') > 0 && newest('raise') >= newest('clear'),
        );
        expect(alarms.filter((a) => !a.closedAt).length).toBeLessThan(2);
      }
    }),
    options,
  );
});
