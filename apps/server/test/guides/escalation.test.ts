import { isEscalated, syncApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { act, newRailway } from '../support/railway';

test('an escalation marks the alarm, and tells the managers once with the last steps', async () => {
  const { raise, maintainer, colleague, manager } = await newRailway();
  const alarm = await raise();
  const steps = [
    'Protection · Confirmed',
    'Motor runs · No',
    'Voltage · 61 V (Too high)',
  ];
  const key = crypto.randomUUID();
  await act(maintainer, 'escalate', alarm, { steps }, key);
  const { body } = await act(maintainer, 'escalate', alarm, { steps }, key);

  expect([isEscalated(alarm), isEscalated(body)]).toEqual([false, true]);
  expect(body.events.at(-1)).toMatchObject({ kind: 'escalated', steps });
  const messagesOf = async (user) =>
    (await user.call(syncApi.changes)).messages ?? [];
  expect(await messagesOf(colleague)).toEqual([]);
  expect(await messagesOf(manager)).toMatchObject([
    {
      alarmId: alarm.id,
      texts: { en: { body: ['PTS-NO-DET', ...steps.slice(1)].join('\n') } },
    },
  ]);
});
