import { randomUUID } from 'node:crypto';

import { feedbackApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { feedback } from '../../src/features/feedback/tables';
import { uploadPhoto } from '../media/photos';
import { newOrganisation } from '../support';

const report = {
  type: 'bug',
  text: 'The map stays grey',
  appVersion: '0.1.0',
  device: 'Test phone',
  screen: '/map',
};

test('a bug report is stored once, with its screenshot', async () => {
  const { maintainer, scope } = await newOrganisation();
  const screenshotUrl = await uploadPhoto(maintainer);
  const body = { ...report, id: randomUUID(), screenshotUrl };
  const first = await maintainer.call(feedbackApi.send, { body });
  expect(await maintainer.call(feedbackApi.send, { body })).toEqual(first);
  expect(await scope.select(feedback)).toMatchObject([
    { ...body, userId: maintainer.id },
  ]);
});

test("too short a text, or another organisation's screenshot, is refused", async () => {
  const { maintainer } = await newOrganisation();
  const foreign = await uploadPhoto((await newOrganisation()).maintainer);
  for (const fields of [{ text: 'Too short' }, { screenshotUrl: foreign }]) {
    const { body } = await maintainer.send(feedbackApi.send, {
      body: { ...report, ...fields },
    });
    expect(body.status).toBe(400);
    expect(body.detail).toContain(Object.keys(fields)[0]);
  }
});
