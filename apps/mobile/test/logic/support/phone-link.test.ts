import { expect, test } from 'vitest';

import { phoneLinkOf } from '@/features/support/domain/phone-link';

test.each([
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['0044 (0) 20 7946 0018', 'tel:00442079460018'],
  ['+49 (030) 12 34-56', 'tel:+4930123456'],
  ['(+33) (0)1 99 00 12 34', 'tel:+33199001234'],
  ['030/12 34-56', 'tel:030123456'],
  ['(0)20 7946 0018', 'tel:02079460018'],
  ['(020) 7946–0018', 'tel:02079460018'],
  ['01.99.00.12.34', 'tel:0199001234'],
  ['+1 (202) 555-0118', 'tel:+12025550118'],
  ['\u202A+44\u00A020 7946 0018\u202C', 'tel:+442079460018'],
  ['Tel.: 020 7946 0018 (24/7)', 'tel:02079460018'],
  ['020 7946 0018 ext. 12', 'tel:02079460018,12'],
  ['*31#1300', 'tel:*31%231300'],
])('%s dials %s', (written, link) => {
  expect(phoneLinkOf(written)).toBe(link);
});

test.each(['', 'ask control', '0800 RAIL', '020 7946 0018 / 020 7946 0019'])(
  '"%s" is not guessed at',
  (written) => expect(phoneLinkOf(written)).toBeNull(),
);
