import { expect, test } from 'vitest';

import {
  holdOf,
  isUntaken,
  loserOf,
  refusalOf,
  sharerOf,
  sortCurrentAlarms,
} from '../../src';
import {
  after,
  assigns,
  by,
  clears,
  colleague,
  HOLD_END,
  maintainer,
  manager,
  raised,
  returns,
  worsens,
} from './alarm-story';

const mine = by(maintainer, 'acknowledge');
const holds = by(maintainer, 'hold', { reason: 'Waiting for a motor' });
const duringHold = Date.parse(HOLD_END) - 1;

test('taking makes anyone the assignee, and acknowledges', () => {
  expect(after([by(manager, 'take')])).toMatchObject({
    state: 'acknowledged',
    assigneeId: manager.id,
  });
  expect(after([by(maintainer, 'start'), by(colleague, 'take')])).toMatchObject(
    { state: 'in_progress', assigneeId: colleague.id },
  );
});

test('starting takes an alarm that a manager only acknowledged', () => {
  const alarm = after([by(manager, 'acknowledge'), by(maintainer, 'start')]);
  expect(alarm.assigneeId).toBe(maintainer.id);
});

test('a released alarm is untaken, unless it has cleared', () => {
  const releases = by(maintainer, 'release', { note: 'End of shift' });
  const alarm = after([by(maintainer, 'start'), releases]);
  expect(isUntaken(alarm)).toBe(true);
  expect(alarm.assigneeId).toBeNull();
  expect(alarm.events.at(-1).note).toBe('End of shift');
  expect(refusalOf(alarm, 'acknowledge', colleague)).toBeNull();
  expect(after([mine, clears, releases]).state).toBe('cleared');
});

test.each([
  [[mine], maintainer, null],
  [[mine], manager, null],
  [[mine], colleague, 'not_assignee'],
  [[], manager, 'unassigned'],
  [[holds], manager, null],
  [[mine, by(maintainer, 'close')], maintainer, 'closed'],
])('who may release, case %#', (steps, actor, refusal) => {
  expect(refusalOf(after(steps), 'release', actor)).toBe(refusal);
});

test('a hold lasts until its end, a take, start, release, close or worsening', () => {
  const held = after([mine, holds, clears, returns, by(colleague, 'log')]);
  expect(holdOf(held, duringHold).reason).toBe('Waiting for a motor');
  expect(holdOf(held, Date.parse(HOLD_END))).toBeNull();
  const commands = ['take', 'start', 'release', 'close'];
  for (const ends of [worsens, ...commands.map((kind) => by(manager, kind))]) {
    expect(holdOf(ends(held), duringHold)).toBeNull();
  }
});

test.each([
  [by(colleague, 'take'), maintainer.id],
  [assigns(manager, colleague), maintainer.id],
  [by(manager, 'release'), maintainer.id],
  [by(maintainer, 'release'), null],
  [by(maintainer, 'take'), null],
  [assigns(manager, maintainer), null],
  [by(colleague, 'start'), null],
])('who loses an alarm, case %#', (step, loser) => {
  expect(loserOf(after([mine, step]).events.at(-1))).toBe(loser);
});

test("a start on a colleague's alarm names each to the other", () => {
  const shared = after([mine, by(colleague, 'start')]).events.at(-1);
  expect(sharerOf(shared, maintainer.id)).toBe(colleague.id);
  expect(sharerOf(shared, colleague.id)).toBe(maintainer.id);
  expect(sharerOf(shared, manager.id)).toBeNull();
  const own = after([mine, by(maintainer, 'start')]).events.at(-1);
  expect(sharerOf(own, maintainer.id)).toBeNull();
});

test('current alarms are ordered by standing, then worst first', () => {
  const alarm = (id, severity, ...steps) =>
    after(steps, { ...raised, id, severity });
  const ordered = [
    alarm('untaken', 'critical'),
    alarm('released', 'minor', mine, holds, by(maintainer, 'release')),
    alarm('taken', 'critical', mine),
    alarm('planned', 'critical'),
    alarm('held', 'major', holds),
    alarm('cleared', 'critical', holds, clears),
  ];
  const sorted = sortCurrentAlarms(ordered.toReversed(), {
    nowMs: duringHold,
    isUnderPlannedWork: ({ id }) => id === 'planned',
  });
  expect(sorted).toEqual(ordered);
});
