import { expect, test } from 'vitest';

import {
  applyAlarmCommand,
  holdOf,
  isUntaken,
  loserOf,
  refusalOf,
  sharerOf,
  sortCurrentAlarms,
  untakenSince,
} from '../../src';
import {
  after,
  assigns,
  by,
  chatters,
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

const releases = by(maintainer, 'release');

test.each([
  ['a release after chatter', [mine, clears, chatters, releases]],
  ['a return after a release', [mine, clears, releases, returns]],
  ['a return after a clear by hand', [by(manager, 'clear'), returns]],
  ['a worsening of a taken alarm', [mine, clears, chatters, worsens]],
])('the wait counts from %s', (_name, steps) => {
  const alarm = after(steps);
  expect(untakenSince(alarm)).toBe(alarm.events.at(-1).at);
});

test('the wait goes on when an untaken alarm worsens', () => {
  const returned = after([mine, clears, returns]);
  expect(untakenSince(worsens(returned))).toBe(returned.updatedAt);
});

test('a start made before a hold does not end it by arriving late', () => {
  const held = after([mine, by(maintainer, 'hold')]);
  const context = {
    actor: colleague,
    at: raised.updatedAt,
    recordedAt: held.updatedAt,
  };
  const late = applyAlarmCommand(held, { kind: 'start' }, context);
  expect(holdOf(late, 0)).toMatchObject({ until: HOLD_END });
});
