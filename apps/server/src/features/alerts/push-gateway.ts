import { chunk, groupBy, sumBy } from 'es-toolkit';
import * as z from 'zod';

import type { Config } from '../../core/config';
import { outboundHttp } from '../../core/outbound-http';
import { type Push, toNotification } from './push-payload';

const TIMEOUT_MS = 10_000;
const MAX_NOTIFICATIONS_PER_CALL = 100;
const MAX_TOKENS_PER_NOTIFICATION = 500;
/** Keeps an answer that lists every token as failed under the size limit. */
const MAX_TOKENS_PER_CALL = 1000;

/**
 * What Apple and Google say of a token that will never work again. Apple's
 * BadDeviceToken is left out: it is also what a gateway set to the wrong
 * environment gets for every good token.
 */
const DEAD_TOKEN =
  /unregistered|not.?registered|ExpiredToken|InvalidRegistration|entity was not found|not a valid FCM registration token/i;
const BAD_TOKEN = /BadDeviceToken/;
/** The token of a failure that concerns a whole notification. */
const ALL_TOKENS = '';

export interface Delivery<Sent extends Push> {
  push: Sent;
  token: string;
  /** Only `failed` is worth another try. */
  outcome: 'accepted' | 'failed' | 'refused' | 'dead';
  error?: string;
}

// Lenient, since what is taken for a failure is pushed again.
const answerSchema = z.object({
  /** The number of tokens taken, and one more for each iOS topic. */
  counts: z.number().optional().catch(undefined),
  logs: z
    .array(
      z.object({
        notif_id: z.string().nullish(),
        type: z.string().catch('failed-push'),
        token: z.string().catch(ALL_TOKENS),
        error: z.string().catch(''),
      }),
    )
    .nullish(),
});

/** The gateway, if one is set; it speaks gorush's format. `send` never rejects. */
export function pushGatewayOf({ pushGatewayUrl, pushIosTopic }: Config) {
  if (!pushGatewayUrl) return undefined;
  const url = `${pushGatewayUrl.replace(/\/*(api\/push)?\/*$/, '')}/api/push`;
  const http = outboundHttp({
    allowedHosts: [new URL(url).hostname],
    timeoutMs: TIMEOUT_MS,
  });

  async function post(pushes: Push[]) {
    const notifications = pushes.map((push, index) => ({
      notif_id: String(index),
      ...toNotification(push, pushIosTopic),
    }));
    const answer = await http({ method: 'POST', url, json: { notifications } });
    const parsed = answerSchema.safeParse(answer.body || {});
    if (answer.status >= 300 || !parsed.success) {
      throw new Error(`Unexpected answer, HTTP ${answer.status}`);
    }
    const { counts, logs } = parsed.data;
    const tokenCount = sumBy(pushes, ({ tokens }) => tokens.length);
    if (counts === undefined) throw new Error('Its answer has no `counts`');
    if (counts < tokenCount) {
      throw new Error(
        `It took ${counts} of ${tokenCount} pushes. Is ${pushes[0]?.platform} enabled in it?`,
      );
    }
    return logs?.filter(({ type }) => type === 'failed-push') ?? [];
  }

  async function call<Sent extends Push>(pushes: Sent[]) {
    try {
      const failures = await post(pushes);
      const inCall = new Set(pushes.flatMap(({ tokens }) => tokens));
      return pushes.flatMap((push, index) => {
        const own = failures.filter(({ notif_id, token }) =>
          notif_id
            ? notif_id === String(index)
            : token === ALL_TOKENS || namesOneOf(inCall, token),
        );
        return deliveriesOf(push, own);
      });
    } catch (cause) {
      const error = `The gateway failed: ${String(cause)}`;
      return pushes.flatMap((push) =>
        push.tokens.map((token): Delivery<Sent> => ({
          push,
          token,
          outcome: 'failed',
          error,
        })),
      );
    }
  }

  return {
    async send<Sent extends Push>(pushes: Sent[]) {
      // The gateway drops a platform that is not enabled, and only its count
      // shows that. So each call is for one platform.
      const byPlatform = groupBy(pushes, ({ platform }) => platform);
      const calls = Object.values(byPlatform).flatMap(intoCalls);
      return (await Promise.all(calls.map(call))).flat();
    },
  };
}

function deliveriesOf<Sent extends Push>(
  push: Sent,
  failures: { token: string; error: string }[],
): Delivery<Sent>[] {
  const errors = new Map(failures.map(({ token, error }) => [token, error]));
  const masks = errors.size > 0 ? push.tokens.map(masked) : [];
  return push.tokens.map((token, index) => {
    const mask = masks[index] ?? '';
    // A mask that fits two tokens must not cost the good one its alerts.
    const isUnique = masks.indexOf(mask) === masks.lastIndexOf(mask);
    const error =
      errors.get(token) ??
      (isUnique ? errors.get(mask) : undefined) ??
      errors.get(ALL_TOKENS);
    return error === undefined
      ? { push, token, outcome: 'accepted' }
      : { push, token, outcome: outcomeOf(error), error };
  });
}

/** Whether a token, as the gateway reports it, can be only one of these. */
const namesOneOf = (tokens: Set<string>, reported: string) =>
  tokens.has(reported) ||
  [...tokens].filter((token) => masked(token) === reported).length === 1;

function outcomeOf(error: string) {
  if (DEAD_TOKEN.test(error)) return 'dead';
  return BAD_TOKEN.test(error) ? 'refused' : 'failed';
}

/** A token as the gateway reports it by default: ten stars at either end. */
function masked(token: string) {
  if (token.length < 20) return '*'.repeat(token.length);
  const stars = '*'.repeat(10);
  return token
    .replaceAll(token.slice(-10), stars)
    .replaceAll(token.slice(0, 10), stars);
}

function intoCalls<Sent extends Push>(pushes: Sent[]): Sent[][] {
  const calls: Sent[][] = [];
  let call: Sent[] = [];
  let tokenCount = Infinity;
  for (const push of pushes) {
    for (const tokens of chunk(push.tokens, MAX_TOKENS_PER_NOTIFICATION)) {
      if (
        call.length === MAX_NOTIFICATIONS_PER_CALL ||
        tokenCount + tokens.length > MAX_TOKENS_PER_CALL
      ) {
        calls.push((call = []));
        tokenCount = 0;
      }
      call.push({ ...push, tokens });
      tokenCount += tokens.length;
    }
  }
  return calls;
}
