import { alarmsApi } from '@fault-tracker/contract';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import type { Directories } from '../assets/directory';
import { afterFirstAttempt } from '../work-orders/first-attempt';
import { actOnAlarm } from './actions';
import { listAlarmEvents, listAlarms } from './list';
import { PastSeverities } from './past-severities';
import { reportFault } from './report';
import { readAlarm } from './store';

export const alarmsFeature = (
  directories: Directories,
  severities = new PastSeverities(),
): Feature => ({
  routes: [
    route(alarmsApi.list, ({ scope, query }) =>
      listAlarms(scope, { directories, severities }, query),
    ),
    route(alarmsApi.get, ({ scope, params }) => readAlarm(scope, params.id)),
    route(alarmsApi.events, ({ scope, params, query }) =>
      listAlarmEvents(scope, params.id, query),
    ),
    route(alarmsApi.report, ({ commit, user, body }) =>
      commit((tx) => reportFault(tx, user.id, body)),
    ),

    ...(['acknowledge', 'start'] as const).map((kind) =>
      route(alarmsApi[kind], ({ commit, user, params, body }) =>
        commit((tx) => actOnAlarm(tx, user, params.id, { kind }, body)),
      ),
    ),
    route(alarmsApi.assign, ({ commit, user, params, body }) => {
      const command = { kind: 'assign', assigneeId: body.assigneeId } as const;
      return commit((tx) => actOnAlarm(tx, user, params.id, command, body));
    }),
    route(alarmsApi.contactSupport, ({ commit, user, params, body }) => {
      const command = {
        kind: 'contact_support',
        channel: body.channel,
      } as const;
      return commit((tx) => actOnAlarm(tx, user, params.id, command, body));
    }),
    route(alarmsApi.close, async ({ commit, scope, user, params, body }) => {
      const command = { ...body, kind: 'close' } as const;
      const closed = await commit((tx) =>
        actOnAlarm(tx, user, params.id, command, body),
      );
      return afterFirstAttempt(scope, closed);
    }),
  ],
});
