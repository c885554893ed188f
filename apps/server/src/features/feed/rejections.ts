import { sql } from 'drizzle-orm';

import type { Writer } from '../../core/scope/writer';
import type { Rejection } from './screening';
import { rejectedEvents } from './tables';

const KEPT_REJECTIONS = 1000;

/** Keeps the newest for the console, and has phones fetch the new count. */
export async function storeRejections(tx: Writer, rejections: Rejection[]) {
  if (rejections.length === 0) return;
  await tx.insertMany(
    rejectedEvents,
    rejections.map((rejection) => ({ ...rejection, receivedAt: tx.now })),
  );
  await tx.delete(
    rejectedEvents,
    sql`id in (
      select id from ${rejectedEvents} where ${tx.owns(rejectedEvents)}
      order by received_at desc offset ${KEPT_REJECTIONS})`,
  );
  tx.announce(rejectedEvents);
}
