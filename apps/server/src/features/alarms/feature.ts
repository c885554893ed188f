import {
  ALARM_COMMAND_KINDS,
  type AlarmCommand,
  alarmsApi,
} from '@fault-tracker/contract';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { afterFirstAttempt } from '../work-orders/first-attempt';
import { actOnAlarm } from './actions';
import { listAlarmEvents, listAlarms, summariseAlarms } from './list';
import {
  readAbandonedAlarms,
  releaseAbandonedAlarms,
} from './release-abandoned';
import { reportFault } from './report';
import { readAlarm } from './store';

export const alarmsFeature: Feature = {
  // In data of version 0.1.0, deactivated users still have their alarms.
  async prepare(scope) {
    const abandoned = await readAbandonedAlarms(scope);
    if (abandoned.length > 0) await scope.write(releaseAbandonedAlarms);
  },
  routes: [
    route(alarmsApi.list, ({ scope, query }) => listAlarms(scope, query)),
    route(alarmsApi.summary, ({ scope, query }) =>
      summariseAlarms(scope, query),
    ),
    route(alarmsApi.get, ({ scope, params }) => readAlarm(scope, params.id)),
    route(alarmsApi.events, ({ scope, params, query }) =>
      listAlarmEvents(scope, params.id, query),
    ),
    route(alarmsApi.report, ({ commit, user, body }) =>
      commit((tx) => reportFault(tx, user.id, body)),
    ),

    ...ALARM_COMMAND_KINDS.map((kind) =>
      route(alarmsApi[kind], async ({ commit, scope, user, params, body }) => {
        // The endpoint of this kind has checked that the body has its fields.
        const command = { ...body, kind } as AlarmCommand;
        const alarm = await commit((tx) =>
          actOnAlarm(tx, user, params.id, command, body),
        );
        return kind === 'close' ? afterFirstAttempt(scope, alarm) : alarm;
      }),
    ),
  ],
};
