import { randomUUID } from 'node:crypto';

import {
  type Alarm,
  type Asset,
  JUST_RAISED,
  type User,
} from '@fault-tracker/contract';

export const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export const aUser = (values: Partial<User> = {}): User => ({
  id: randomUUID(),
  orgId: 'org',
  email: 'maintainer@example.test',
  displayName: 'Test Maintainer',
  role: 'maintainer',
  admin: false,
  language: 'en',
  areaIds: [],
  contractActive: true,
  pushTokens: [],
  notifications: { critical: true, major: true, assigned: true },
  ...values,
});

export const anAsset = (values: Partial<Asset> = {}): Asset => ({
  id: 'P214A',
  orgId: 'org',
  parentId: 'east-jn',
  level: 'asset',
  name: 'Points 214A',
  type: 'points',
  status: 'ok',
  lat: 52,
  lng: 1,
  accessPoint: null,
  kmPost: 12.48,
  trackSide: 'left',
  guidePhotos: [],
  statusUpdatedAt: minutesAgo(60),
  retired: false,
  ...values,
});

const node = (id, parentId, level, name) =>
  anAsset({ id, parentId, level, name, type: 'other', kmPost: null });

/** North › Coast line › East Jn (Points 214A) and West Halt (Signal N41). */
export const smallRailway = () => [
  node('north', null, 'region', 'North'),
  node('coast', 'north', 'line', 'Coast line'),
  node('east-jn', 'coast', 'section', 'East Jn'),
  node('west-halt', 'coast', 'section', 'West Halt'),
  anAsset(),
  anAsset({
    id: 'N41',
    parentId: 'west-halt',
    name: 'Signal N41',
    type: 'signal',
  }),
];

export function anAlarm(values: Partial<Alarm> = {}): Alarm {
  const { raisedAt = minutesAgo(4), severity = 'critical' } = values;
  return {
    id: randomUUID(),
    reference: 'K7M2PX94QD',
    assetId: 'P214A',
    faultCode: 'PTS-NO-DET',
    severity,
    description: 'No detection in reverse',
    source: 'feed',
    ...JUST_RAISED,
    raisedAt,
    updatedAt: raisedAt,
    events: [
      {
        kind: 'raised',
        severity,
        at: raisedAt,
        recordedAt: raisedAt,
        actorId: null,
      },
    ],
    ...values,
  };
}

/** Raised `days` ago, then cleared and closed within the hour. */
export function aClosedAlarm(days: number, values: Partial<Alarm> = {}) {
  const raisedAt = minutesAgo(days * 24 * 60);
  const closedAt = new Date(Date.parse(raisedAt) + 47 * 60_000).toISOString();
  return anAlarm({
    state: 'closed',
    raisedAt,
    clearedAt: closedAt,
    closedAt,
    resolutionCode: 'ADJUSTED',
    ...values,
  });
}
