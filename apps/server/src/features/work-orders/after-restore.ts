import { isNull } from 'drizzle-orm';

import { iso } from '../../core/clock';
import type { Config } from '../../core/config';
import type { Writer } from '../../core/scope/writer';
import { alarmIsOpen, alarms } from '../alarms/tables';
import { readConnection, systemIdOf } from './connection';
import { unsentOrders } from './tables';

/**
 * Any alarm that had no order in the backup may have got one since, so each is
 * treated as if a create had just gone unanswered.
 */
export async function markOrdersAsPossiblySent(tx: Writer, config: Config) {
  const connection = await readConnection(tx);
  if (!connection) return;
  const open = await tx.selectFields({ id: alarms.id }, alarms, alarmIsOpen);
  await tx.insertMany(unsentOrders, open, { onConflict: 'skip' });
  await tx.update(unsentOrders, isNull(unsentOrders.sentTo), {
    sentTo: systemIdOf(connection.settings),
    holdUntil: iso(Date.parse(tx.now) + config.mmsSettleMs),
  });
}
