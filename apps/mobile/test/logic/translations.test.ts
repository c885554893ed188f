import { describe, expect, test } from 'vitest';

import { i18n, resources } from '@/core/translations/i18n';

const PLURAL = /_(ordinal_)?(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

/** Each key with its placeholders; a plural is known by its `other` form. */
const outline = (language) =>
  Object.fromEntries(
    flatten(resources[language])
      .filter(([key]) => !PLURAL.test(key) || key.endsWith('_other'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{.*?}}/g))].sort()]),
  );

test.each(['de', 'fr'])(
  '%s has the keys and placeholders of English',
  (language) => {
    expect(outline(language)).toEqual(outline('en'));
  },
);

describe.each(Object.keys(resources))('%s', (language) => {
  const texts = new Map(flatten(resources[language]));

  test('has no empty text', () => {
    expect([...texts].filter(([, text]) => !text.trim())).toEqual([]);
  });

  test('has every plural form that counts up to 1,000 need', () => {
    const missing = [...texts.keys()]
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => {
        const type = key.includes('_ordinal_') ? 'ordinal' : 'cardinal';
        const rules = new Intl.PluralRules(language, { type });
        const forms = new Set(
          Array.from({ length: 1001 }, (_, count) => rules.select(count)),
        );
        return [...forms].map((form) => key.replace(/other$/, form));
      })
      .filter((key) => !texts.has(key));
    expect(missing).toEqual([]);
  });
});

test('French statuses and severities agree with their count', () => {
  const t = i18n.getFixedT('fr');
  expect(t('counted.degraded', { count: 1 })).toBe('Dégradé');
  expect(t('counted.degraded', { count: 4 })).toBe('Dégradés');
  expect(t('counted.critical', { count: 2 })).toBe('Critiques');
});

test('French punctuation never starts a line', () => {
  expect(
    flatten(resources.fr).filter(([, text]) => / [:;?!%»]/.test(text)),
  ).toEqual([]);
});

test.each([
  ['de', /Administrator|Synchronisierung|Anlagenart|Zugangspunkt|\bAuftrag/],
  ['fr', /\bactifs?\b|\bzones?\b|escalad/i],
])('%s keeps to one term for each thing', (language, rivalTerms) => {
  expect(
    flatten(resources[language]).filter(([, text]) => rivalTerms.test(text)),
  ).toEqual([]);
});
