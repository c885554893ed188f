import { workOrderNumberSchema } from '@fault-tracker/contract';
import type { SapSettings } from '@fault-tracker/contract/admin';
import * as z from 'zod';

import type {
  OutboundHttp,
  OutboundRequest,
} from '../../../core/outbound-http';
import { longText, shortText, type WorkOrder } from '../work-order';
import {
  isToBeCompleted,
  type MaintenanceSystem,
  readAnswer,
  wholeIdentifier,
} from './maintenance-system';

const SERVICE = '/sap/opu/odata/sap/API_MAINTNOTIFICATION';
const MAX = { technicalObject: 40, text: 40, longText: 1333 };
const OBJECT_TYPES = { equipment: 'EAMS_EQUI', location: 'EAMS_FL' };
const OUTSTANDING_PHASE = '1';

type SapRequest = Omit<OutboundRequest, 'url'>;

const reportSchema = z
  .object({
    MaintenanceNotification: workOrderNumberSchema,
    MaintNotifExtReferenceNumber: z.string().default(''),
    NotifProcessingPhase: z.string().default(OUTSTANDING_PHASE),
  })
  .transform((report) => ({
    number: report.MaintenanceNotification,
    reference: report.MaintNotifExtReferenceNumber,
    isOutstanding: report.NotifProcessingPhase === OUTSTANDING_PHASE,
  }));
const writtenSchema = z.object({ d: reportSchema });
const searchSchema = z.object({
  d: z.object({ results: z.array(reportSchema) }),
});
const errorMessageSchema = z
  .object({ error: z.object({ message: z.object({ value: z.string() }) }) })
  .transform((body) => body.error.message.value);

/** adapterB: a malfunction report through SAP's OData V2 API. */
export function sap(
  settings: SapSettings,
  password: string,
  http: OutboundHttp,
): MaintenanceSystem {
  const credentials = Buffer.from(`${settings.username}:${password}`);
  const cookies = new Map<string, string>();
  let csrfToken: string | undefined;

  /** A CSRF token is only good with the cookies that came with it. */
  async function call(path: string, request: SapRequest) {
    const isRead = request.method === 'GET';
    const answer = await http({
      ...request,
      url: `${settings.baseUrl}${SERVICE}/${path}`,
      query: { ...request.query, 'sap-client': settings.client },
      headers: {
        ...request.headers,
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

  async function search(reference: string) {
    const answer = await call('MaintenanceNotification', {
      method: 'GET',
      query: {
        $filter: `MaintNotifExtReferenceNumber eq '${reference}'`,
        $select:
          'MaintenanceNotification,MaintNotifExtReferenceNumber,NotifProcessingPhase',
        $top: '1',
      },
    });
    return readAnswer(answer, searchSchema, errorMessageSchema).d.results;
  }

  /** A search fetches a new CSRF token, so a stale one is replaced once. */
  async function post(
    order: WorkOrder,
    path: string,
    request: Omit<SapRequest, 'method'>,
  ) {
    const send = () => call(path, { ...request, method: 'POST' });
    let answer = await send();
    const tokenHeader = String(answer.headers['x-csrf-token']);
    if (answer.status === 403 && /^required$/i.test(tokenHeader)) {
      await search(order.reference);
      answer = await send();
    }
    return readAnswer(answer, writtenSchema, errorMessageSchema).d;
  }

  return {
    search,
    create: async (order) =>
      post(order, 'MaintenanceNotification', {
        json: reportOf(order, settings),
      }),
    async complete(order, { number, isOutstanding }) {
      // A report that a planner has taken in hand is left to them.
      if (!isOutstanding || !isToBeCompleted(order, settings)) return;
      await post(order, 'CompleteMaintNotification', {
        query: { MaintenanceNotification: `'${number}'` },
        headers: { 'If-Match': '*' },
      });
    },
  };
}

function reportOf(order: WorkOrder, settings: SapSettings) {
  const { timeZone } = settings;
  const start = dateAndTime(order.raisedAt, timeZone);
  const end = dateAndTime(order.clearedAt ?? order.closedAt, timeZone);
  return {
    NotificationType: settings.notificationType,
    NotificationText: shortText(order, MAX.text),
    MaintPriority: settings.priorities[order.severity],
    TechnicalObject: wholeIdentifier(order.assetId, MAX.technicalObject),
    TechObjIsEquipOrFuncnlLoc: OBJECT_TYPES[settings.assetsAs],
    MaintNotifLongTextForEdit: longText(order, MAX.longText),
    MaintNotifExtReferenceNumber: order.reference,
    MalfunctionStartDate: start.date,
    MalfunctionStartTime: start.time,
    MalfunctionEndDate: end.date,
    MalfunctionEndTime: end.time,
  };
}

/** SAP keeps a local date, written as its midnight UTC, and a time of day. */
function dateAndTime(time: Date, timeZone: string) {
  const parts = new Intl.DateTimeFormat('en', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(time);
  const { year, month, day, hour, minute, second } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return {
    date: `/Date(${Date.UTC(Number(year), Number(month) - 1, Number(day))})/`,
    time: `PT${hour}H${minute}M${second}S`,
  };
}
