import { millisecondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';

import type { Writer } from '../../core/scope/writer';
import { sendMessage } from '../alerts/send-message';
import { feedAlerts } from './tables';

/** Alerts managers at most once an hour about one cause, and says if it did. */
export async function alertManagersHourly(
  tx: Writer,
  cause: string,
  topic: Parameters<typeof sendMessage>[2],
) {
  const last = await tx.find(feedAlerts, eq(feedAlerts.cause, cause));
  const ago = last && Date.parse(tx.now) - Date.parse(last.alertedAt);
  if (ago !== undefined && ago >= 0 && ago < millisecondsInHour) return false;

  await tx.insertMany(feedAlerts, [{ cause, alertedAt: tx.now }], {
    onConflict: { key: ['orgId', 'cause'] },
  });
  await sendMessage(tx, { managers: true }, topic);
  return true;
}
