import { text } from '@fault-tracker/contract';
import * as z from 'zod';

import type { OutboundHttp } from '../../../core/outbound-http';
import {
  isoWithOffset,
  longText,
  shortText,
  type WorkOrder,
} from '../work-order';
import {
  type MaintenanceSystem,
  readAnswer,
  wholeIdentifier,
  WorkOrderFailure,
} from './maintenance-system';

/** The usual field lengths; a site may have widened them. */
const MAX = { assetnum: 25, description: 100, longDescription: 32_000 };
const CORRECTIVE_MAINTENANCE = 'CM';

const orderSchema = z.object({ wonum: text(1, 100) });
const searchSchema = z.object({ member: z.array(orderSchema) });
const errorMessageSchema = z
  .object({ Error: z.object({ message: z.string() }) })
  .transform((body) => body.Error.message);

/** adapterA: a work order through IBM Maximo's REST API. */
export function maximo(
  settings: { baseUrl: string; siteId: string },
  apikey: string,
  http: OutboundHttp,
): MaintenanceSystem {
  const url = `${settings.baseUrl}/api/os/mxapiwodetail`;

  async function find(reference: string) {
    const answer = await http({
      method: 'GET',
      url,
      query: {
        lean: '1',
        'oslc.where': `externalrefid="${reference}"`,
        'oslc.select': 'wonum',
      },
      headers: { apikey },
    });
    const { member } = readAnswer(answer, searchSchema, errorMessageSchema);
    return member[0]?.wonum ?? null;
  }

  async function create(order: WorkOrder) {
    const answer = await http({
      method: 'POST',
      url,
      query: { lean: '1' },
      headers: {
        apikey,
        properties: 'wonum,status',
        transactionid: order.alarmId,
      },
      json: {
        siteid: settings.siteId,
        assetnum: wholeIdentifier(order.assetId, MAX.assetnum),
        description: shortText(order, MAX.description),
        description_longdescription: longDescription(order),
        worktype: CORRECTIVE_MAINTENANCE,
        externalrefid: order.reference,
        reportdate: isoWithOffset(order.raisedAt),
        actstart: isoWithOffset(startOfWork(order)),
        actfinish: isoWithOffset(order.closedAt),
      },
    });
    if (answer.status !== 409) {
      return readAnswer(answer, orderSchema, errorMessageSchema).wonum;
    }
    // Maximo has seen this transactionid: an earlier create went through.
    const number = await find(order.reference);
    if (number) return number;
    throw new WorkOrderFailure('unexpected_answer', 'HTTP 409');
  }

  return { find, create };
}

/** A close that waited on a phone may be dated before another's acknowledge. */
const startOfWork = ({ raisedAt, acknowledgedAt, closedAt }: WorkOrder) =>
  acknowledgedAt && acknowledgedAt <= closedAt ? acknowledgedAt : raisedAt;

/** Maximo shows a long description as HTML, and escaping lengthens it. */
function longDescription(order: WorkOrder, room = MAX.longDescription): string {
  const html = longText(order, room)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
  return html.length <= MAX.longDescription
    ? html
    : longDescription(order, Math.floor(room * 0.8));
}
