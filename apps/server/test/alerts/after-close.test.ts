import { expect, test } from 'vitest';

import { act, eventOf, minutesAgo } from '../support/railway';
import { withGateway } from './support';

const setUp = withGateway();

test('a return that arrives after the close, but is dated before it, still alerts', async () => {
  const { addPhone, raise, post, manager, allSent, alarms, gateway } =
    await setUp();
  const phone = await addPhone();
  const alarm = await raise();
  await post(eventOf('clear', { at: minutesAgo(30) }));
  await allSent();
  await act(manager, 'close', alarm);

  let calls = 0;
  gateway.behave = () => (calls++ === 0 ? 'fail' : 'ok');
  await post(eventOf('raise', { at: minutesAgo(2) }));
  await post(eventOf('raise', { at: minutesAgo(1) }));
  await allSent();
  expect(phone.pushes().map(({ data }) => data.notice)).toEqual([1, 2]);
  expect(await alarms()).toMatchObject([{ state: 'closed', clearedAt: null }]);
});
