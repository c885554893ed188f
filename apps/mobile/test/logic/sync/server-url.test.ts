import { expect, test } from 'vitest';

import { normaliseServerUrl } from '@/core/session/server-url';

test.each([
  [' Faults.Example.com ', 'https://faults.example.com'],
  ['https://faults.example.com:443/api/', 'https://faults.example.com'],
  ['http://10.0.0.5:8080/', 'http://10.0.0.5:8080'],
  ['http://[::1]:80/Tracker/api', 'http://[::1]/Tracker'],
  ['', null],
  ['ftp://example.com', null],
  ['two words', null],
])('%j is kept as %j', (typed, kept) => {
  expect(normaliseServerUrl(typed)).toBe(kept);
});
