import { workOrdersApi } from '@fault-tracker/contract';
import { screen, waitFor } from '@testing-library/react-native';

import { aClosedAlarm, aUser, fakeServer, openApp, tap } from './support';

const orgConfig = { mmsType: 'adapterA' };

const anUnsentAlarm = () =>
  aClosedAlarm(1, {
    workOrderSync: 'failed',
    workOrderAttempts: 4,
    workOrderError: 'no_answer',
  });

test('an unsent order says why, and its retry waits for signal', async () => {
  const alarm = anUnsentAlarm();
  const server = fakeServer({ alarms: [alarm], orgConfig });
  server.on(workOrdersApi.retry, () =>
    Object.assign(alarm, {
      workOrderSync: 'sent',
      workOrderId: 'WO-20001',
      updatedAt: new Date().toISOString(),
    }),
  );
  const { sync } = await openApp(`/alarm/${alarm.id}`, { server });
  await screen.findByText(/did not answer\. 4 attempts, the last at/);

  server.isReachable = false;
  await tap('Not sent – retry');
  await screen.findByText('Your retry is queued.');

  server.isReachable = true;
  await sync();
  await screen.findByText('WO-20001');
  await screen.findByText('Sent');
});

test('while the server retries there is nothing to tap', async () => {
  const alarm = {
    ...anUnsentAlarm(),
    workOrderError: 'refused: Asset P214A is not valid: check the site',
    workOrderRetryAt: new Date().toISOString(),
  };
  const server = fakeServer({ alarms: [alarm], orgConfig });
  await openApp(`/alarm/${alarm.id}`, { server });
  await screen.findByText(/refused the order\. Retrying at/);
  await screen.findByText('Details: Asset P214A is not valid: check the site');
  expect(screen.queryByText('Not sent – retry')).toBeNull();
});

test("a manager sees the server's count of unsent orders and retries all", async () => {
  const user = aUser({ role: 'manager' });
  const server = fakeServer({ user, alarms: [anUnsentAlarm()], orgConfig });
  server.on(workOrdersApi.unsent, () => ({ count: 3 }));
  server.on(workOrdersApi.retryAll, () => ({ retried: 3 }));
  await openApp('/', { server });
  await screen.findByText('3 work orders were not sent.');
  await tap('Retry all');
  await waitFor(() =>
    expect(server.callsTo(workOrdersApi.retryAll)).toHaveLength(1),
  );
});
