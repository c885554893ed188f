import { alarmsApi, workOrdersApi } from '@fault-tracker/contract';
import { mmsApi } from '@fault-tracker/contract/admin';
import { expect, onTestFinished } from 'vitest';

import { startMaximoStandIn } from '../../src/demo/stand-ins/maximo';
import { act, newRailway } from '../support/railway';

/** A railway that is connected to a stand-in, which notes each call's kind. */
export async function connectedRailway(start = startMaximoStandIn, server?) {
  const railway = await newRailway({}, server);
  const { admin, manager, raise } = railway;
  // Like a Maximo that has long forgotten, it offers no help against doubles.
  const system = await start({ transactionMemoryMs: 0 });
  onTestFinished(system.close);
  await admin.call(mmsApi.set, { body: system.settings });

  const calls = [];
  const behave = (choose) => {
    system.controls.behave = (call) => {
      calls.push({ call, at: Date.now() });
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

export const SENT = { workOrderSync: 'sent' };
export const NOT_SENT = { workOrderSync: 'failed', workOrderRetryAt: null };

/** Lets only the first create go wrong. */
export function firstCreate(behaviour) {
  let creates = 0;
  return (call) => (call === 'create' && ++creates === 1 ? behaviour : 'ok');
}
