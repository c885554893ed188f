import type { Severity } from '@fault-tracker/contract';

import { cutText } from '../../core/cut-text';

/** What a maintenance system is told about a closed alarm. */
export interface WorkOrder {
  alarmId: string;
  reference: string;
  assetId: string;
  assetName: string;
  faultCode: string;
  severity: Severity;
  description: string;
  raisedAt: Date;
  acknowledgedAt: Date | null;
  clearedAt: Date | null;
  closedAt: Date;
  closedBy: string;
  resolutionCode: string;
  resolutionNote: string | null;
  guidedPath: string[];
}

/** ISO 8601 to the second, with the offset written out. */
export const isoWithOffset = (date: Date) =>
  `${date.toISOString().slice(0, 19)}+00:00`;

export function shortText(order: WorkOrder, max: number): string {
  const { faultCode, assetName, description } = order;
  const text = `${faultCode} ${assetName}: ${description}`;
  return cutText(text.replace(/\s+/g, ' '), max);
}

/** The whole story. Where space is short, the longest parts are cut first. */
export function longText(order: WorkOrder, max: number): string {
  const time = (date: Date | null) => date && isoWithOffset(date);
  const parts = Object.entries({
    Alarm: order.reference,
    Asset: `${order.assetName} (${order.assetId})`,
    Fault: `${order.faultCode}, ${order.severity}`,
    Description: order.description,
    Raised: time(order.raisedAt),
    Acknowledged: time(order.acknowledgedAt),
    Cleared: time(order.clearedAt),
    Closed: time(order.closedAt),
    'Closed by': order.closedBy,
    Resolution: order.resolutionCode,
    Note: order.resolutionNote,
  }).flatMap(([label, value]) => (value ? `${label}: ${value}` : []));

  const steps = order.guidedPath.map((step, index) => `${index + 1}. ${step}`);
  const all = steps.length > 0 ? [...parts, guidedFixText(steps)] : parts;
  const limit = fairShare(all, max - (all.length - 1));

  // The last steps hold the repair, so the first ones are left out.
  while (steps.length > 1 && guidedFixText(steps).length > limit) steps.shift();
  if (steps.length > 0) parts.push(guidedFixText(steps));
  return parts.map((part) => cutText(part, limit)).join('\n');
}

const guidedFixText = (steps: string[]) => ['Guided fix:', ...steps].join('\n');

/** The greatest length for one part that lets all of them fit into `total`. */
function fairShare(parts: string[], total: number): number {
  const lengths = parts.map(({ length }) => length).sort((a, b) => a - b);
  let left = total;
  for (const [index, length] of lengths.entries()) {
    const share = Math.floor(left / (lengths.length - index));
    if (length > share) return share;
    left -= length;
  }
  return total;
}
