import { expect, test } from 'vitest';

import { encodeCursor } from '../../src/core/paging';
import { formOf } from '../support';
import { usedRailway } from '../support/used-railway';
import { callerOf, nameOf, routesOf, sampleRequest } from './samples';

const AWKWARD = [
  ...[null, true, [], [null], {}, -1, 0.5, 2 ** 31, 1e308],
  ...[
    '',
    'a\0b',
    '\ud800',
    `'"%_\\`,
    '__proto__',
    '🚂'.repeat(20),
    'x'.repeat(5000),
  ],
  ...[
    '1970-01-01T00:00:00+23:59',
    '1970-01-01T00:00:00Z',
    '9999-12-31T23:59:59.999999Z',
  ],
  '00000000-0000-0000-0000-000000000000',
  encodeCursor(['\0']),
  encodeCursor(['2026-13-45', 'no uuid']),
];

const BAD_FILES = ['', '\0\xff', '{"type":null}', '"', 'PK\x03\x04broken'];

/** Awkward values that pass a field's schema, and one of those that do not. */
function* changesOf(endpoint, { request, filters }) {
  for (const part of ['params', 'query', 'body']) {
    for (const field of Object.keys(
      (part === 'query' ? filters : request[part]) ?? {},
    )) {
      const values =
        part === 'body'
          ? AWKWARD
          : AWKWARD.map((value) => String(value).toWellFormed());
      const passes = (value) =>
        endpoint[part].safeParse({ ...request[part], [field]: value }).success;
      for (const value of [
        ...values.filter(passes),
        values.find((value) => !passes(value)),
      ]) {
        yield (fresh) => ({
          ...fresh,
          [part]: { ...fresh[part], [field]: value },
        });
      }
    }
  }
  if (endpoint.body || endpoint.multipart) {
    for (const body of [undefined, null, [], 'text'])
      yield (fresh) => ({ ...fresh, form: undefined, body });
  }
  if (endpoint.multipart) {
    for (const file of BAD_FILES)
      yield (fresh) => ({ ...fresh, form: formOf(file) });
    const headers = { 'content-type': 'multipart/form-data; boundary=x' };
    yield (fresh) => ({ ...fresh, form: '--x\r\nbroken', headers });
  }
}

test('bad input never gets a 500', async () => {
  const railway = await usedRailway('Own');
  let { records } = railway;
  for (const endpoint of routesOf(railway.server)) {
    for (const change of changesOf(
      endpoint,
      sampleRequest(endpoint, records),
    )) {
      const request = change(sampleRequest(endpoint, records).request);
      const { status, body } = await callerOf(railway, endpoint).send(
        endpoint,
        request,
      );
      // A route may be switched off, as routing is without a roads file.
      if (body.code === 'unavailable') continue;
      expect
        .soft(
          status,
          `${nameOf(endpoint)} ${JSON.stringify(request).slice(0, 500)}`,
        )
        .toBeLessThan(500);

      const usedUp =
        status === 200 &&
        /^(POST .*\/close|(PUT|DELETE) \/logbook)/.test(nameOf(endpoint));
      if (usedUp) records = { ...records, ...(await railway.addWork()) };
    }
  }
}, 180_000);
