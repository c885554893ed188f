import { randomUUID } from 'node:crypto';

import { alarmsApi, assetsApi, feedApi } from '@fault-tracker/contract';

import { addToTree } from './asset-tree';
import { newOrganisation } from './organisation';

const TREE = [
  ['north', null, 'region'],
  ['coast-line', 'north', 'line'],
  ['harbour', 'coast-line', 'section'],
  ['harbour-points', 'harbour', 'group'],
  ['P1', 'harbour-points', 'asset', 'points'],
  ['P2', 'harbour-points', 'asset', 'points'],
  ['quarry', 'coast-line', 'section'],
  ['quarry-signals', 'quarry', 'group'],
  ['S1', 'quarry-signals', 'asset', 'signal'],
];

export const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

/** A feed event on P1, dated now; `fields` may say otherwise. */
export const eventOf = (kind: string, fields = {}) => ({
  kind,
  eventId: randomUUID(),
  assetId: 'P1',
  at: minutesAgo(0),
  faultCode: 'PTS-NO-DET',
  severity: 'critical',
  description: 'No detection',
  ...fields,
});

/** The times of a write that waited on a phone whose clock is a day slow. */
export const queuedFor = (minutes: number) => ({
  occurredAt: minutesAgo(24 * 60 + minutes),
  sentAt: minutesAgo(24 * 60),
});

/** A new organisation with two points machines and a signal. */
export async function newRailway(...args: Parameters<typeof newOrganisation>) {
  const organisation = await newOrganisation(...args);
  const { scope, feed, manager } = organisation;
  await scope.write(async (tx) => {
    await addToTree(
      tx,
      TREE.map(([id, parentId, level, type]) => ({
        id,
        parentId,
        level,
        type,
        name: `Name of ${id}`,
        lat: 60,
        lng: 25,
      })),
    );
  });

  const post = (...events) => feed.call(feedApi.events, { body: { events } });
  const alarms = async (query = {}) =>
    (await manager.call(alarmsApi.list, { query })).items;
  return {
    ...organisation,
    post,
    alarms,
    /** Raises a fault, an hour ago unless told, and resolves to its alarm. */
    async raise(fields = {}) {
      const event = eventOf('raise', { at: minutesAgo(60), ...fields });
      await post(event);
      const open = await alarms({ state: 'current', assetId: event.assetId });
      return open.find(({ faultCode }) => faultCode === event.faultCode);
    },
    statusOf: async (id: string) =>
      (await manager.call(assetsApi.get, { params: { id } })).status,
  };
}

/** Sends an action on an alarm as the user last saw it; resolves to the reply. */
export const act = (user, action: string, alarm, body = {}, key?: string) =>
  user.send(alarmsApi[action], {
    params: { id: alarm.id },
    body: { updatedAt: alarm.updatedAt, resolutionCode: 'REPAIRED', ...body },
    key,
  });
