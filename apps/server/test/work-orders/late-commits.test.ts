import { workOrdersApi } from '@fault-tracker/contract';
import fc from 'fast-check';
import { chunk } from 'es-toolkit';
import { expect, test } from 'vitest';

import { act, eventOf } from '../support/railway';
import { SYSTEMS } from '../support/work-order-systems';
import { MINUTE, seededBehaviour, timedRailway } from './support';

/** The full run is `CHAOS_CLOSES=500`. */
const CLOSES = Number(process.env.CHAOS_CLOSES ?? 10);
const CLOSES_AT_ONCE = 25;

test.for(SYSTEMS)(
  `$name: ${CLOSES} closes with commits up to five minutes late make ${CLOSES} orders`,
  { timeout: 120_000 + CLOSES * 3000 },
  async ({ start }, { annotate }) => {
    const { post, alarms, manager, clock, system, behave } = await timedRailway(
      start,
      { MMS_TIMEOUT_MS: '300' },
    );
    const delays = fc.sample(fc.nat(5 * MINUTE), {
      examples: [5 * MINUTE],
      seed: 5,
      numRuns: 1000,
      unbiased: true,
    });
    const chaos = seededBehaviour();
    const creates = { all: 0, late: 0 };
    behave((call) => {
      const isFirst = call === 'create' && creates.all === 0;
      const behaviour = isFirst ? 'proxy_timeout' : chaos();
      if (call !== 'create') return behaviour;
      system.controls.lateCommitMs = delays[creates.all++ % delays.length];
      if (['commit_late', 'proxy_timeout'].includes(behaviour))
        creates.late += 1;
      return behaviour;
    });

    await post(
      ...Array.from({ length: CLOSES }, (_, index) =>
        eventOf('raise', { faultCode: `F${index}`, severity: 'minor' }),
      ),
    );
    const all = () => alarms({ limit: 500 });
    for (const batch of chunk(await all(), CLOSES_AT_ONCE)) {
      await Promise.all(batch.map((alarm) => act(manager, 'close', alarm)));
      await clock.jump(MINUTE / 2);
    }
    for (let minute = 0; minute < 600; minute += 1) {
      if ((await all()).every((it) => it.workOrderSync === 'sent')) break;
      await manager.call(workOrdersApi.retryAll);
      await clock.jump(MINUTE);
    }
    await clock.jump(5 * MINUTE);
    system.catchUp();

    await annotate(
      `${system.orders.length} orders from ${creates.all} creates, ${creates.late} of them late`,
    );
    expect(system.orders).toHaveLength(CLOSES);
    expect(
      system.orders.map(({ reference, number }) => [reference, number]).sort(),
    ).toEqual((await all()).map((it) => [it.reference, it.workOrderId]).sort());
  },
);
