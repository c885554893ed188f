import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findConflict } from '../../src';
import {
  after,
  assigns,
  by,
  clears,
  colleague,
  maintainer,
  manager,
  notifies,
  otherManager,
  raised,
  returns,
} from './alarm-story';

/** What overtakes a write made from `known` once `steps` have happened. */
const overtaking = (actor, kind, steps, known = raised) =>
  findConflict(after(steps, known), {
    kind,
    actorId: actor.id,
    knownUpdatedAt: known.updatedAt,
  })?.kind;

const closed = by(otherManager, 'close');
const acknowledged = by(colleague, 'acknowledge');
const handedOver = assigns(otherManager, colleague);

test.each([
  ['acknowledge', [acknowledged], 'acknowledged'],
  ['acknowledge', [acknowledged, closed], 'closed'],
  ['acknowledge', [handedOver], undefined],
  ['start', [closed], 'closed'],
  ['start', [acknowledged, handedOver], undefined],
  ['assign', [handedOver], 'assigned'],
  ['assign', [closed], 'closed'],
  ['assign', [acknowledged], undefined],
  ['close', [closed], 'closed'],
  ['close', [handedOver], 'assigned'],
  ['close', [acknowledged], 'acknowledged'],
  ['close', [handedOver, assigns(otherManager, manager)], undefined],
  ['close', [handedOver, assigns(manager, maintainer)], undefined],
  ['close', [clears, returns], 'returned'],
  ['close', [clears, returns, clears], undefined],
  ['log', [closed], undefined],
  ['contact_support', [closed], undefined],
])('%s, case %#', (kind, steps, expected) => {
  expect(overtaking(manager, kind, steps)).toBe(expected);
});

test('a close is not overtaken by an assignee whom the writer knew of', () => {
  const known = after([handedOver]);
  const away = assigns(manager, manager);
  for (const steps of [[handedOver], [away, handedOver]]) {
    expect(overtaking(maintainer, 'close', steps, known)).toBeUndefined();
  }
});

const write = fc.constantFrom('acknowledge', 'start', 'assign', 'close');
const options = { seed: 1, numRuns: 300 };

test('own writes, clears, notes and alerts never conflict', () => {
  const harmless = fc.constantFrom(
    by(maintainer, 'acknowledge'),
    by(maintainer, 'start'),
    by(colleague, 'log'),
    by(colleague, 'contact_support'),
    clears,
    notifies,
  );
  fc.assert(
    fc.property(write, fc.array(harmless), (kind, steps) => {
      expect(overtaking(maintainer, kind, steps)).toBeUndefined();
    }),
    options,
  );
});

test('a write made from the newest state never conflicts', () => {
  const any = fc.constantFrom(
    closed,
    acknowledged,
    handedOver,
    clears,
    returns,
  );
  fc.assert(
    fc.property(write, fc.array(any), (kind, steps) => {
      expect(overtaking(manager, kind, [], after(steps))).toBeUndefined();
    }),
    options,
  );
});
