import type { Severity } from '../alarms/alarm';
import { type AppLanguage, appLanguageOf } from '../common';
import type { Alert, AlertReason } from './alert';
import type { NotificationText } from './message';

/** What is wrong and where. */
export interface AlertSubject {
  description: string;
  assetName: string;
  sectionName: string | null;
  kmPost: number | null;
}

interface Wording {
  severity: Record<Severity, string>;
  reason: Record<Exclude<AlertReason, 'raised'>, string>;
  summary: (count: number) => string;
  test: NotificationText;
}

const WORDING: Record<AppLanguage, Wording> = {
  en: {
    severity: {
      critical: 'Critical',
      major: 'Major',
      minor: 'Minor',
      info: 'Info',
    },
    reason: {
      worsened: 'Got worse',
      returned: 'Back again',
      assigned: 'Assigned to you',
    },
    summary: (count) => `${count} alarms need attention`,
    test: { title: 'Test notification', body: 'Alerts reach this device.' },
  },
  de: {
    severity: {
      critical: 'Kritisch',
      major: 'Schwer',
      minor: 'Leicht',
      info: 'Info',
    },
    reason: {
      worsened: 'Hochgestuft',
      returned: 'Erneut aufgetreten',
      assigned: 'Ihnen zugewiesen',
    },
    summary: (count) => `${count} Alarme erfordern Aufmerksamkeit`,
    test: {
      title: 'Testmitteilung',
      body: 'Alarme erreichen dieses Gerät.',
    },
  },
  fr: {
    severity: {
      critical: 'Critique',
      major: 'Majeure',
      minor: 'Mineure',
      info: 'Info',
    },
    reason: {
      worsened: 'Aggravée',
      returned: 'Réapparue',
      assigned: 'Vous est attribuée',
    },
    summary: (count) => `${count} alarmes demandent votre attention`,
    test: {
      title: 'Notification de test',
      body: 'Les alertes parviennent à cet appareil.',
    },
  },
};

const joined = (separator: string, ...parts: (string | null | false)[]) =>
  parts.filter(Boolean).join(separator);

/**
 * The words of a push, and of the same alert in an open app. With a `count`
 * above 1 it is a summary, of which `alert` is the worst.
 */
export function alertText(
  language: string,
  { reason, severity }: Pick<Alert, 'reason' | 'severity'>,
  { description, assetName, sectionName, kmPost }: AlertSubject,
  count = 1,
): NotificationText {
  const wording = WORDING[appLanguageOf(language)];
  const headline = joined(
    ' · ',
    reason !== 'raised' && wording.reason[reason],
    wording.severity[severity],
    assetName,
  );
  const place = joined(
    ' · ',
    sectionName,
    kmPost !== null && `km ${kmPost.toFixed(3)}`,
  );
  return count > 1
    ? { title: wording.summary(count), body: joined('\n', headline, place) }
    : { title: headline, body: joined('\n', description, place) };
}

export const testNotificationText = (language: string) =>
  WORDING[appLanguageOf(language)].test;

/** The Android channel that the server names and the app creates. */
export const ALERT_CHANNEL_ID = 'alarms';
