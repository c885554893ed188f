import { randomUUID } from 'node:crypto';

import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { systemClock } from '../../src/core/clock';
import {
  OrderBook,
  type StandInOrder,
} from '../../src/demo/stand-ins/order-book';
import {
  createStandIn,
  field,
  type StandInOptions,
} from '../../src/demo/stand-ins/stand-in';

const SERVICE = '/sap/opu/odata/sap/API_MAINTNOTIFICATION';
const PATH = `${SERVICE}/MaintenanceNotification`;
const PHASES = { outstanding: '1', completed: '4' };
const USERNAME = 'FAULT_TRACKER';
const CLIENT = '100';
const SESSION_COOKIE = `SAP_SESSIONID_DEV_${CLIENT}`;

const dateSchema = z.string().regex(/^\/Date\(\d+00000\)\/$/);
const timeSchema = z.string().regex(/^PT([01]\d|2[0-3])H[0-5]\dM[0-5]\dS$/);

const callSchema = z.object({
  query: z.object({ 'sap-client': z.literal(CLIENT) }),
  // Without this header SAP answers in XML.
  headers: z.object({ accept: z.literal('application/json') }),
});

const searchSchema = z.object({
  $filter: z.string().regex(/^MaintNotifExtReferenceNumber eq '[^']+'$/),
  $select: z
    .string()
    .includes('MaintNotifExtReferenceNumber')
    .includes('NotifProcessingPhase'),
  $top: z.literal('1'),
});

const completeSchema = z.object({
  query: z.object({ MaintenanceNotification: z.string().regex(/^'\d+'$/) }),
  headers: z.object({ 'if-match': z.string() }),
});

const reportSchema = z.strictObject({
  NotificationType: z.enum(['M1', 'M2', 'M3']),
  NotificationText: field(40).min(1),
  MaintPriority: field(1).optional(),
  TechnicalObject: field(40),
  TechObjIsEquipOrFuncnlLoc: z.enum(['EAMS_EQUI', 'EAMS_FL']),
  MaintNotifLongTextForEdit: field(1333),
  MaintNotifExtReferenceNumber: field(20).uppercase(),
  MalfunctionStartDate: dateSchema,
  MalfunctionStartTime: timeSchema,
  MalfunctionEndDate: dateSchema,
  MalfunctionEndTime: timeSchema,
});

const errorBody = (value: string) => ({
  error: { code: 'STANDIN/000', message: { lang: 'en', value } },
});
const refusal = (error: z.ZodError) => errorBody(z.prettifyError(error));

const recordOf = ({ number, reference, fields }: StandInOrder) => ({
  MaintenanceNotification: number,
  MaintNotifExtReferenceNumber: reference,
  NotifProcessingPhase: fields.NotifProcessingPhase,
});

/** A strict stand-in for the part of SAP's API that adapterB uses. */
export async function startSapStandIn({
  file,
  clock = systemClock,
}: StandInOptions = {}) {
  const password = randomUUID();
  const authorization = `Basic ${btoa(`${USERNAME}:${password}`)}`;
  const book = new OrderBook((count) => String(10_000_000 + count), file);
  const sessionOfToken = new Map<unknown, string>();
  const { app, controls, perform, listen } = createStandIn(
    errorBody('An exception was raised.'),
    clock,
  );

  app.addHook('onRequest', async (request, reply) => {
    const { error } = callSchema.safeParse(request);
    if (request.headers.authorization !== authorization) {
      await reply.code(401).type('text/html').send('<h1>Logon failed</h1>');
    } else if (error) {
      await reply.code(400).send(refusal(error));
    }
  });

  app.get(PATH, (request, reply) => {
    const { data, error } = searchSchema.safeParse(request.query);
    if (error) return reply.code(400).send(refusal(error));
    if (/^fetch$/i.test(String(request.headers['x-csrf-token']))) {
      const token = randomUUID();
      const session = `${SESSION_COOKIE}=${randomUUID()}`;
      sessionOfToken.set(token, session);
      reply.headers({
        'x-csrf-token': token,
        'set-cookie': [
          `sap-usercontext=sap-client=${CLIENT}; path=/`,
          `${session}; path=/; HttpOnly`,
        ],
      });
    }
    const reference = data.$filter.replace(/^.* '|'$/g, '');
    return perform('find', reply, () => ({
      d: {
        results: book.find(reference, controls.ignoresFilter).map(recordOf),
      },
    }));
  });

  async function checkToken(request: FastifyRequest, reply: FastifyReply) {
    const session = sessionOfToken.get(request.headers['x-csrf-token']);
    if (!session || !request.headers.cookie?.split('; ').includes(session)) {
      await reply
        .code(403)
        .header('x-csrf-token', 'Required')
        .send('CSRF token validation failed');
    }
  }

  app.post(PATH, { onRequest: checkToken }, (request, reply) => {
    const { data, error } = reportSchema.safeParse(request.body);
    if (error) return reply.code(400).send(refusal(error));
    const fields = { ...data, NotifProcessingPhase: PHASES.outstanding };
    return perform('create', reply, () => ({
      d: recordOf(book.add(data.MaintNotifExtReferenceNumber, fields)),
    }));
  });

  app.post(
    `${SERVICE}/CompleteMaintNotification`,
    { onRequest: checkToken },
    (request, reply) => {
      const { data, error } = completeSchema.safeParse(request);
      if (error) return reply.code(400).send(refusal(error));
      const order = book.orders.find(
        ({ number }) => `'${number}'` === data.query.MaintenanceNotification,
      );
      if (order?.fields.NotifProcessingPhase !== PHASES.outstanding) {
        return reply.code(400).send(errorBody('It cannot be completed.'));
      }
      return perform('complete', reply, () => {
        order.fields.NotifProcessingPhase = PHASES.completed;
        return { d: recordOf(order) };
      });
    },
  );

  const { origin, ...server } = await listen();
  return {
    ...server,
    controls,
    orders: book.orders,
    expireSessions: () => sessionOfToken.clear(),
    /** The body for `PUT /admin/mms`. */
    settings: {
      type: 'adapterB' as const,
      baseUrl: origin,
      username: USERNAME,
      password,
      client: CLIENT,
    },
  };
}
