import { randomUUID } from 'node:crypto';

import {
  alarmsApi,
  feedApi,
  feedbackApi,
  logbookApi,
  mediaApi,
  plannedWorkApi,
  pushApi,
} from '@fault-tracker/contract';
import {
  adminGuidesApi,
  adminTracksApi,
  assetImportApi,
  documentAdminApi,
} from '@fault-tracker/contract/admin';
import sharp from 'sharp';

import { feedKeys } from '../../src/features/organisations/tables';
import { formOf } from './client';
import { newOrganisation } from './organisation';
import { eventOf, minutesAgo } from './railway';

export const PHOTO = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'red' },
})
  .jpeg()
  .toBuffer();

/** The files that the routes with an upload take; `mark` is in their texts. */
export const filesOf = (mark: string) => ({
  assets: `id,name,type,region,lat,lng\n${mark}-P1,${mark} points,points,${mark} region,60,25\n`,
  tracks: '{"type":"LineString","coordinates":[[25,60],[25.01,60.01]]}',
  document: `%PDF-1.4\n%${mark}\n%%EOF\n`,
});

export const guideOf = (mark: string) => ({
  faultCode: `${mark}-CODE`,
  firstNodeId: 'ask',
  nodes: [
    {
      id: 'ask',
      question: `${mark} question`,
      answers: [{ label: 'Yes', actionId: 'fix' }, { label: 'No' }],
    },
  ],
  actions: [
    { id: 'fix', title: `${mark} action`, steps: ['Fix it'], successRate: 0.5 },
  ],
});

/** An organisation with a record of each kind, all of whose texts hold `mark`. */
export async function usedRailway(mark: string, server?) {
  const organisation = await newOrganisation(
    { name: `${mark} ${randomUUID()}` },
    server,
  );
  const { admin, feed, scope } = organisation;
  const [assetId, faultCode] = [`${mark}-P1`, `${mark}-CODE`];
  const files = filesOf(mark);

  await admin.call(assetImportApi.run, {
    form: formOf(files.assets, {}, 'assets.csv'),
  });
  await admin.call(adminTracksApi.upload, { form: formOf(files.tracks) });
  await admin.call(adminGuidesApi.save, { body: { guide: guideOf(mark) } });
  await admin.call(pushApi.registerToken, {
    body: { token: `${mark}-${randomUUID()}`, platform: 'ios' },
  });
  const document = await admin.call(documentAdminApi.upload, {
    query: { title: `${mark} manual`, assetType: 'points', language: 'en' },
    form: formOf(files.document),
  });
  const { url: photoUrl } = await admin.call(mediaApi.upload, {
    form: formOf(PHOTO),
  });
  await admin.call(feedbackApi.send, {
    body: {
      type: 'bug',
      text: `${mark} feedback text`,
      appVersion: '1',
      device: 'Phone',
      screen: '/',
      screenshotUrl: photoUrl,
    },
  });
  const events = [
    eventOf('raise', {
      assetId,
      faultCode,
      severity: 'minor',
      description: `${mark} fault`,
    }),
    eventOf('throw', {
      assetId,
      direction: 'normal',
      throwTimeMs: 3000,
      peakCurrentA: 4.5,
    }),
    eventOf('clear', { assetId: `${mark}-unknown` }),
  ];
  await feed.call(feedApi.events, { body: { events } });

  /** A fresh alarm and an entry on it, both the administrator's. */
  async function addWork() {
    const alarm = await admin.call(alarmsApi.report, {
      body: {
        assetId,
        faultCode,
        severity: 'minor',
        description: `${mark} report`,
      },
    });
    const entry = await admin.call(logbookApi.create, {
      body: {
        assetId,
        alarmId: alarm.id,
        text: `${mark} entry\n"ü" 🚂`,
        photoUrls: [photoUrl],
      },
      key: randomUUID(),
    });
    return { alarm, entry };
  }

  const user = await organisation.addUser({ displayName: `${mark} user` });
  const [feedKey] = await scope.select(feedKeys);
  const plannedWork = await admin.call(plannedWorkApi.create, {
    body: { nodeId: assetId, reason: `${mark} work`, until: minutesAgo(-60) },
  });
  const records = {
    mark,
    assetId,
    faultCode,
    photoUrl,
    document,
    user,
    feedKey,
    plannedWork,
    ...(await addWork()),
  };
  return { ...organisation, records, addWork };
}
