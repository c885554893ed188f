import { randomUUID } from 'node:crypto';

import { feedApi, mediaApi, syncApi } from '@fault-tracker/contract';
import { assetImportApi } from '@fault-tracker/contract/admin';
import sharp from 'sharp';

import { formOf, newOrganisation } from '../support';

const ASSETS = `id,name,type,region,line,section,group,lat,lng
P1,Points 1,points,North,Coast,Harbour,Points,54.1,9.1
P2,Points 2,points,North,Coast,Harbour,Points,54.2,9.2
S/1,Übergang 100%,signal,South,Valley,Mill,Signals,48.1,11.1`;

/** An organisation with three assets in two regions. */
export async function organisationWithAssets() {
  const organisation = await newOrganisation();
  await organisation.admin.call(assetImportApi.run, { form: formOf(ASSETS) });
  return organisation;
}

export const eventOf = (fields) => ({
  eventId: randomUUID(),
  at: new Date().toISOString(),
  ...fields,
});

export const raiseOn = (feed, assetId) =>
  feed.call(feedApi.events, {
    body: {
      events: [
        eventOf({
          kind: 'raise',
          assetId,
          faultCode: 'PTS',
          severity: 'critical',
          description: 'No detection',
        }),
      ],
    },
  });

/** A phone that is up to date; each call gives what changed since the last. */
export async function phoneOf(user) {
  let { cursor } = await user.call(syncApi.changes);
  return async () => {
    const page = await user.call(syncApi.changes, { query: { cursor } });
    cursor = page.cursor;
    return page;
  };
}

export async function uploadPhoto(user) {
  const photo = await sharp({
    create: { width: 4, height: 4, channels: 3, background: 'red' },
  })
    .png()
    .toBuffer();
  return (await user.call(mediaApi.upload, { form: formOf(photo) })).url;
}
