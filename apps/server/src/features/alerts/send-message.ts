import { randomUUID } from 'node:crypto';

import {
  isAvailable,
  isOffDuty,
  type Message,
  type NotificationText,
} from '@fault-tracker/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subDays } from 'date-fns/subDays';
import { eq, lt } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import { cutText } from '../../core/cut-text';
import type { Writer } from '../../core/scope/writer';
import { users } from '../accounts/tables';
import { readStoredAlarm, updateAlarms } from '../alarms/store';
import { assets } from '../assets/tables';
import { MESSAGE_WORDING, type Wording } from './message-wording';
import { queuePushes } from './queue';
import { readRoster } from './roster';
import { messages } from './tables';

/** How long a phone that was out of reach can still fetch a message. */
const KEPT_DAYS = 1;
/** A push may weigh 4 KB, and a lock screen shows less than this. */
const MAX_TEXT_LENGTH = 300;

type Topic =
  | { kind: 'feed_silent'; keyName: string; since: string }
  | { kind: 'raise_rejected'; assetId: string | null; detail: string }
  | { kind: 'escalated'; alarmId: string; actorId: string; summary: string }
  | { kind: 'work_order_not_sent' | 'work_order_in_doubt'; alarmId: string };

interface Addressees {
  /** Those on duty, or all of them if none of those can be reached. */
  managers?: true;
  userIds?: string[];
}

/**
 * Tells people something, by push and in the open app. A topic about an alarm
 * raises that alarm's `notice`, so call this after storing the alarm.
 */
export async function sendMessage(tx: Writer, to: Addressees, topic: Topic) {
  const actorId = 'actorId' in topic ? topic.actorId : null;
  const managerIds = to.managers ? await managersToTell(tx, actorId) : [];
  const userIds = [...new Set([...managerIds, ...(to.userIds ?? [])])];
  const [alarm] =
    'alarmId' in topic
      ? await updateAlarms(tx, [topic.alarmId], (alarm) => ({
          ...alarm,
          notice: alarm.notice + 1,
        }))
      : [];
  const textIn = await readFacts(tx, topic);
  const message: Message = {
    id: randomUUID(),
    sentAt: tx.now,
    userIds: userIds.filter((id) => id !== actorId),
    severity: alarm?.severity ?? 'critical',
    alarmId: alarm?.id ?? null,
    notice: alarm?.notice ?? 1,
    texts: mapValues(MESSAGE_WORDING, (wording) => {
      const { title, body } = textIn(wording);
      return {
        title: cutText(title, MAX_TEXT_LENGTH),
        body: cutText(body, MAX_TEXT_LENGTH),
      };
    }),
  };

  const oldest = subDays(tx.now, KEPT_DAYS).toISOString();
  await tx.delete(messages, lt(messages.sentAt, oldest));
  await tx.insert(messages, message);
  queuePushes(tx, { alerts: [], message });
}

async function managersToTell(tx: Writer, actorId: string | null) {
  const managers = (await readRoster(tx)).filter(
    ({ id, role }) => role === 'manager' && id !== actorId,
  );
  const now = Date.parse(tx.now);
  const anyAvailable = managers.some((manager) => isAvailable(manager, now));
  return managers
    .filter((manager) => !anyAvailable || !isOffDuty(manager, now))
    .map(({ id }) => id);
}

/** Reads what a topic's words name, and gives its text in any language. */
async function readFacts(
  tx: Writer,
  topic: Topic,
): Promise<(wording: Wording) => NotificationText> {
  switch (topic.kind) {
    case 'feed_silent': {
      const minutes = differenceInMinutes(tx.now, topic.since);
      return (wording) => wording.feed_silent({ ...topic, minutes });
    }
    case 'raise_rejected':
      return (wording) => wording.raise_rejected(topic);
    case 'escalated': {
      const { assetName } = await readAlarmNames(tx, topic.alarmId);
      const actor = await tx.get(users, eq(users.id, topic.actorId), 'User');
      const facts = { ...topic, assetName, actorName: actor.displayName };
      return (wording) => wording.escalated(facts);
    }
    case 'work_order_not_sent':
    case 'work_order_in_doubt': {
      const names = await readAlarmNames(tx, topic.alarmId);
      return (wording) => wording[topic.kind](names);
    }
  }
}

async function readAlarmNames(tx: Writer, alarmId: string) {
  const { assetId, reference } = await readStoredAlarm(tx, alarmId);
  const asset = await tx.get(assets, eq(assets.id, assetId), 'Asset');
  return { assetName: asset.name, reference };
}
