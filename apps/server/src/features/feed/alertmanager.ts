import {
  type AlertmanagerWebhook,
  faultKey,
  HEARTBEAT_ALERT_NAMES,
  type Severity,
  webhookAlertSchema,
} from '@fault-tracker/contract';
import type * as z from 'zod';

import { cutText } from '../../core/cut-text';
import type { FeedCall } from './intake';
import { parseBatch } from './screening';

const USUAL_NAMES: Record<Severity, string[]> = {
  critical: 'critical crit fatal emergency disaster page p1'.split(' '),
  major: 'major error high p2'.split(' '),
  minor: 'minor warning warn medium moderate average low p3 p4'.split(' '),
  info: 'info information informational notice debug none p5'.split(' '),
};
const SEVERITY_BY_NAME = new Map(
  Object.entries(USUAL_NAMES).flatMap(([severity, names]) =>
    names.map((name) => [name, severity]),
  ),
);

type WebhookAlert = z.output<typeof webhookAlertSchema>;

const isHeartbeat = ({ labels }: WebhookAlert) =>
  !labels.asset_id && HEARTBEAT_ALERT_NAMES.includes(labels.alertname ?? '');

function eventOf(alert: WebhookAlert, now: string) {
  const { labels, annotations } = alert;
  const isResolved = alert.status === 'resolved';
  const severity = labels.severity?.trim().toLowerCase() ?? '';
  return {
    kind: isResolved ? 'clear' : 'raise',
    eventId: alert.fingerprint ?? 'alertmanager',
    assetId: labels.asset_id ?? '',
    faultCode: cutText(labels.fault_code ?? labels.alertname ?? '', 64),
    severity: SEVERITY_BY_NAME.get(severity) ?? 'major',
    description: annotations.summary ?? annotations.description,
    at: (isResolved ? alert.endsAt : alert.startsAt) ?? now,
  };
}

const faultOf = (event: { assetId: string; faultCode: string }) =>
  JSON.stringify([event.assetId, faultKey(event.faultCode)]);

/** A webhook of Alertmanager or Grafana as a call of the feed. */
export function callOfWebhook(
  { alerts: inputs, truncatedAlerts }: AlertmanagerWebhook,
  now: string,
): FeedCall {
  const alerts = inputs.map((input) => webhookAlertSchema.parse(input));
  const events = alerts.flatMap((alert, index) =>
    isHeartbeat(alert) ? [] : { index, event: eventOf(alert, now) },
  );
  // Several alerts can be one fault, which lasts while any of them fires.
  const firing = new Set(
    events.flatMap(({ event }) =>
      event.kind === 'raise' ? faultOf(event) : [],
    ),
  );
  const kept = events.filter(
    ({ event }) => event.kind === 'raise' || !firing.has(faultOf(event)),
  );
  const batch = parseBatch(kept.map(({ event }) => event));
  for (const item of [...batch.events, ...batch.rejections]) {
    item.index = kept[item.index]?.index ?? item.index;
  }
  // An alert that timed out and fires again keeps its first start time.
  for (const { event } of batch.events) event.ongoing = event.kind === 'raise';
  for (const rejection of batch.rejections) {
    if (alerts[rejection.index]?.labels.asset_id) continue;
    rejection.detail = 'labels.asset_id: The alert has no such label';
  }
  if (truncatedAlerts) {
    batch.rejections.push({
      index: alerts.length,
      code: 'truncated',
      detail: `The sender left out ${truncatedAlerts} alerts; set its max_alerts to 0`,
      eventId: null,
      assetId: null,
      serious: true,
    });
  }
  return { ...batch, isHeartbeat: alerts.some(isHeartbeat) };
}
