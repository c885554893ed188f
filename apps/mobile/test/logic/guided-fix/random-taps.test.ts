import { alarmsApi, guidesApi, logbookApi } from '@fault-tracker/contract';
import { adminGuidesApi } from '@fault-tracker/contract/admin';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { demoGuides } from '../../../../server/src/demo/guides/catalogue';
import { startTimedServer } from '../../../../server/test/support/server';
import {
  connectedRailway,
  SENT,
} from '../../../../server/test/work-orders/support';
import { newPhone } from '../sync/support/phone';
import { listAll } from '../sync/support/server';
import { maintainerAt, tapped } from './maintainer';

const SEED = Number(process.env.TAPS_SEED ?? 15);
const ALARMS_PER_GUIDE = Number(process.env.TAPS_ALARMS ?? 3);

const WEIGHTS = {
  next: 24,
  back: 6,
  edit: 5,
  shortcut: 2,
  escalate: 2,
  pause: 3,
  restart: 2,
  leave: 1,
  signal: 3,
  remove: 1,
};
const names = Object.entries(WEIGHTS).flatMap(([name, weight]) =>
  Array(weight).fill(name),
);
const acts = fc.noBias(
  fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(9999)), {
    minLength: 30,
    maxLength: 50,
  }),
);

const RESULTS = {
  fixed: 'fixed',
  escalation: 'escalated',
  alternatives: 'not_fixed',
};

async function expectLogbook({ manager }, { id: alarmId }, fixes) {
  const entries = await listAll(manager, logbookApi.list, {
    query: { alarmId },
  });
  expect(
    entries
      .reverse()
      .map(({ id, text, guidedPath, guidedFix }) => ({
        id,
        text,
        path: tapped(guidedPath),
        result: guidedFix.result,
      }))
      .filter(({ path }) => path.length > 0),
  ).toEqual(
    fixes
      .filter(({ isDeleted, path }) => !isDeleted && path.length > 0)
      .map(({ id, text, path, kind }) => ({
        id,
        text,
        path,
        result: RESULTS[kind] ?? 'open',
      })),
  );
}

async function expectEscalations({ manager }, { id }, escalations) {
  const events = await listAll(manager, alarmsApi.events, { params: { id } });
  expect(events.flatMap(({ steps }) => (steps ? [tapped(steps)] : []))).toEqual(
    escalations,
  );
}

async function expectWorkOrder({ until, system }, alarm, { path, cure }) {
  await until(alarm, SENT);
  const text = Object.values(system.orders.at(-1).fields).join('<br>');
  expect(text).toContain(alarm.reference);
  const lines = text
    .split('<br>')
    .flatMap((line) => /^\d+\. (.*)/.exec(line)?.[1] ?? []);
  expect(tapped(lines)).toEqual(path);
  expect(/Note: Carried out the action “(.*?)”/.exec(text)?.[1]).toBe(
    cure?.title,
  );
}

/** `results` has one map for each alarm, from an action's id to its last result. */
function expectRates({ actions }, draft, results) {
  for (const { id, successRate: start } of draft.actions) {
    const outcomes = results.flatMap((alarm) => alarm.get(id) ?? []);
    const fixed = outcomes.filter(Boolean).length;
    expect(actions.find((action) => action.id === id)).toMatchObject({
      outcomeCount: outcomes.length,
      successRate: expect.closeTo(
        (5 * start + fixed) / (5 + outcomes.length),
        9,
      ),
    });
  }
}

test(
  'the logbook, summary, work order and success rates agree with random taps',
  { timeout: 60_000 * ALARMS_PER_GUIDE },
  async () => {
    const { server, clock } = await startTimedServer();
    for (const [index, draft] of demoGuides(
      'https://example.test/rods.png',
    ).entries()) {
      const railway = await connectedRailway(undefined, server);
      await railway.admin.call(adminGuidesApi.save, { body: { guide: draft } });
      const params = { faultCode: draft.faultCode };
      const phone = await newPhone(railway, railway.maintainer, {
        timing: { request: 5000 },
      });
      const results = [];

      for (const run of fc.sample(acts, {
        seed: SEED + index,
        numRuns: ALARMS_PER_GUIDE,
      })) {
        const at = new Date(clock.now()).toISOString();
        const alarm = await railway.raise({ ...params, at });
        await phone.settle();
        const maintainer = await maintainerAt(
          alarm,
          phone.view.guides.get(draft.faultCode),
          phone,
          clock,
        );
        for (const [name, pick] of run) await maintainer.act(name, pick);
        const account = await maintainer.close();

        expect(phone.refused).toEqual([]);
        await expectLogbook(railway, alarm, account.fixes);
        await expectEscalations(railway, alarm, account.escalations);
        await expectWorkOrder(railway, alarm, account);
        results.push(new Map(account.fixes.flatMap((fix) => fix.results)));
        expectRates(
          await railway.manager.call(guidesApi.get, { params }),
          draft,
          results,
        );
      }
      phone.kill();
    }
  },
);
