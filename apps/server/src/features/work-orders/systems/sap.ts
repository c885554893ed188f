import { SEVERITIES, text } from '@fault-tracker/contract';
import * as z from 'zod';

import type {
  OutboundHttp,
  OutboundRequest,
} from '../../../core/outbound-http';
import { longText, shortText, type WorkOrder } from '../work-order';
import {
  type MaintenanceSystem,
  readAnswer,
  wholeIdentifier,
} from './maintenance-system';

const PATH = '/sap/opu/odata/sap/API_MAINTNOTIFICATION/MaintenanceNotification';
const MAX = { technicalObject: 40, text: 40, longText: 1333 };
const MALFUNCTION_REPORT = 'M2';

const reportSchema = z.object({ MaintenanceNotification: text(1, 100) });
const createdSchema = z.object({ d: reportSchema });
const searchSchema = z.object({
  d: z.object({ results: z.array(reportSchema) }),
});
const errorMessageSchema = z
  .object({ error: z.object({ message: z.object({ value: z.string() }) }) })
  .transform((body) => body.error.message.value);

/** adapterB: a malfunction report through SAP's OData V2 API. */
export function sap(
  settings: {
    baseUrl: string;
    username: string;
    client?: string | undefined;
    timeZone: string;
  },
  password: string,
  http: OutboundHttp,
): MaintenanceSystem {
  const credentials = Buffer.from(`${settings.username}:${password}`);
  const cookies = new Map<string, string>();
  let csrfToken: string | undefined;

  /** A CSRF token is only good with the cookies that came with it. */
  async function call(request: Omit<OutboundRequest, 'url' | 'headers'>) {
    const isRead = request.method === 'GET';
    const answer = await http({
      ...request,
      url: settings.baseUrl + PATH,
      query: { ...request.query, 'sap-client': settings.client },
      headers: {
        Authorization: `Basic ${credentials.toString('base64')}`,
        'X-CSRF-Token': isRead ? 'Fetch' : (csrfToken ?? ''),
        ...(cookies.size > 0 && { Cookie: [...cookies.values()].join('; ') }),
      },
    });
    for (const header of (answer.headers['set-cookie'] ?? []) as string[]) {
      const pair = header.replace(/;.*/, '');
      cookies.set(pair.replace(/=.*/, ''), pair);
    }
    if (isRead)
      csrfToken = answer.headers['x-csrf-token'] as string | undefined;
    return answer;
  }

  async function find(reference: string) {
    const answer = await call({
      method: 'GET',
      query: {
        $filter: `MaintNotifExtReferenceNumber eq '${reference}'`,
        $select: 'MaintenanceNotification',
      },
    });
    const { d } = readAnswer(answer, searchSchema, errorMessageSchema);
    return d.results[0]?.MaintenanceNotification ?? null;
  }

  async function create(order: WorkOrder) {
    const json = reportOf(order, settings.timeZone);
    let answer = await call({ method: 'POST', json });
    const tokenHeader = String(answer.headers['x-csrf-token']);
    if (answer.status === 403 && /^required$/i.test(tokenHeader)) {
      // A search is also what fetches a new token.
      const number = await find(order.reference);
      if (number) return number;
      answer = await call({ method: 'POST', json });
    }
    const { d } = readAnswer(answer, createdSchema, errorMessageSchema);
    return d.MaintenanceNotification;
  }

  return { find, create };
}

function reportOf(order: WorkOrder, timeZone: string) {
  const start = dateAndTime(order.raisedAt, timeZone);
  const end = dateAndTime(order.clearedAt ?? order.closedAt, timeZone);
  return {
    NotificationType: MALFUNCTION_REPORT,
    NotificationText: shortText(order, MAX.text),
    MaintPriority: String(SEVERITIES.indexOf(order.severity) + 1),
    TechnicalObject: wholeIdentifier(order.assetId, MAX.technicalObject),
    TechObjIsEquipOrFuncnlLoc: 'EAMS_EQUI',
    MaintNotifLongTextForEdit: longText(order, MAX.longText),
    MaintNotifExtReferenceNumber: order.reference,
    MalfunctionStartDate: start.date,
    MalfunctionStartTime: start.time,
    MalfunctionEndDate: end.date,
    MalfunctionEndTime: end.time,
  };
}

/** SAP keeps a local date, written as its midnight UTC, and a time of day. */
function dateAndTime(moment: Date, timeZone: string) {
  const parts = new Intl.DateTimeFormat('en', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(moment);
  const { year, month, day, hour, minute, second } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return {
    date: `/Date(${Date.UTC(Number(year), Number(month) - 1, Number(day))})/`,
    time: `PT${hour}H${minute}M${second}S`,
  };
}
