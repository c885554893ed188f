import { expect, test } from 'vitest';

import { lookUpTogether } from '../../src/core/look-up-together';

test('keys asked for during a read share the next, and never its result', async () => {
  const reads = [];
  let later;
  const lookUp = lookUpTogether(async (keys) => {
    const number = reads.push([...keys]);
    later ??= Promise.all(['a', 'b'].map(lookUp));
    return new Map([['a', number]]);
  });

  expect(await lookUp('a')).toBe(1);
  expect(await later).toEqual([2, undefined]);
  expect(reads).toEqual([['a'], ['a', 'b']]);
});

test('a failed read fails only those who waited for it', async () => {
  const outcomes = [new Error('Gone'), new Map([['a', 1]])];
  const lookUp = lookUpTogether(async () => {
    const outcome = outcomes.shift();
    if (outcome instanceof Error) throw outcome;
    return outcome;
  });

  await expect(lookUp('a')).rejects.toThrow('Gone');
  expect(await lookUp('a')).toBe(1);
});
