import { eq, gt } from 'drizzle-orm';

import type { Scope } from '../../core/scope/scope';
import { isSilent, readContacts } from './contacts';
import { alertManagersHourly } from './manager-alerts';
import { feedContacts } from './tables';

/** Tells managers, and every phone, of each key that has fallen silent. */
export async function reportSilentKeys(scope: Scope, silenceMs: number) {
  const isDue = (await readContacts(scope)).some(
    (key) =>
      key.lastContactAt > scope.now ||
      (isSilent(key, scope.now, silenceMs) && !key.silenceReported),
  );
  if (!isDue) return;

  await scope.write(async (tx) => {
    tx.announce(feedContacts);
    // A call that a fast server clock dated in the future counts from now.
    await tx.update(feedContacts, gt(feedContacts.lastContactAt, tx.now), {
      lastContactAt: tx.now,
    });
    for (const key of await readContacts(tx)) {
      if (!isSilent(key, tx.now, silenceMs) || key.silenceReported) continue;
      const silenceReported = await alertManagersHourly(tx, key.keyId, {
        kind: 'feed_silent',
        keyName: key.name,
        since: key.lastContactAt,
      });
      await tx.update(feedContacts, eq(feedContacts.keyId, key.keyId), {
        silenceReported,
      });
    }
  });
}
