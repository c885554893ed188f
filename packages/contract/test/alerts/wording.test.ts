import { expect, test } from 'vitest';

import { alertText, bundleOf } from '../../src';

test.each([
  ['en', 'km 6.220'],
  ['de', 'km 6,220'],
  ['fr', 'km 6,220'],
])('in %s a kilometre post reads %s', (language, post) => {
  const alert = { alarmId: 'A', reason: 'raised', severity: 'major' };
  const subject = { description: 'Dark', assetName: 'N41', kmPost: 6.22 };
  const bundle = bundleOf('single', [alert]);
  const { body } = alertText(language, bundle, subject, { othersUntaken: 0 });
  expect(body).toBe(`Dark\n${post}`);
});
