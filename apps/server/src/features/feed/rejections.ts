import { sql } from 'drizzle-orm';

import type { Writer } from '../../core/scope/writer';
import { alertManagersHourly } from './manager-alerts';
import type { Rejection } from './screening';
import { rejectedEvents } from './tables';

const KEPT_REJECTIONS = 1000;

/** Keeps the newest for the console, and alerts managers to a serious one. */
export async function storeRejections(
  tx: Writer,
  rejections: Omit<Rejection, 'index'>[],
) {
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

  const serious = rejections.find((rejection) => rejection.serious);
  if (!serious) return;
  const { assetId, detail } = serious;
  await alertManagersHourly(tx, 'rejection', {
    kind: 'raise_rejected',
    assetId,
    detail,
  });
}

/** A call that was refused whole may have held any failure. */
export const refusedCall = (detail: string) => ({
  code: 'refused_call',
  detail,
  eventId: null,
  assetId: null,
  serious: true,
});
