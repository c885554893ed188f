import {
  type AppLanguage,
  appLanguageOf,
  DEFAULT_RESOLUTION_CODES,
} from '@fault-tracker/contract';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import { i18n } from './i18n';

/** An ISO timestamp, milliseconds since 1970, or a date. */
export type DateInput = string | number | Date;

const LOCALES = { en: 'en-GB', de: 'de-DE', fr: 'fr-FR' };
const MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;

function createFormatters(language: AppLanguage) {
  const locale = LOCALES[language];
  const t = i18n.getFixedT(language, 'common');
  const dates = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, options);
  const clock = dates({ hour: '2-digit', minute: '2-digit' });
  const dayOfYear = dates({ day: 'numeric', month: 'short' });
  const fullDay = dates({ day: 'numeric', month: 'short', year: 'numeric' });
  const numberFormats: Intl.NumberFormat[] = [];

  /** With exactly `decimals` digits after the separator. */
  function number(value: number, decimals = 0) {
    numberFormats[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    return numberFormats[decimals].format(value);
  }

  const time = (at: DateInput) => clock.format(new Date(at));

  /** The units of a span that are not zero: hours and minutes, or days and hours. */
  function units(milliseconds: number): [string, ...string[]] {
    const total = Math.floor(milliseconds / MINUTE);
    if (total < 1) return [t('unit.underMinute')];
    const days = Math.floor(total / MINUTES_PER_DAY);
    const hours = Math.floor(total / 60) % 24;
    const minutes = total % 60;
    const hoursText = t('unit.hours', { value: hours });
    const minutesText = t('unit.minutes', { value: minutes });
    if (days > 0) {
      const daysText = t('unit.days', { count: days });
      return hours > 0 ? [daysText, hoursText] : [daysText];
    }
    if (hours === 0) return [minutesText];
    return minutes > 0 ? [hoursText, minutesText] : [hoursText];
  }

  return {
    locale,
    number,
    time,
    /** Dates are shortened according to which day it is. */
    datesOn(today: DateInput) {
      /** "6 Jan", with the year when it is not this one. */
      const date = (at: DateInput) =>
        (isSameYear(at, today) ? dayOfYear : fullDay).format(new Date(at));

      /** "14:02" today, and "6 Jan, 14:02" on any other day. */
      const when = (at: DateInput) =>
        isSameDay(at, today) ? time(at) : `${date(at)}, ${time(at)}`;

      return { date, when };
    },
    /** "1 h 20 min". */
    elapsed: (milliseconds: number) => units(milliseconds).join(' '),
    /** The largest unit only, for rows: "1 h". */
    age: (milliseconds: number) => units(milliseconds)[0],
    kmPost: (km: number) => t('unit.kmPost', { value: number(km, 3) }),
    distance: (metres: number) =>
      Math.round(metres) < 1000
        ? t('unit.metres', { value: number(metres) })
        : t('unit.kilometres', { value: number(metres / 1000, 1) }),
    /** An organisation's own codes are shown as they were entered. */
    resolution(code: string) {
      const known = DEFAULT_RESOLUTION_CODES.find((each) => each === code);
      return known ? t(`resolution.${known}`) : code;
    },
  };
}

type Formatters = ReturnType<typeof createFormatters>;

const byLanguage: Partial<Record<AppLanguage, Formatters>> = {};

export function formattersFor(tag: string): Formatters {
  const language = appLanguageOf(tag);
  return (byLanguage[language] ??= createFormatters(language));
}

export { dotted } from '@fault-tracker/contract';
