import type { WorkOrderErrorCode } from '@fault-tracker/contract';
import { mmsApi } from '@fault-tracker/contract/admin';

import { route } from '../../core/http/route';
import {
  connect,
  connectionFrom,
  readSettings,
  setMaintenanceSystem,
} from './connection';
import { failureOf } from './systems/maintenance-system';

/** No alarm has it: references hold no zero. */
const UNUSED_REFERENCE = '0000000000';

const EXPLANATIONS: Record<WorkOrderErrorCode, string> = {
  unreachable: 'No connection could be made to this address.',
  no_answer: 'The system did not answer in time.',
  system_error: 'The system reported an error of its own.',
  sign_in_refused: 'The system refused the credentials.',
  refused: 'The system refused the search. Check the address and the rights.',
  unexpected_answer: 'The answer is not one of this kind of system.',
  identifier_too_long: 'An identifier is too long for this system.',
  host_not_allowed: 'This host is not in MMS_ALLOWED_HOSTS.',
  not_configured: 'No maintenance system is set up.',
};

export const settingsRoutes = [
  route(mmsApi.get, ({ scope }) => readSettings(scope)),

  route(mmsApi.set, (context) =>
    context.commit((tx) => setMaintenanceSystem(tx, context, context.body)),
  ),

  route(mmsApi.allowedHosts, ({ config }) => ({
    hosts: config.mmsAllowedHosts,
  })),

  route(mmsApi.test, async (context) => {
    const { scope, body } = context;
    const connection = await connectionFrom(scope, context, body);
    try {
      await connect(connection, context).find(UNUSED_REFERENCE);
      return { ok: true as const };
    } catch (error) {
      const { code, detail } = failureOf(error);
      const explanation = `${EXPLANATIONS[code]} ${detail}`.trim();
      return { ok: false as const, code, detail: explanation };
    }
  }),
];
