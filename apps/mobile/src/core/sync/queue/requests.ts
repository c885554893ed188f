import {
  accountsApi,
  type Alarm,
  alarmsApi,
  type Endpoint,
  feedbackApi,
  guidesApi,
  logbookApi,
  type LogbookEntry,
  mediaUrlOf,
  type QueuedEndpoint,
  type RequestOf,
  type ResponseOf,
  type User,
  workOrdersApi,
} from '@fault-tracker/contract';

import type { Failure } from '../../failures';
import { isAlarmCommand, photosOf } from './commands';
import type { QueuedWrite } from './queued-write';

/** The records that the server's answer to a write brings. */
export interface Reply {
  alarm?: Alarm;
  entry?: LogbookEntry;
  removedEntryId?: string;
  user?: User;
}

export interface WriteRequest {
  endpoint: Endpoint;
  request: { params?: Record<string, string>; body: Record<string, unknown> };
  toReply(response: unknown): Reply;
}

const post = <Call extends QueuedEndpoint>(
  endpoint: Call,
  request: RequestOf<Call>,
  toReply: (response: ResponseOf<Call>) => Reply = () => ({}),
) => ({ endpoint, request, toReply }) as unknown as WriteRequest;

const asAlarm = (alarm: Alarm) => ({ alarm });
const asEntry = (entry: LogbookEntry) => ({ entry });

/** The HTTP call for a write whose photos are at these addresses. */
export function requestOf(
  { id, command, occurredAt }: QueuedWrite,
  photoUrls: string[],
  sentAt: string,
): WriteRequest {
  const times = { occurredAt, sentAt };
  const onAlarm = <Fields extends { kind: string; alarmId: string }>({
    kind: _kind,
    alarmId,
    ...fields
  }: Fields) => ({ params: { id: alarmId }, body: { ...fields, ...times } });

  if (isAlarmCommand(command)) {
    // The call and the command come from one declaration, so they fit.
    const request = onAlarm(command) as never;
    return post(alarmsApi[command.kind], request, asAlarm);
  }
  switch (command.kind) {
    case 'retry_work_order':
      return post(workOrdersApi.retry, onAlarm(command), asAlarm);
    case 'decide_work_order':
      return post(workOrdersApi.decide, onAlarm(command), asAlarm);
    case 'retry_all_work_orders':
      return post(workOrdersApi.retryAll, { body: times });
    case 'report': {
      const { kind, ...report } = command;
      const body = { id, ...report, ...times };
      return post(alarmsApi.report, { body }, asAlarm);
    }
    case 'create_entry': {
      const { kind, photos, ...entry } = command;
      const body = { id, ...entry, photoUrls, ...times };
      return post(logbookApi.create, { body }, asEntry);
    }
    case 'edit_entry': {
      const { kind, entry, photos, ...content } = command;
      const body = {
        updatedAt: entry.updatedAt,
        ...content,
        photoUrls,
        ...times,
      };
      return post(logbookApi.edit, { params: { id: entry.id }, body }, asEntry);
    }
    case 'delete_entry': {
      const { id: removedEntryId, updatedAt } = command.entry;
      return post(
        logbookApi.remove,
        { params: { id: removedEntryId }, body: { updatedAt, ...times } },
        () => ({ removedEntryId }),
      );
    }
    case 'record_fix': {
      const { kind, entryId, ...record } = command;
      return post(
        logbookApi.recordFix,
        { params: { id: entryId }, body: { ...record, ...times } },
        ({ entry }) => (entry ? { entry } : { removedEntryId: entryId }),
      );
    }
    case 'guide_outcome': {
      const { kind, faultCode, ...outcome } = command;
      const body = { id, ...outcome, ...times };
      return post(guidesApi.recordOutcome, { params: { faultCode }, body });
    }
    case 'feedback': {
      const { kind, screenshot, ...content } = command;
      const body = { id, ...content, screenshotUrl: photoUrls[0], ...times };
      return post(feedbackApi.send, { body });
    }
    case 'update_settings': {
      const { kind, ...settings } = command;
      const body = { ...settings, ...times };
      return post(accountsApi.updateMe, { body }, (user) => ({ user }));
    }
  }
}

/** Why the server would refuse this write on sight, while it can be fixed. */
export function findInvalid(write: QueuedWrite): Failure | undefined {
  const photoUrls = photosOf(write.command).map(() => mediaUrlOf(write.id));
  const { endpoint, request } = requestOf(write, photoUrls, write.occurredAt);
  const issue = endpoint.body?.safeParse(request.body).error?.issues[0];
  return (
    issue && {
      kind: 'invalid',
      detail: `${issue.path.join('.')}: ${issue.message}`,
    }
  );
}
