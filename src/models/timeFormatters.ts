import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';
import { getEpochMs, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from './time';

const HOURS_PER_DAY = MS_PER_DAY / MS_PER_HOUR;
const MINUTES_PER_HOUR = MS_PER_HOUR / MS_PER_MINUTE;

const DATE_STYLES = {
  time: { hour: '2-digit', minute: '2-digit' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { day: 'numeric', month: 'long' },
  longDateWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(locale: string, style: DateStyle): Intl.DateTimeFormat {
  // A formatter keeps the time zone of its construction, and the phone can change zones.
  const cacheKey = `${locale}:${style}:${new Date().getTimezoneOffset()}`;
  const dateFormat =
    dateFormatCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
  dateFormatCache.set(cacheKey, dateFormat);
  return dateFormat;
}

export function createTimeFormatters(locale: string, t: TFunction<'common'>) {
  function formatInStyle(timestamp: Timestamp, style: DateStyle): string {
    return getDateFormat(locale, style).format(getEpochMs(timestamp));
  }

  function formatTime(timestamp: Timestamp): string {
    return formatInStyle(timestamp, 'time');
  }

  function formatDate(timestamp: Timestamp): string {
    return formatInStyle(timestamp, 'shortDate');
  }

  function formatFullDate(timestamp: Timestamp): string {
    return formatInStyle(timestamp, 'shortDateWithYear');
  }

  function formatDateTime(timestamp: Timestamp): string {
    return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
  }

  function formatDayHeading(timestamp: Timestamp, nowMs: number): string {
    const dayOffset = differenceInCalendarDays(timestamp, nowMs);
    if (dayOffset === 0) return t('time.today');
    if (dayOffset === -1) return t('time.yesterday');
    return formatInStyle(timestamp, isSameYear(timestamp, nowMs) ? 'longDate' : 'longDateWithYear');
  }

  /** Lower case, for use inside a sentence. */
  function formatDayAndTime(timestamp: Timestamp, nowMs: number): string {
    const dayOffset = differenceInCalendarDays(timestamp, nowMs);
    const time = formatTime(timestamp);
    if (dayOffset === 0) return t('time.todayAt', { time });
    if (dayOffset === -1) return t('time.yesterdayAt', { time });
    if (dayOffset === 1) return t('time.tomorrowAt', { time });
    return formatDateTime(timestamp);
  }

  /** Rounds down to the largest whole unit. A timestamp after `nowMs` (clock skew) is "just now". */
  function formatAge(timestamp: Timestamp, nowMs: number): string {
    const ageMs = nowMs - getEpochMs(timestamp);
    if (ageMs < MS_PER_MINUTE) return t('time.justNow');
    return t('time.ago', { duration: formatLargestUnit(ageMs) });
  }

  function formatLargestUnit(durationMs: number): string {
    if (durationMs >= MS_PER_DAY)
      return t('time.days', { count: Math.floor(durationMs / MS_PER_DAY) });
    if (durationMs >= MS_PER_HOUR)
      return t('time.hours', { hours: Math.floor(durationMs / MS_PER_HOUR) });
    return t('time.minutes', { minutes: Math.floor(durationMs / MS_PER_MINUTE) });
  }

  /** Minutes below one hour, hours up to 24, then days and hours. */
  function formatDuration(durationMs: number): string {
    const minutes = Math.max(1, Math.round(durationMs / MS_PER_MINUTE));
    if (minutes < MINUTES_PER_HOUR) return t('time.minutes', { minutes });

    const totalHours = Math.round(durationMs / MS_PER_HOUR);
    if (totalHours <= HOURS_PER_DAY) return t('time.hours', { hours: totalHours });

    const daysText = t('time.days', { count: Math.floor(totalHours / HOURS_PER_DAY) });
    const hours = totalHours % HOURS_PER_DAY;
    return hours === 0 ? daysText : `${daysText} ${t('time.hours', { hours })}`;
  }

  function formatTimeLeft(eta: Timestamp, nowMs: number): string {
    const remainingMs = getEpochMs(eta) - nowMs;
    if (remainingMs <= 0) return t('time.finishingSoon');
    return t('time.left', { duration: formatDuration(remainingMs) });
  }

  return {
    formatTime,
    formatDate,
    formatFullDate,
    formatDateTime,
    formatDayHeading,
    formatDayAndTime,
    formatAge,
    formatDuration,
    formatTimeLeft,
  };
}
