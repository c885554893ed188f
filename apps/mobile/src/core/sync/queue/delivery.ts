import { batchApi, callNameOf } from '@fault-tracker/contract';

import { fail, isTemporary, type Outcome } from '../../failures';
import type { Api } from '../../http';
import { resultOfReply } from '../../http/replies';
import type { WriteRequest } from './requests';

export type OutgoingWrite = WriteRequest & { idempotencyKey: string };

/** Sends writes in one call. The result gives the server's answer to each. */
export function deliver(
  api: Api,
  outgoing: OutgoingWrite[],
): (one: OutgoingWrite) => Outcome<unknown> {
  if (outgoing.length < 2) {
    return ({ endpoint, request, idempotencyKey }) =>
      api.call(endpoint, request as never, { idempotencyKey });
  }
  const writes = outgoing.map(({ endpoint, request, idempotencyKey }) => ({
    call: callNameOf(endpoint),
    idempotencyKey,
    ...request,
  }));
  const sending = api.call(batchApi.send, { body: { writes } });

  return async (one) => {
    const sent = await sending;
    // A refusal of the whole, as for its size, refuses none of its writes.
    if (sent.isErr())
      return isTemporary(sent.error) ? sent : fail('serverError');
    const answer = sent.value.answers[outgoing.indexOf(one)];
    return answer
      ? resultOfReply(one.endpoint, answer.status, answer.body)
      : fail('unexpectedReply');
  };
}
