import type { WorkOrderErrorCode } from '@fault-tracker/contract';
import { mmsApi, type MmsInput } from '@fault-tracker/contract/admin';

import { requireExpectedRecord } from '../../core/expected-values';
import { route } from '../../core/http/route';
import {
  connect,
  connectionFrom,
  readSettings,
  setMaintenanceSystem,
} from './connection';
import { failureOf, WorkOrderFailure } from './systems/maintenance-system';

/** No alarm has it: references hold no zero. */
const UNUSED_REFERENCE = '0000000000';

const EXPLANATIONS: Partial<Record<WorkOrderErrorCode, string>> = {
  unreachable: 'No connection could be made to this address.',
  no_answer: 'The system did not answer in time.',
  system_error: 'The system reported an error of its own.',
  sign_in_refused: 'The system refused the credentials.',
  refused: 'The system refused the search. Check the address and the rights.',
  unexpected_answer: 'The answer is not one of this kind of system.',
  search_ignored:
    'The search ignores its filter, so an order whose answer is lost cannot be found again.',
  host_not_allowed: 'This host is not in MMS_ALLOWED_HOSTS.',
  not_configured: 'No maintenance system is set up.',
};

/** What only a real order can show. */
function unprovenOf(input: MmsInput): string[] {
  if (input.type === 'none') return [];
  const codes =
    input.type === 'adapterA'
      ? `site ${input.siteId}, work type ${input.workType}`
      : `notification type ${input.notificationType}`;
  const assets = input.assetsAs === 'equipment' ? 'equipment' : 'locations';
  return [
    `Whether the account may create orders${input.sendAsCompleted ? ' and complete them' : ''}.`,
    `Whether the system accepts ${codes} and the priorities.`,
    `Whether it knows your assets’ ids as ${assets}.`,
    'Whether it keeps the alarm’s reference on an order, and finds the order by it.',
  ];
}

export const settingsRoutes = [
  route(mmsApi.get, ({ scope }) => readSettings(scope)),

  route(mmsApi.set, (context) =>
    context.commit(async (tx) => {
      const { expected, ...input } = context.body;
      requireExpectedRecord(await readSettings(tx), input, expected);
      return setMaintenanceSystem(tx, context, input);
    }),
  ),

  route(mmsApi.allowedHosts, ({ config }) => ({
    hosts: config.mmsAllowedHosts,
  })),

  route(mmsApi.test, async (context) => {
    const { scope, body } = context;
    const connection = await connectionFrom(scope, context, body);
    try {
      const found = await connect(connection, context).search(UNUSED_REFERENCE);
      if (found.length > 0) throw new WorkOrderFailure('search_ignored');
      return { ok: true as const, unproven: unprovenOf(body) };
    } catch (error) {
      const { code, detail } = failureOf(error);
      const explanation = `${EXPLANATIONS[code] ?? code} ${detail}`.trim();
      return { ok: false as const, code, detail: explanation };
    }
  }),
];
