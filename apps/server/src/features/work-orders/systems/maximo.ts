import { workOrderNumberSchema } from '@fault-tracker/contract';
import type { MaximoSettings } from '@fault-tracker/contract/admin';
import * as z from 'zod';

import type { OutboundHttp } from '../../../core/outbound-http';
import {
  isoWithOffset,
  longText,
  shortText,
  type WorkOrder,
} from '../work-order';
import {
  isToBeCompleted,
  type MaintenanceSystem,
  ownOrder,
  readAnswer,
  wholeIdentifier,
  WorkOrderFailure,
} from './maintenance-system';

/** The usual field lengths; a site may have widened them. */
const MAX = { assetId: 25, description: 100, longDescription: 32_000 };
const ASSET_FIELDS = { equipment: 'assetnum', location: 'location' };

const orderSchema = z
  .object({ wonum: workOrderNumberSchema, externalrefid: z.string().nullish() })
  .transform(({ wonum, externalrefid }) => ({
    number: wonum,
    reference: externalrefid ?? '',
  }));
const searchSchema = z.object({ member: z.array(orderSchema) });
const errorMessageSchema = z
  .object({ Error: z.object({ message: z.string() }) })
  .transform((body) => body.Error.message);

/** adapterA: a work order through IBM Maximo's REST API. */
export function maximo(
  settings: MaximoSettings,
  apikey: string,
  http: OutboundHttp,
): MaintenanceSystem {
  const url = `${settings.baseUrl}/api/os/mxapiwodetail`;
  const siteid = settings.siteId.toUpperCase();

  async function search(reference: string) {
    const answer = await http({
      method: 'GET',
      url,
      query: {
        lean: '1',
        'oslc.where': `siteid="${siteid}" and externalrefid="${reference}"`,
        'oslc.select': 'wonum,externalrefid',
        'oslc.pageSize': '1',
      },
      headers: { apikey },
    });
    return readAnswer(answer, searchSchema, errorMessageSchema).member;
  }

  async function create(order: WorkOrder) {
    const priority = settings.priorities[order.severity];
    const answer = await http({
      method: 'POST',
      url,
      query: { lean: '1' },
      headers: {
        apikey,
        properties: 'wonum,externalrefid',
        transactionid: order.alarmId,
      },
      json: {
        siteid,
        [ASSET_FIELDS[settings.assetsAs]]: wholeIdentifier(
          order.assetId,
          MAX.assetId,
        ),
        description: shortText(order, MAX.description),
        description_longdescription: longDescription(order),
        worktype: settings.workType,
        ...(priority && { wopriority: Number(priority) }),
        ...(isToBeCompleted(order, settings) && { status: 'COMP' }),
        externalrefid: order.reference,
        reportdate: isoWithOffset(order.raisedAt),
        actstart: isoWithOffset(startOfWork(order)),
        actfinish: isoWithOffset(order.closedAt),
      },
    });
    if (answer.status !== 409) {
      return readAnswer(answer, orderSchema, errorMessageSchema);
    }
    // Maximo has seen this transactionid: an earlier create went through.
    const earlier = ownOrder(await search(order.reference), order.reference);
    if (earlier) return earlier;
    throw new WorkOrderFailure('unexpected_answer', 'HTTP 409');
  }

  return { search, create };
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
