import { expect, test } from 'vitest';

import { freshReads } from '../../src/core/fresh-reads';

test('those who ask during a read share the next, and never its result', async () => {
  const fresh = freshReads();
  const reads = [];
  let later;
  const read = async (items) => {
    later ??= Promise.all(['b', 'c'].map((item) => fresh('key', read, item)));
    return reads.push([...items]);
  };

  expect(await fresh('key', read, 'a')).toBe(1);
  expect(await later).toEqual([2, 2]);
  expect(reads).toEqual([['a'], ['b', 'c']]);
});

test('different keys never share a read', async () => {
  const fresh = freshReads();
  const results = ['ours', 'theirs'].map((key) => fresh(key, async () => key));
  expect(await Promise.all(results)).toEqual(['ours', 'theirs']);
});

test('a failed read fails only those who waited for it', async () => {
  const fresh = freshReads();
  const failing = fresh('key', () => Promise.reject(new Error('Gone')));
  await expect(failing).rejects.toThrow('Gone');
  expect(await fresh('key', async () => 1)).toBe(1);
});
