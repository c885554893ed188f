import { expect, test } from 'vitest';

import { text } from '../src';

test('a text that is too long is not searched by later checks', () => {
  const { error } = text(1, 3).regex(/^\d*$/).safeParse('long');
  expect(error.issues.map(({ code }) => code)).toEqual(['too_big']);
});
