import Fastify from 'fastify';
import * as z from 'zod';

const common = {
  notif_id: z.string(),
  title: z.string().min(1),
  message: z.string().min(1),
  priority: z.literal('high'),
  tokens: z.array(z.string().min(1)).min(1).max(500),
};

const notificationSchema = z
  .discriminatedUnion('platform', [
    z.strictObject({
      ...common,
      platform: z.literal(1),
      topic: z.string().min(1),
      collapse_id: z.string().max(64).optional(),
      interruption_level: z.enum(['time-sensitive', 'critical']),
      sound: z.union([
        z.enum(['default', 'critical_alarm.wav']),
        z.strictObject({
          critical: z.literal(1),
          name: z.literal('critical_alarm.wav'),
          volume: z.number().gt(0).max(1),
        }),
      ]),
      data: z.strictObject({ body: z.looseObject({}) }),
    }),
    z.strictObject({
      ...common,
      platform: z.literal(2),
      android: z.strictObject({
        priority: z.literal('high'),
        notification: z.strictObject({
          channel_id: z.enum(['alarms', 'critical-alarms']),
          tag: z.string().optional(),
        }),
      }),
      data: z.looseObject({}),
    }),
  ])
  .refine(
    ({ interruption_level, sound }) =>
      (interruption_level === 'critical') === (typeof sound === 'object'),
    'A critical alert needs both its level and a critical sound',
  )
  .refine(
    ({ tokens, ...payload }) =>
      Buffer.byteLength(JSON.stringify(payload)) <= 4096,
    'The payload is over 4 KB',
  );

const callSchema = z.strictObject({
  notifications: z.array(notificationSchema).min(1).max(100),
});

const hide = (token) =>
  token.length < 20
    ? '*'.repeat(token.length)
    : `${'*'.repeat(10)}${token.slice(10, -10)}${'*'.repeat(10)}`;

/** A strict stand-in for gorush in its `sync` mode, with tokens masked. */
export async function startGatewayStandIn({ checksPayloads = true } = {}) {
  const app = Fastify({ forceCloseConnections: true });
  const gateway = {
    url: '',
    /** One entry for each phone reached. */
    delivered: [],
    calls: 0,
    /** What Apple or Google say of a token, if they do not take it. */
    tokenErrors: new Map(),
    /** Their notifications are dropped, and only `counts` shows it. */
    disabledPlatforms: new Set(),
    /** Gives 'ok', 'fail' or 'hang' for each call. */
    behave: () => 'ok',
    to: (token) => gateway.delivered.filter((push) => push.token === token),
    close: () => app.close(),
  };

  app.post('/api/push', (request, reply) => {
    gateway.calls += 1;
    const { data, error } = checksPayloads
      ? callSchema.safeParse(request.body)
      : { data: request.body, error: undefined };
    if (error) {
      return reply.code(400).send({ code: 400, message: error.message });
    }
    const behaviour = gateway.behave();
    if (behaviour === 'hang') return reply.hijack();
    if (behaviour === 'fail') return reply.code(502).send('Bad gateway');

    const logs = [];
    let counts = 0;
    for (const { tokens, ...notification } of data.notifications) {
      const { notif_id, message, topic } = notification;
      const platform = notification.platform === 1 ? 'ios' : 'android';
      if (gateway.disabledPlatforms.has(platform)) continue;
      if (topic) counts += 1;
      for (const token of tokens) {
        counts += 1;
        if (gateway.tokenErrors.has(token)) {
          logs.push({
            notif_id,
            type: 'failed-push',
            platform,
            token: hide(token),
            message,
            error: gateway.tokenErrors.get(token),
          });
        } else {
          gateway.delivered.push({ token, ...notification });
        }
      }
    }
    return { success: 'ok', counts, logs };
  });

  gateway.url = await app.listen({ host: '127.0.0.1', port: 0 });
  return gateway;
}
