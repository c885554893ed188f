import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { alarmsApi } from '@fault-tracker/contract';
import { onTestFinished } from 'vitest';

import { clientOf } from './client';

/**
 * Phones that report faults without pause. Each repeats a write under its key
 * until it is answered, on whichever server `urlOf` names by then.
 */
export function startWriteLoad(
  urlOf: (attempt: number) => string,
  token: string,
) {
  const answered = [];
  let state = 'running';
  let attempts = 0;

  async function report() {
    const request = {
      key: randomUUID(),
      body: { assetId: 'P1', severity: 'minor', description: 'Loose cover' },
    };
    while (state !== 'abandoned') {
      const client = clientOf(urlOf((attempts += 1)), token);
      const alarm = await client
        .call(alarmsApi.report, request)
        .catch(() => setTimeout(50));
      if (alarm) return answered.push(alarm.id);
    }
  }

  const phones = Array.from({ length: 8 }, async () => {
    while (state === 'running') await report();
  });
  onTestFinished(() => void (state = 'abandoned'));
  return {
    answered,
    /** Lets the writes under way finish; resolves to the ids of all answered. */
    async finish() {
      state = 'finishing';
      await Promise.all(phones);
      return answered.toSorted();
    },
  };
}
