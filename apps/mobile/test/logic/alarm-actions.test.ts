import { expect, test } from 'vitest';

import { actionsFor } from '@/features/alarm-detail/domain/actions';

import { anAlarm, minutesAgo } from '../support/records';

const taken = (assigneeId) => ({
  state: 'acknowledged',
  acknowledgedAt: minutesAgo(1),
  assigneeId,
});

test.each([
  ['maintainer', 'raised', {}, 'acknowledge', ['hold', 'fix']],
  [
    'maintainer',
    'raised for a colleague',
    { assigneeId: 'other' },
    'take',
    ['fix'],
  ],
  ['maintainer', 'their own', taken('me'), 'fix', ['hold', 'release', 'close']],
  ['maintainer', 'a colleague’s', taken('other'), 'fix', ['take', 'close']],
  [
    'maintainer',
    'cleared',
    { state: 'cleared' },
    'close',
    ['acknowledge', 'hold', 'fix'],
  ],
  ['maintainer', 'closed', { state: 'closed' }, null, []],
  ['manager', 'raised', {}, 'assign', ['acknowledge', 'hold', 'fix', 'close']],
  [
    'manager',
    'a colleague’s',
    taken('other'),
    'assign',
    ['take', 'hold', 'release', 'fix', 'close'],
  ],
])(
  'for a %s, an alarm that is %s has one next step',
  (role, _, values, main, others) => {
    const fix = { hasGuide: true, isResuming: false };
    expect(actionsFor(anAlarm(values), { id: 'me', role }, fix)).toEqual({
      main,
      others,
    });
  },
);

test.each([
  ['raised', 'acknowledge', 'acknowledge'],
  ['acknowledged', 'fix', 'close'],
  ['in_progress', 'fix', 'close'],
  ['cleared', 'close', 'close'],
])('after %s comes %s with a guide, and %s without', (state, ...expected) => {
  const user = { id: 'me', role: 'maintainer' };
  const mainWith = (hasGuide) =>
    actionsFor(anAlarm({ state }), user, { hasGuide, isResuming: false }).main;
  expect([mainWith(true), mainWith(false)]).toEqual(expected);
});
