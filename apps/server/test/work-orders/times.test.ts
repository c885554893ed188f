import { expect, test } from 'vitest';

import { act, queuedFor } from '../support/railway';
import { connectedRailway, SENT } from './support';

test("work never ends before it starts, though a close predates another's acknowledge", async () => {
  const { raise, admin, manager, until, system } = await connectedRailway();
  const alarm = await raise();
  await act(admin, 'acknowledge', alarm);
  await act(manager, 'close', alarm, queuedFor(30));
  await until(alarm, SENT);

  const { actstart, reportdate } = system.orders[0].fields;
  expect(actstart).toBe(reportdate);
});
