import fc from 'fast-check';
import { expect, test } from 'vitest';

import { refusalOf } from '../../src';
import {
  after,
  assigns,
  by,
  clears,
  colleague,
  maintainer,
  manager,
  raised,
} from './alarm-story';

const acknowledges = by(maintainer, 'acknowledge');

test.each([
  ['acknowledging', [acknowledges], 'acknowledged'],
  ['starting a raised alarm', [by(maintainer, 'start')], 'in_progress'],
  ['logging on a raised alarm', [by(maintainer, 'log')], 'raised'],
  ['logging', [acknowledges, by(colleague, 'log')], 'in_progress'],
  ['acknowledging a cleared alarm', [clears, acknowledges], 'cleared'],
  ['starting a cleared alarm', [clears, by(maintainer, 'start')], 'cleared'],
  ['logging on a cleared alarm', [clears, by(maintainer, 'log')], 'cleared'],
])('the state after %s', (_, steps, state) => {
  const alarm = after(steps);
  expect(alarm.state).toBe(state);
  expect(alarm.events.at(-1).actorId).not.toBeNull();
});

test('starting acknowledges too', () => {
  const { events } = after([by(maintainer, 'start')]);
  expect(events.map(({ kind }) => kind)).toEqual([
    'raised',
    'acknowledged',
    'started',
  ]);
});

test('only a maintainer takes an alarm by acknowledging, if it is free', () => {
  const assignee = (...steps) => after(steps).assigneeId;
  expect(assignee(acknowledges)).toBe(maintainer.id);
  expect(assignee(by(manager, 'acknowledge'))).toBeNull();
  expect(assignee(assigns(manager, colleague), acknowledges)).toBe('colleague');
});

test.each([
  ['raised', maintainer, 'not_acknowledged'],
  ['raised', manager, null],
  ['acknowledged', maintainer, null],
  ['in_progress', maintainer, null],
  ['cleared', maintainer, null],
  ['closed', manager, 'closed'],
])('closing from %s as %o', (state, actor, refusal) => {
  expect(refusalOf({ ...raised, state }, 'close', actor)).toBe(refusal);
});

test('only managers assign, and only the first to acknowledge may again', () => {
  const alarm = after([acknowledges]);
  expect(refusalOf(alarm, 'assign', maintainer)).toBe('managers_only');
  expect(refusalOf(alarm, 'acknowledge', colleague)).toBe(
    'already_acknowledged',
  );
  expect(refusalOf(alarm, 'acknowledge', maintainer)).toBeNull();
  expect(acknowledges(alarm)).toBe(alarm);
});

test('closing clears a fault reported by hand, but not one of the feed', () => {
  const close = by(manager, 'close');
  const manual = close({ ...raised, source: 'manual' });
  expect(manual.clearedAt).toBe(manual.closedAt);
  expect(close(raised).clearedAt).toBeNull();
});

test('no allowed command goes backwards, rewrites history or undoes a close', () => {
  const order = ['raised', 'acknowledged', 'in_progress', 'closed'];
  const command = fc.tuple(
    fc.constantFrom(maintainer, colleague, manager),
    fc.constantFrom('acknowledge', 'start', 'assign', 'close', 'log'),
  );
  fc.assert(
    fc.property(fc.array(command), (commands) => {
      let alarm = raised;
      for (const [actor, kind] of commands) {
        if (refusalOf(alarm, kind, actor)) continue;
        const next = by(actor, kind, { assigneeId: colleague.id })(alarm);
        expect(order.indexOf(next.state)).toBeGreaterThanOrEqual(
          order.indexOf(alarm.state),
        );
        expect(next.events.slice(0, alarm.events.length)).toEqual(alarm.events);
        if (alarm.closedAt) {
          const { events, updatedAt, ...final } = alarm;
          expect(next).toMatchObject(final);
        }
        alarm = next;
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});
