import { once } from 'node:events';
import { createServer } from 'node:http';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { gzipSync } from 'node:zlib';

import { expect, onTestFinished, test } from 'vitest';

import { loopbackHttp } from '../support/work-order-systems';

async function serve(handler) {
  const paths = [];
  const server = createServer((request, response) => {
    paths.push(request.url);
    handler(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  onTestFinished(close);
  const { port } = server.address();
  return { url: `http://127.0.0.1:${port}`, port, paths, close };
}

const get = (url, timeoutMs) => loopbackHttp(timeoutMs)({ method: 'GET', url });

test('a host that is not allowed is never contacted', async () => {
  const { port, paths } = await serve((response) => response.end());
  for (const host of ['localhost', '127.0.0.1@localhost']) {
    await expect(get(`http://${host}:${port}`)).rejects.toMatchObject({
      kind: 'host_not_allowed',
    });
  }
  expect(paths).toEqual([]);
});

test('a redirect is not followed', async () => {
  const { url, paths } = await serve((response) =>
    response.writeHead(307, { location: '/elsewhere' }).end(),
  );
  expect((await get(url)).status).toBe(307);
  expect(paths).toEqual(['/']);
});

test('an answer that trickles for ever times out', async () => {
  const { url } = await serve((response) => {
    const timer = setInterval(() => response.write(' '), 20);
    response.on('close', () => clearInterval(timer));
  });
  await expect(get(url, 200)).rejects.toMatchObject({ kind: 'no_answer' });
});

test('the time-out survives a garbage collection', async () => {
  setFlagsFromString('--expose-gc');
  const { url } = await serve(() => runInNewContext('gc')());
  await expect(get(url, 300)).rejects.toMatchObject({ kind: 'no_answer' });
});

test('the size limit counts the unpacked answer', async () => {
  const { url } = await serve((response) =>
    response
      .writeHead(200, { 'content-encoding': 'gzip' })
      .end(gzipSync(Buffer.alloc(2_000_000))),
  );
  await expect(get(url)).rejects.toMatchObject({ kind: 'answer_too_large' });
});

test('a refused connection is told apart from a lost reply', async () => {
  const { url, close } = await serve((response) => response.destroy());
  await expect(get(url)).rejects.toMatchObject({ kind: 'no_answer' });
  close();
  await expect(get(url)).rejects.toMatchObject({ kind: 'unreachable' });
});
