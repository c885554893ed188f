import { expect, test } from 'vitest';

import { correctedTime } from '../../src/core/corrected-time';

const at = (time, day = '02') => `2026-03-${day}T${time}:00.000Z`;
const now = at('12:00');

test.each([
  ['no times', {}, [], '12:00'],
  [
    'a clock a day fast',
    { occurredAt: at('09:00', '03'), sentAt: at('11:00', '03') },
    [],
    '10:00',
  ],
  [
    'a clock set back meanwhile',
    { occurredAt: at('11:00'), sentAt: at('09:00') },
    [],
    '12:00',
  ],
  [
    'an earlier action',
    { occurredAt: at('09:00'), sentAt: now },
    [null, at('10:30')],
    '10:30',
  ],
  ['no time of sending', { occurredAt: at('11:00') }, [], '11:00'],
])('with %s', (_name, times, notBefore, expected) => {
  expect(correctedTime(times, now, ...notBefore)).toBe(at(expected));
});
