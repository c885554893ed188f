import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  mailLinkOf,
  MAX_LINK_LENGTH,
} from '@/features/support/domain/mail-link';

const summary = {
  subject: 'Störung #7 & mehr\nbcc: x',
  facts: ['Asset: Weiche 3 & 4 #Süd', 'Note: 100% a+b=c?\nsecond line'],
  stepsHeading: 'Steps:',
  steps: ['1. Isolation – 12,5 kΩ'],
};
const linkOf = (changes = {}) =>
  mailLinkOf(
    'help+rail@example.test',
    { ...summary, ...changes },
    (count) => `(${count} omitted)`,
  );

test('&, #, line breaks and umlauts survive', () => {
  const url = new URL(linkOf());
  expect(decodeURIComponent(url.pathname)).toBe('help+rail@example.test');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    subject: 'Störung #7 & mehr bcc: x',
    body: 'Asset: Weiche 3 & 4 #Süd\r\nNote: 100% a+b=c?\r\nsecond line\r\n\r\nSteps:\r\n1. Isolation – 12,5 kΩ',
  });
});

test('a long path keeps the facts and the latest steps, and says what is left out', () => {
  const steps = Array.from(
    { length: 200 },
    (_, index) => `${index + 1}. Prüfen`,
  );
  const link = linkOf({ steps });
  const body = new URL(link).searchParams.get('body');
  const [, omitted, next] = /\((\d+) omitted\)\r\n(\d+)\./.exec(body);

  expect(link.length).toBeLessThanOrEqual(MAX_LINK_LENGTH);
  expect(Number(next)).toBe(Number(omitted) + 1);
  expect(body).toMatch(/^Asset: Weiche.*200\. Prüfen$/s);
});

test('any text gives a link that fits and has only its two fields', () => {
  const line = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  const lines = fc.array(line, { maxLength: 7 });
  fc.assert(
    fc.property(
      fc.record({ subject: line, facts: lines, steps: lines }),
      (changes) => {
        const link = linkOf(changes);
        expect(link.length).toBeLessThanOrEqual(MAX_LINK_LENGTH);
        expect([...new URL(link).searchParams.keys()]).toEqual([
          'subject',
          'body',
        ]);
      },
    ),
    { seed: 4, numRuns: 100 },
  );
});
