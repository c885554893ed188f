import { describe, expect, test } from 'vitest';

import { clear, inMemoryAsset, minute, raise, status } from './in-memory-asset';

test.each([
  ['a critical fault', [raise(0)], 'failed'],
  ['a major fault', [raise(0, 'major')], 'degraded'],
  ['a minor fault', [raise(0, 'minor')], 'degraded'],
  ['an info fault', [raise(0, 'info')], 'ok'],
  ['a lone clear', [clear(0)], 'ok'],
  ['a fault and a newer ok', [raise(0), status(1, 'ok')], 'failed'],
  ['a status and a newer clear', [status(0, 'degraded'), clear(1)], 'degraded'],
  ['a late status', [status(2, 'unknown'), status(1, 'ok')], 'unknown'],
  [
    'two statuses at once',
    [status(1, 'degraded'), status(1, 'ok')],
    'degraded',
  ],
  [
    'one of two faults cleared',
    [raise(0), raise(0, 'minor', 'SLOW'), clear(1)],
    'degraded',
  ],
])('the status after %s', (_, events, expected) => {
  expect(inMemoryAsset().feed(...events).asset.status).toBe(expected);
});

describe('EQUIPMENT_FAILED', () => {
  const codes = ({ alarms }) => alarms.map(({ faultCode }) => faultCode);

  test('announces a failed asset once, until its next better status', () => {
    const it = inMemoryAsset().feed(status(0, 'failed'), status(1, 'failed'));
    expect(it.alarms).toMatchObject([
      { faultCode: 'EQUIPMENT_FAILED', severity: 'critical', state: 'raised' },
    ]);
    expect(it.news).toHaveLength(1);
    it.feed(status(2, 'degraded'));
    expect(it.alarm).toMatchObject({ state: 'cleared', clearedAt: minute(2) });
    expect(it.asset.status).toBe('degraded');
  });

  test('is not raised when the same batch names the fault', () => {
    const it = inMemoryAsset().feed([status(0, 'failed'), raise(1)]);
    expect(codes(it)).toEqual(['NO-DET']);
  });

  test('is raised when the fault clears and the asset is still failed', () => {
    const it = inMemoryAsset().feed([status(0, 'failed'), raise(0)], clear(5));
    expect(codes(it)).toEqual(['NO-DET', 'EQUIPMENT_FAILED']);
    expect(it.feed(status(4, 'ok')).asset.status).toBe('ok');
  });

  test.each([
    [[status(5, 'ok'), status(0, 'failed')]],
    [[[status(0, 'failed'), status(5, 'ok')]]],
  ])('is recorded as cleared, and alerts, when it is over', (batches) => {
    const it = inMemoryAsset().feed(...batches);
    expect(it.alarms).toMatchObject([
      { state: 'cleared', raisedAt: minute(0), clearedAt: minute(5) },
    ]);
    expect([it.asset.status, it.news.length]).toEqual(['ok', 1]);
  });

  test('is not recorded for a past failure that a fault explains', () => {
    const it = inMemoryAsset().feed([raise(0), clear(5), status(5, 'ok')]);
    expect(codes(it.feed(status(1, 'failed')))).toEqual(['NO-DET']);
  });

  test('is raised beside a minor fault', () => {
    const it = inMemoryAsset().feed(raise(0, 'minor'), status(1, 'failed'));
    expect(codes(it)).toEqual(['NO-DET', 'EQUIPMENT_FAILED']);
    expect(it.news).toHaveLength(1);
  });

  test('is raised when the fault was closed before the failure', () => {
    const it = inMemoryAsset().feed(raise(0, 'major')).act('close', 1);
    it.feed(status(2, 'failed'));
    expect(codes(it)).toEqual(['NO-DET', 'EQUIPMENT_FAILED']);
  });

  test('is not raised again for a failure that was closed', () => {
    const it = inMemoryAsset().feed(status(0, 'failed')).act('close', 1);
    expect(it.feed(status(2, 'failed')).alarms).toHaveLength(1);
    expect(
      it.feed([status(3, 'ok'), status(4, 'failed')]).alarms,
    ).toMatchObject([
      { state: 'closed', clearedAt: minute(3) },
      { state: 'raised', raisedAt: minute(4) },
    ]);
  });
});
