import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { minutesAgo, newRailway } from '../support/railway';

test("the manual's example raises an alarm", async () => {
  const { post, alarms } = await newRailway();
  const page = new URL('../../../../docs/feed.md', import.meta.url);
  const [, body] = /-d '(.*?\]\})'/s.exec(readFileSync(page, 'utf8'));
  const { events } = JSON.parse(
    body.replace('YOUR-ASSET-ID', 'P1').replace(/'".*"'/, minutesAgo(0)),
  );
  await post(...events);
  expect(await alarms()).toMatchObject([{ faultCode: 'PTS-NO-DET' }]);
});
