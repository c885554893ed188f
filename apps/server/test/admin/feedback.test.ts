import { feedbackApi } from '@fault-tracker/contract';
import { feedbackAdminApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { uploadPhoto } from '../media/photos';
import { newOrganisation } from '../support';

test('feedback is listed newest first, with its sender and screenshot', async () => {
  const { admin, colleague } = await newOrganisation();
  const screenshotUrl = await uploadPhoto(colleague);
  const context = {
    text: 'The map stays empty',
    appVersion: '0.1.0',
    device: 'Phone',
    screen: '/map',
  };
  await colleague.call(feedbackApi.send, {
    body: { ...context, type: 'bug', screenshotUrl },
  });
  await colleague.call(feedbackApi.send, {
    body: { ...context, type: 'suggestion' },
  });
  const list = (query) => admin.call(feedbackAdminApi.list, { query });

  const bug = { ...context, type: 'bug', screenshotUrl, userName: 'Colleague' };
  const first = await list({ limit: 1 });
  expect(first.items).toMatchObject([{ type: 'suggestion' }]);
  expect((await list({ cursor: first.nextCursor })).items).toMatchObject([bug]);
  expect((await list({ type: 'bug' })).items).toMatchObject([bug]);
  expect(
    (await (await newOrganisation()).admin.call(feedbackAdminApi.list)).items,
  ).toEqual([]);
});
