import { appLanguageOf } from '../common';
import { clipText, dotted, joinParts } from '../text';
import type { Bundle } from './bundle';
import type { NotificationText } from './message';
import { type Phrases, PHRASES } from './phrases';

/** What is wrong and where. */
export interface AlertSubject {
  description: string;
  assetName: string;
  sectionName: string | null;
  kmPost: number | null;
}

/** Counting each reader's share of more would slow down a storm. */
export const MAX_COUNTED_UNTAKEN = 500;

/** What a notification says besides its subject. */
interface AlertContext {
  now: number;
  actorName: string | undefined;
  /**
   * The reader's serious, untaken alarms that it does not stand for. Null if the
   * network has more than {@link MAX_COUNTED_UNTAKEN}.
   */
  othersUntaken: number | null;
  noMaintainer: boolean;
}

/** It must leave room for the lines after it, and for the button below them. */
const MAX_DESCRIPTION_LENGTH = 120;

function waitText({ units }: Phrases, ms: number) {
  const minutes = Math.max(1, Math.round(ms / 60_000));
  const hours = Math.floor(minutes / 60);
  return joinParts(
    ' ',
    hours > 0 && `${hours} ${units.hours}`,
    minutes % 60 > 0 && `${minutes % 60} ${units.minutes}`,
  );
}

function reasonText(
  phrases: Phrases,
  { reason, actorId, assigneeId, untakenSince }: Bundle['lead'],
  { now, actorName = phrases.someone }: AlertContext,
) {
  if (reason === 'raised') return null;
  const waitMs = untakenSince ? now - Date.parse(untakenSince) : 0;
  const texts = phrases.reason({
    actor: actorName,
    wait: waitText(phrases, waitMs),
  });
  // The server itself releases the alarms of a user who was deactivated.
  if (reason === 'released' && actorId === null) return texts.unassigned;
  if (reason === 'lost' && actorId === assigneeId) return texts.taken_over;
  return texts[reason];
}

/** The words of a push, and of the same alerts in an open app. */
export function alertText(
  language: string,
  { kind, lead, alerts: { length: count } }: Bundle,
  { description, assetName, sectionName, kmPost }: AlertSubject,
  context: AlertContext,
): NotificationText {
  const phrases = PHRASES[appLanguageOf(language)];
  const headline = dotted(
    reasonText(phrases, lead, context),
    phrases.severity[lead.severity],
    assetName,
  );
  const title = {
    single: headline,
    section: phrases.section(count, sectionName ?? assetName),
    reminders: phrases.reminders(count),
    summary: phrases.summary(count),
  }[kind];
  const place = dotted(
    sectionName,
    kmPost !== null &&
      `km ${kmPost.toFixed(3).replace('.', phrases.decimalMark)}`,
  );
  const { noMaintainer, othersUntaken } = context;
  return {
    title,
    body: joinParts(
      '\n',
      noMaintainer && phrases.noMaintainer,
      kind === 'single'
        ? clipText(description.replace(/\s+/g, ' '), MAX_DESCRIPTION_LENGTH)
        : headline,
      place,
      othersUntaken === null
        ? phrases.manyUntaken(MAX_COUNTED_UNTAKEN)
        : othersUntaken > 0 && phrases.othersUntaken(othersUntaken),
    ),
  };
}

export const testNotificationText = (language: string) =>
  PHRASES[appLanguageOf(language)].test;
