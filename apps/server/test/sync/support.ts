import { once } from 'node:events';

import { API_BASE, LIVE_PATH, syncApi } from '@fault-tracker/contract';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { saveAlarms } from '../../src/features/alarms/store';
import { newAlarm } from '../../src/features/alarms/stored-alarm';
import { addNodes } from '../../src/features/assets/register';

export const addAssets = (scope, count = 1, values = {}) =>
  scope.write((tx) =>
    addNodes(
      tx,
      Array.from({ length: count }, (_, index) => ({
        id: `A${index}`,
        level: 'asset',
        name: `Signal ${index}`,
        lat: 60.17,
        lng: 24.94,
        ...values,
      })),
    ),
  );

/** Stores an alarm for each set of fields, without alerting anyone. */
export async function addAlarms(scope, fieldSets) {
  const fault = {
    assetId: 'A0',
    faultCode: 'X',
    severity: 'minor',
    description: 'Dark',
  };
  const changes = fieldSets.map((fields) => ({
    after: { ...newAlarm(fault, Date.now()), ...fields },
  }));
  return (await scope.write((tx) => saveAlarms(tx, changes))).alarms;
}

/** Syncs as a phone does, and keeps what it was sent. */
export function replicaOf(client, cursor?) {
  const replica = {
    cursor,
    assets: new Map(),
    alarms: new Map(),
    logbook: new Map(),
    async page() {
      const page = await client.call(syncApi.changes, {
        query: { cursor: replica.cursor },
      });
      replica.cursor = page.cursor;
      for (const row of page.assets) replica.assets.set(row[0], row);
      for (const alarm of page.alarms) replica.alarms.set(alarm.id, alarm);
      for (const entry of page.logbook) replica.logbook.set(entry.id, entry);
      for (const id of page.removed.logbook) replica.logbook.delete(id);
      return page;
    },
    async sync() {
      while ((await replica.page()).hasMore);
      return replica;
    },
  };
  return replica;
}

export async function listen(url, token) {
  const socket = new WebSocket(
    url.replace('http', 'ws') + API_BASE + LIVE_PATH,
  );
  const live = { socket, signals: 0, closedWith: undefined };
  socket.on('message', () => (live.signals += 1));
  socket.on('close', (code) => (live.closedWith = code));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(token);
  await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  return live;
}
