import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

import { loadConfig } from '../../src/core/config';
import { pushGatewayOf } from '../../src/features/alerts/push-gateway';

const failure = (token) => ({
  counts: 2,
  logs: [{ type: 'failed-push', token, error: 'Unregistered' }],
});

test.each([
  ['no logs', { success: 'ok', counts: 2 }, ['accepted', 'accepted']],
  ['no body', '', ['failed', 'failed']],
  ['no count', { success: 'ok' }, ['failed', 'failed']],
  ['a count of none', { success: 'ok', counts: 0 }, ['failed', 'failed']],
  ['a failure without its id', failure('token-a'), ['dead', 'accepted']],
  ['a mask that fits both', failure('*******'), ['accepted', 'accepted']],
  ["a proxy's page", '<html>Sign in</html>', ['failed', 'failed']],
])('an answer with %s', async (_name, answer, outcomes) => {
  const app = Fastify().post('/api/push', async () => answer);
  onTestFinished(() => app.close());
  const PUSH_GATEWAY_URL = await app.listen({ host: '127.0.0.1', port: 0 });

  const deliveries = await pushGatewayOf(loadConfig({ PUSH_GATEWAY_URL })).send(
    ['token-a', 'token-b'].map((token) => ({
      title: 'Critical',
      body: 'No detection',
      platform: 'android',
      tokens: [token],
      message: null,
    })),
  );
  expect(deliveries.map(({ outcome }) => outcome)).toEqual(outcomes);
});
