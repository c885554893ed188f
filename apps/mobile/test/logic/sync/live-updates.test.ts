import WebSocket from 'ws';
import { expect, test, vi } from 'vitest';

import { newPhone, newRailway } from './support/phone';
import { liveSocket } from '@/core/ports/live-socket';

const NEVER = 600_000;

test('a new alarm arrives over the socket, and again after it was cut', async ({
  onTestFinished,
}) => {
  const sockets = [];
  vi.stubGlobal(
    'WebSocket',
    class extends WebSocket {
      constructor(url) {
        super(url);
        sockets.push(this.on('error', () => undefined));
      }
    },
  );
  onTestFinished(() => vi.unstubAllGlobals());
  const railway = await newRailway();
  const phone = await newPhone(railway, railway.maintainer, {
    timing: { poll: NEVER, livePoll: NEVER },
    adjust: () => ({ liveSocket }),
  });

  for (const assetId of ['P1', 'P2']) {
    const { id } = await railway.raise({ assetId });
    await expect.poll(() => phone.view.alarms.get(id)).toBeDefined();
    sockets.at(-1).terminate();
  }
});

test('polling stands in where no socket connects', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway, railway.maintainer, {
    timing: { livePoll: NEVER },
  });

  const { id } = await railway.raise();

  await expect.poll(() => phone.view.alarms.get(id)).toBeDefined();
});

test('coming to the foreground syncs', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway, railway.maintainer, {
    timing: { poll: NEVER },
  });
  const { id } = await railway.raise();

  phone.ports.foreground.emit(true);

  await expect.poll(() => phone.view.alarms.get(id)).toBeDefined();
});
