import {
  alertText,
  appLanguageOf,
  isPersonal,
  type PlannedWork,
  plannedWorkAt,
  pushMessageOf,
} from '@fault-tracker/contract';

import { worker } from '../../core/jobs/worker';
import type { Scope } from '../../core/scope/scope';
import { readPlannedWork } from '../planned-work/store';
import { planPushes, type RoundContext } from './plan';
import { pushGatewayOf } from './push-gateway';
import {
  isOnHold,
  type Phone,
  readNames,
  readPhones,
  readPlaceIds,
  readSubjects,
  readUntaken,
} from './queries';
import { type PushBatch, pushJob } from './queue';
import { readRoster } from './roster';
import { type RoundPush, settleRound } from './settle';
import { withoutOvertaken } from './still-due';

/** One round at a time: what arrives during a call to the gateway goes out together. */
export const pushWorker = worker(
  pushJob,
  async ({ scope, config, log, finish }, waiting) => {
    const gateway = pushGatewayOf(config);
    const phones = gateway ? await readPhones(scope) : [];
    const due = await withoutOvertaken(scope, waiting);
    const { batches, pushes } = await prepareRound(scope, due, phones);
    const deliveries = (await gateway?.send(pushes)) ?? [];

    const errors = new Set(deliveries.flatMap(({ error }) => error ?? []));
    if (errors.size > 0) {
      log.warn(
        { errors: [...errors].slice(0, 5) },
        'Some pushes were not sent',
      );
    }
    await finish((tx) => settleRound(tx, batches, deliveries));
  },
  { batchSize: 1000 },
);

async function prepareRound(scope: Scope, due: PushBatch[], phones: Phone[]) {
  const now = Date.parse(scope.now);
  const works = await readPlannedWork(scope);
  if (phones.length === 0 && works.length === 0) {
    return { batches: due, pushes: [] };
  }
  const places = await readPlaceIds(
    scope,
    due.flatMap(({ alerts }) => alerts),
  );
  const placeIdsOf = (assetId: string) => places.get(assetId) ?? [];
  const batches = due.map((batch) => ({
    ...batch,
    alerts: batch.alerts.filter(
      ({ reason, assetId }) =>
        isPersonal(reason) || !plannedWorkAt(works, placeIdsOf(assetId), now),
    ),
  }));
  const pushes = [
    ...batches.flatMap((batch) => messagePushes(batch, phones)),
    ...(await alertPushes(scope, batches, works, { now, phones, placeIdsOf })),
  ];
  return { batches, pushes };
}

function messagePushes({ message, tokens }: PushBatch, phones: Phone[]) {
  if (!message) return [];
  return phones
    .filter(({ userId }) => message.userIds.includes(userId))
    .filter(({ token }) => tokens?.includes(token) ?? true)
    .map((phone): RoundPush => ({
      ...message.texts[appLanguageOf(phone.language)],
      platform: phone.platform,
      allowsCriticalAlerts: phone.allowsCriticalAlerts,
      tokens: [phone.token],
      message: pushMessageOf(message),
      content: { phones: [phone], covers: [message] },
    }));
}

async function alertPushes(
  scope: Scope,
  batches: PushBatch[],
  works: PlannedWork[],
  known: Omit<RoundContext, 'roster' | 'untaken'>,
): Promise<RoundPush[]> {
  const { now, phones } = known;
  const hasAlerts = batches.some(({ alerts }) => alerts.length > 0);
  if (phones.length === 0 || !hasAlerts) return [];

  const roster = await readRoster(scope);
  const all = await readUntaken(scope);
  const places = await readPlaceIds(scope, all ?? []);
  const placeIdsOf = (id: string) => places.get(id) ?? known.placeIdsOf(id);
  const untaken =
    all?.filter(
      (alarm) =>
        !isOnHold(alarm, now) &&
        !plannedWorkAt(works, placeIdsOf(alarm.assetId), now),
    ) ?? null;
  const plan = planPushes(batches, {
    now,
    phones,
    roster,
    untaken,
    placeIdsOf,
  });
  const leads = plan.map(({ bundle }) => bundle.lead);
  const subjects = await readSubjects(
    scope,
    new Set(leads.map(({ alarmId }) => alarmId)),
  );
  const names = await readNames(
    scope,
    leads.flatMap(({ actorId }) => actorId ?? []),
  );

  return plan.flatMap((planned) => {
    const { alarmId, severity, notice, actorId } = planned.bundle.lead;
    const [{ language, platform, allowsCriticalAlerts }] = planned.phones;
    const subject = subjects.get(alarmId);
    if (!subject) return [];
    const context = { ...planned, now, actorName: names.get(actorId ?? '') };
    return {
      ...alertText(language, planned.bundle, subject, context),
      platform,
      allowsCriticalAlerts,
      tokens: planned.phones.map(({ token }) => token),
      message: { alarmId, severity, notice },
      content: planned,
    };
  });
}
