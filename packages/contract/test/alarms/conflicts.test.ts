import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ALARM_COMMAND_KINDS, findConflict } from '../../src';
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
  worsens,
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
const started = by(colleague, 'start');
const taken = by(colleague, 'take');
const released = by(colleague, 'release');
const handedOver = assigns(otherManager, colleague);

test.each([
  ['acknowledge', [acknowledged], 'acknowledged'],
  ['acknowledge', [acknowledged, closed], 'closed'],
  ['acknowledge', [handedOver], 'assigned'],
  ['acknowledge', [assigns(otherManager, manager)], undefined],
  ['acknowledge', [handedOver, released], undefined],
  ['start', [closed], 'closed'],
  ['start', [acknowledged, handedOver], undefined],
  ['assign', [handedOver], 'assigned'],
  ['assign', [closed], 'closed'],
  ['assign', [acknowledged], 'acknowledged'],
  ['assign', [by(otherManager, 'acknowledge')], undefined],
  ['assign', [by(otherManager, 'acknowledge'), started], 'started'],
  ['take', [acknowledged], 'acknowledged'],
  ['take', [taken], 'taken'],
  ['take', [taken, released], 'released'],
  ['take', [closed], 'closed'],
  ['take', [assigns(otherManager, manager)], undefined],
  ['take', [worsens], undefined],
  ['release', [taken], 'taken'],
  ['release', [closed], 'closed'],
  ['release', [taken, by(manager, 'take')], undefined],
  ['hold', [taken], 'taken'],
  ['hold', [closed], 'closed'],
  ['hold', [worsens], 'worsened'],
  ['hold', [clears, returns], undefined],
  ['close', [taken], 'taken'],
  ['close', [taken, released], undefined],
  ['close', [worsens], 'worsened'],
  ['close', [worsens, clears], undefined],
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

const write = fc.constantFrom(...ALARM_COMMAND_KINDS);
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
