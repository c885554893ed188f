import type { Severity } from '../alarms/alarm';
import type { AppLanguage } from '../common';
import type { AlertReason } from './alert';
import type { NotificationText } from './message';

/** What the words for a reason can name. */
interface Circumstances {
  actor: string;
  /** How long the alarm has been untaken. */
  wait: string;
}

export interface Phrases {
  severity: Record<Severity, string>;
  reason: (
    circumstances: Circumstances,
  ) => Record<
    Exclude<AlertReason, 'raised'> | 'taken_over' | 'unassigned',
    string
  >;
  someone: string;
  decimalMark: string;
  section: (count: number, name: string) => string;
  reminders: (count: number) => string;
  summary: (count: number) => string;
  othersUntaken: (count: number) => string;
  manyUntaken: (count: number) => string;
  noMaintainer: string;
  units: { hours: string; minutes: string };
  test: NotificationText;
}

export const PHRASES: Record<AppLanguage, Phrases> = {
  en: {
    severity: {
      critical: 'Critical',
      major: 'Major',
      minor: 'Minor',
      info: 'Info',
    },
    reason: ({ actor, wait }) => ({
      worsened: 'Got worse',
      returned: 'Back again',
      released: `Released by ${actor}`,
      unassigned: 'No longer assigned',
      reminder: `Untaken for ${wait}`,
      assigned: 'Assigned to you',
      taken_over: `${actor} took over from you`,
      lost: `${actor} took you off this alarm`,
      joined: `${actor} is working on it too`,
      stalled: 'No progress for an hour',
      still_failing: 'Closed, still failing',
      hold_ended: 'Hold ended',
      planned_work_ended: 'Still failing after planned work',
    }),
    someone: 'A colleague',
    decimalMark: '.',
    section: (count, name) => `${count} alarms at ${name}`,
    reminders: (count) => `${count} alarms are still untaken`,
    summary: (count) => `${count} alarms need attention`,
    othersUntaken: (count) =>
      count === 1
        ? '1 other serious alarm is untaken'
        : `${count} other serious alarms are untaken`,
    manyUntaken: (count) =>
      `Over ${count} serious alarms are untaken in the network`,
    noMaintainer: 'No maintainer can be reached',
    units: { hours: 'h', minutes: 'min' },
    test: { title: 'Test notification', body: 'Alerts reach this device.' },
  },
  de: {
    severity: {
      critical: 'Kritisch',
      major: 'Schwer',
      minor: 'Leicht',
      info: 'Info',
    },
    reason: ({ actor, wait }) => ({
      worsened: 'Hochgestuft',
      returned: 'Erneut aufgetreten',
      released: `${actor} hat abgegeben`,
      unassigned: 'Nicht mehr zugewiesen',
      reminder: `Seit ${wait} unbesetzt`,
      assigned: 'Ihnen zugewiesen',
      taken_over: `${actor} hat von Ihnen übernommen`,
      lost: `${actor} hat Sie von diesem Alarm abgezogen`,
      joined: `${actor} arbeitet auch daran`,
      stalled: 'Seit einer Stunde kein Fortschritt',
      still_failing: 'Abgeschlossen, weiter gestört',
      hold_ended: 'Zurückstellung beendet',
      planned_work_ended: 'Nach geplanten Arbeiten weiter gestört',
    }),
    someone: 'Jemand',
    decimalMark: ',',
    section: (count, name) => `${count} Alarme in ${name}`,
    reminders: (count) => `${count} Alarme sind noch unbesetzt`,
    summary: (count) => `${count} Alarme erfordern Aufmerksamkeit`,
    othersUntaken: (count) =>
      count === 1
        ? '1 weiterer ernster Alarm ist unbesetzt'
        : `${count} weitere ernste Alarme sind unbesetzt`,
    manyUntaken: (count) =>
      `Im Netz sind über ${count} ernste Alarme unbesetzt`,
    noMaintainer: 'Niemand von der Instandhaltung ist erreichbar',
    units: { hours: 'Std.', minutes: 'Min.' },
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
    reason: ({ actor, wait }) => ({
      worsened: 'Aggravée',
      returned: 'Réapparue',
      released: `${actor} l’a libérée`,
      unassigned: 'N’est plus attribuée',
      reminder: `À prendre depuis ${wait}`,
      assigned: 'Vous est attribuée',
      taken_over: `${actor} a pris votre relais`,
      lost: `${actor} vous a retiré cette alarme`,
      joined: `${actor} y travaille aussi`,
      stalled: 'Aucun progrès depuis une heure',
      still_failing: 'Clôturée, toujours en dérangement',
      hold_ended: 'Fin de la mise en attente',
      planned_work_ended: 'Toujours en dérangement après les travaux',
    }),
    someone: 'Quelqu’un',
    decimalMark: ',',
    section: (count, name) => `${count} alarmes à ${name}`,
    reminders: (count) => `${count} alarmes sont toujours à prendre`,
    summary: (count) => `${count} alarmes demandent votre attention`,
    othersUntaken: (count) =>
      count === 1
        ? '1 autre alarme grave est à prendre'
        : `${count} autres alarmes graves sont à prendre`,
    manyUntaken: (count) =>
      `Plus de ${count} alarmes graves sont à prendre sur le réseau`,
    noMaintainer: 'Aucun agent de maintenance n’est joignable',
    units: { hours: 'h', minutes: 'min' },
    test: {
      title: 'Notification de test',
      body: 'Les alertes parviennent à cet appareil.',
    },
  },
};
