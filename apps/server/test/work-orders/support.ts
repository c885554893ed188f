import { alarmsApi, workOrdersApi } from '@fault-tracker/contract';
import { mmsApi } from '@fault-tracker/contract/admin';
import fc from 'fast-check';
import { expect, onTestFinished } from 'vitest';

import { startMaximoStandIn } from '../../src/demo/stand-ins/maximo';
import { startTimedServer } from '../support';
import { act, newRailway } from '../support/railway';

/** A railway that is connected to a stand-in, which notes each call's kind. */
export async function connectedRailway(start = startMaximoStandIn, server?) {
  const railway = await newRailway({}, server);
  const { admin, manager, raise } = railway;
  // Like a Maximo that has long forgotten, it offers no help against doubles.
  const { clock } = railway.server.runtime.services;
  const system = await start({ transactionMemoryMs: 0, clock });
  onTestFinished(system.close);
  await admin.call(mmsApi.set, { body: system.settings });

  const calls = [];
  const behave = (choose) => {
    system.controls.behave = (call) => {
      calls.push({ call, at: clock.now() });
      return choose(call);
    };
  };
  behave(() => 'ok');
  const read = ({ id }) => manager.call(alarmsApi.get, { params: { id } });

  return {
    ...railway,
    system,
    calls,
    behave,
    read,
    close: async (faultCode = 'PTS-NO-DET', body = {}) =>
      (await act(manager, 'close', await raise({ faultCode }), body)).body,
    retry: ({ id }) => manager.call(workOrdersApi.retry, { params: { id } }),
    /** Waits for the alarm to match, and resolves to it. */
    async until(alarm, expected) {
      await expect.poll(() => read(alarm)).toMatchObject(expected);
      return read(alarm);
    },
  };
}

/** The same with the default waits, on a clock that the test winds. */
export async function timedRailway(start?, settings = {}) {
  const { server, clock } = await startTimedServer({
    WORK_ORDER_BACKOFF_MS: '',
    ...settings,
  });
  return { ...(await connectedRailway(start, server)), clock };
}

export const MINUTE = 60_000;
export const SENT = { workOrderSync: 'sent' };
export const NOT_SENT = { workOrderSync: 'failed', workOrderRetryAt: null };

const MISHAPS = [
  'fail',
  'hang',
  'commit_late',
  'proxy_timeout',
  'drop_reply',
  'commit_and_fail',
];

/** Lets nearly half of the calls go wrong. */
export function seededBehaviour() {
  const choices = fc.constantFrom(...MISHAPS, ...Array(8).fill('ok'));
  const script = fc.sample(choices, { seed: 5, numRuns: 5000, unbiased: true });
  let next = 0;
  return () => script[next++ % script.length];
}

/** Lets only the first create go wrong. */
export function firstCreate(behaviour) {
  let creates = 0;
  return (call) => (call === 'create' && ++creates === 1 ? behaviour : 'ok');
}
