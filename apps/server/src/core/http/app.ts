import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import websocket from '@fastify/websocket';
import { API_BASE, type Endpoint } from '@fault-tracker/contract';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifySchema,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../../../package.json';
import { mediaDirOf } from '../config';
import { assertDiskRoom } from '../disk';
import type { Services } from '../services';
import { checkApiVersions } from './api-version';
import { useContractJson } from './json';
import { sendProblem } from './send-problem';
import { ENCODINGS, MIN_PACKED_BYTES } from './shared-answers';
import { serveWebApps } from './web-apps';

// The app may be pointed at another server, and manuals may live anywhere.
const CONTENT_POLICY = {
  upgradeInsecureRequests: null,
  connectSrc: ['*', 'blob:', 'data:'],
  imgSrc: ['*', 'blob:', 'data:'],
  mediaSrc: ['*', 'blob:'],
};

/** The HTTP server with everything but the features' routes. */
export async function createApp({
  config,
  log,
}: Services): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({
      disableRequestLogging: config.logLevel !== 'debug',
    }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    requestTimeout: 10 * 60_000,
    routerOptions: { maxParamLength: 2000 },
    frameworkErrors: sendProblem,
  });
  app.setErrorHandler(sendProblem);
  useContractJson(app);
  checkApiVersions(app);

  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_POLICY },
    // Whatever ends TLS decides this, for its own domain.
    strictTransportSecurity: false,
  });
  await app.register(compress, {
    encodings: ENCODINGS,
    globalDecompression: false,
    threshold: MIN_PACKED_BYTES,
  });
  await app.register(rateLimit, { global: false });
  await app.register(multipart);
  app.addHook('preHandler', async (request) => {
    if (!request.isMultipart()) return;
    const bytes = Number(request.headers['content-length'] ?? 0);
    await assertDiskRoom(mediaDirOf(config), bytes);
  });
  await app.register(websocket, { options: { maxPayload: 4096 } });
  await app.register(swagger, {
    transform({ schema, ...route }) {
      const { documentedBody: body, ...rest } = { ...schema } as FastifySchema &
        Pick<Endpoint, 'documentedBody'>;
      return jsonSchemaTransform({
        ...route,
        schema: { ...rest, ...(body && { body }) },
      });
    },
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Railway Maintenance Fault Tracker', version },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          feedKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
  });
  await app.register(swaggerUi, { routePrefix: `${API_BASE}/docs` });
  await serveWebApps(app);
  return app;
}
