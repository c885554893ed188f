import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { API_BASE } from '@fault-tracker/contract';
import type { FastifyInstance } from 'fastify';

import { ProblemError } from '../problem';
import { CONSOLE_DIR, WEB_APP_DIR } from '../shipped-files';

const CONSOLE_BASE = '/console';
const HASHED_FILE = /[\\/]dist[\\/](_expo|assets)[\\/]/;

const isBelow = (base: string, pathname: string) =>
  pathname === base || pathname.startsWith(`${base}/`);

/** Serves the web app and the console; a deep link gets its app's page. */
export async function serveWebApps(app: FastifyInstance) {
  for (const [prefix, root] of [
    ['/', WEB_APP_DIR],
    [`${CONSOLE_BASE}/`, CONSOLE_DIR],
  ] as const) {
    await app.register(fastifyStatic, {
      root,
      prefix,
      decorateReply: root === WEB_APP_DIR,
      suppressWarning: true,
      cacheControl: false,
      setHeaders: (reply, file) =>
        void reply.header(
          'cache-control',
          HASHED_FILE.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const [pathname = ''] = request.url.split('?');
    const wantsPage =
      ['GET', 'HEAD'].includes(request.method) &&
      !isBelow(API_BASE, pathname) &&
      (!path.extname(pathname) ||
        request.headers.accept?.includes('text/html'));
    if (!wantsPage) throw new ProblemError('unknown_call', 'Route not found');

    const root = isBelow(CONSOLE_BASE, pathname) ? CONSOLE_DIR : WEB_APP_DIR;
    if (!existsSync(path.join(root, 'index.html'))) {
      throw new ProblemError('not_found', 'Not built yet: run `npm run build`');
    }
    return reply.sendFile('index.html', root);
  });
}
