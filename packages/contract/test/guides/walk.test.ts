import fc from 'fast-check';
import { expect, test } from 'vitest';

import { advanceFix, outcomesOf, positionOf, stepBack } from '../../src';
import { sampleGuide } from './sample';

const guide = sampleGuide();
const BACK = 'back';
const answer = (nodeId, answerIndex = 0) => ({
  kind: 'answer',
  nodeId,
  answerIndex,
});
const confirm = (nodeId) => ({ kind: 'confirm', nodeId });
const open = (actionId) => ({ kind: 'open', actionId });
const outcome = (actionId, fixed) => ({ kind: 'outcome', actionId, fixed });

const apply = (moves, tap) =>
  tap === BACK ? stepBack(guide, moves) : advanceFix(guide, moves, tap);
const play = (...taps) => taps.reduce(apply, []);

function after(...taps) {
  const { kind, node, action, actions } = positionOf(guide, play(...taps));
  const parts = actions ?? [node ?? action].filter(Boolean);
  return [kind, ...parts.map(({ id }) => id)].join(' ');
}

const toCable = [answer('protect'), answer('runs', 1), answer('volts')];

test('answers lead to an action, or to an escalation', () => {
  expect(after()).toBe('step protect');
  expect(after(...toCable)).toBe('action cable');
  expect(after(...toCable, BACK, answer('volts', 2))).toBe('escalation');
  expect(after({ kind: 'refuse', nodeId: 'protect' })).toBe('escalation');
});

test('a double tap answers one step', () => {
  expect(play(answer('protect'), answer('protect'))).toHaveLength(1);
});

test('an action from a list asks for the confirmations on its path', () => {
  expect(after(open('rod'))).toBe('confirm protect');
  expect(after(open('rod'), confirm('protect'))).toBe('confirm isolate');
  expect(after(open('rod'), confirm('protect'), confirm('isolate'))).toBe(
    'action rod',
  );
  expect(after(open('cable'), confirm('protect'))).toBe('action cable');
});

test('"Not fixed" offers the others, best first, then escalation', () => {
  const failed = [...toCable, outcome('cable', false)];
  expect(after(...failed)).toBe('alternatives motor rod');
  // What was confirmed for the first action does not hold for the next.
  expect(after(...failed, open('motor'))).toBe('confirm protect');
  expect(
    after(
      ...failed,
      ...[open('motor'), confirm('protect'), outcome('motor', false)],
      ...[
        open('rod'),
        confirm('protect'),
        confirm('isolate'),
        outcome('rod', false),
      ],
    ),
  ).toBe('escalation');
});

test('an escalation offers no other action', () => {
  expect(after(...toCable, { kind: 'escalate' }, open('motor'))).toBe(
    'escalation',
  );
});

test('after a break, safety is confirmed again and the fix goes on', () => {
  const paused = [
    answer('protect'),
    answer('runs'),
    answer('isolate'),
    { kind: 'break' },
  ];
  expect(after(...paused, BACK)).toBe('confirm protect');
  expect(after(...paused)).toBe('result protect');
  expect(after(...paused, outcome('rod', true))).toBe('fixed rod');
  expect(after(...paused, confirm('protect'))).toBe('result isolate');
  expect(after(...paused, confirm('protect'), confirm('isolate'))).toBe(
    'action rod',
  );
});

test('going back keeps work that was done, and its result can be corrected', () => {
  const undone = [
    ...toCable,
    outcome('cable', false),
    BACK,
    confirm('protect'),
  ];
  expect(after(...undone)).toBe('action cable');
  expect([...outcomesOf(play(...undone, BACK))]).toEqual([]);
  expect(play(...undone, BACK)).toContainEqual({
    kind: 'tried',
    actionId: 'cable',
  });
  expect(play(...undone, outcome('cable', true))).toEqual([
    ...toCable,
    confirm('protect'),
    outcome('cable', true),
  ]);
});

test('no sequence of taps shows an action before its safety steps', () => {
  const needs = {
    cable: ['protect'],
    motor: ['protect'],
    rod: ['protect', 'isolate'],
  };
  const taps = [
    BACK,
    { kind: 'break' },
    { kind: 'escalate' },
    ...guide.nodes.flatMap(({ id, answers }) => [
      confirm(id),
      ...answers.map((_, index) => answer(id, index)),
    ]),
    ...guide.actions.flatMap(({ id }) => [open(id), outcome(id, false)]),
  ];
  let shown = 0;

  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...taps), { minLength: 80, maxLength: 120 }),
      (sequence) => {
        let moves = [];
        for (const tap of sequence) {
          moves = apply(moves, tap);
          const { kind, action } = positionOf(guide, moves);
          if (kind !== 'action') continue;
          shown += 1;
          const confirmed = moves
            .slice(
              moves.findLastIndex((move) =>
                ['break', 'outcome', 'tried'].includes(move.kind),
              ) + 1,
            )
            .map(({ nodeId }) => nodeId);
          if (!needs[action.id].every((id) => confirmed.includes(id)))
            return false;
        }
        return true;
      },
    ),
    { seed: 4, numRuns: 500 },
  );
  expect(shown).toBeGreaterThan(200);
});
