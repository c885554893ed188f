import { expect, test } from 'vitest';

import { Secrets } from '../../src/core/secrets';

const [ours, theirs] = [new Secrets('one'), new Secrets('another')];

test('only the same key decrypts', () => {
  const stored = ours.encrypt('pässword');
  expect(stored).not.toBe(ours.encrypt('pässword'));
  expect(new Secrets('one').decrypt(stored)).toBe('pässword');
  expect(() => theirs.decrypt(stored)).toThrow();
});

test('a signature holds for one key, purpose and value', () => {
  const signature = ours.sign('link', 'a');
  expect(ours.verify('link', 'a', signature)).toBe(true);
  expect(ours.verify('link', 'b', signature)).toBe(false);
  expect(ours.verify('token', 'a', signature)).toBe(false);
  expect(ours.verify('link', 'a', 'é')).toBe(false);
  expect(theirs.verify('link', 'a', signature)).toBe(false);
});
