import type { QueuedWriteTimes } from '@fault-tracker/contract';

import { iso } from './clock';

/**
 * When a queued write was really made. Only the time that it waited is taken
 * from the phone, whose clock may be wrong.
 */
export function correctedTime(
  { occurredAt, sentAt }: QueuedWriteTimes,
  now: string,
  ...notBefore: (string | null | undefined)[]
): string {
  if (!occurredAt) return now;
  const nowMs = Date.parse(now);
  const waitedMs = Date.parse(sentAt ?? now) - Date.parse(occurredAt);
  const floors = notBefore.map((time) => (time ? Date.parse(time) : 0));
  const time = Math.max(nowMs - waitedMs, 0, ...floors);
  return iso(Math.min(time, nowMs));
}
