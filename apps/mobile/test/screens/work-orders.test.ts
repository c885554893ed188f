import { workOrdersApi } from '@fault-tracker/contract';
import { screen, waitFor } from '@testing-library/react-native';

import { aClosedAlarm, aUser, fakeServer, openApp, tap, type } from './support';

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

test('only the row of an unsent order is marked', async () => {
  const retrying = {
    ...anUnsentAlarm(),
    faultCode: 'RETRYING',
    workOrderRetryAt: new Date().toISOString(),
  };
  const alarms = [{ ...anUnsentAlarm(), faultCode: 'UNSENT' }, retrying];
  await openApp('/alarms', { server: fakeServer({ alarms, orgConfig }) });
  await tap(/^Historic/, 'radio');
  const row = (name) => screen.findByRole('button', { name });
  expect(await row(/UNSENT/)).toHaveTextContent(/Work order not sent/);
  expect(await row(/RETRYING/)).not.toHaveTextContent(/Work order not sent/);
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

test('an order that may still arrive is being checked', async () => {
  const alarm = {
    ...anUnsentAlarm(),
    workOrderError: 'checking',
    workOrderRetryAt: new Date().toISOString(),
  };
  const server = fakeServer({ alarms: [alarm], orgConfig });
  await openApp(`/alarm/${alarm.id}`, { server });
  await screen.findByText(/Checking whether the order arrived/);
});

test('a manager opens the unsent orders, reads why, and retries all', async () => {
  const user = aUser({ role: 'manager' });
  const server = fakeServer({ user, alarms: [anUnsentAlarm()], orgConfig });
  server.on(workOrdersApi.retryAll, () => ({ retried: 1 }));
  await openApp('/', { server });
  await tap('1 work order was not sent.');
  await screen.findByText('The maintenance system did not answer.');
  await tap('Retry all');
  await waitFor(() =>
    expect(server.callsTo(workOrdersApi.retryAll)).toHaveLength(1),
  );
});

test('a manager gives the number of an order that did arrive', async () => {
  const user = aUser({ role: 'manager' });
  const alarm = { ...anUnsentAlarm(), workOrderError: 'system_changed: old' };
  const server = fakeServer({ user, alarms: [alarm], orgConfig });
  server.on(workOrdersApi.decide, ({ body }) =>
    Object.assign(alarm, {
      workOrderSync: 'sent',
      workOrderId: body.workOrderId,
      updatedAt: new Date().toISOString(),
    }),
  );
  await openApp(`/alarm/${alarm.id}`, { server });
  await tap('Decide');
  await tap('Save the number');
  await screen.findByText(/Enter the number/);
  await type('Its work-order number', 'WO-7');
  await tap('Save the number');
  await screen.findByText('WO-7');
});
