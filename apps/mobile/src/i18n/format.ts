import { textIn, type Language, type LocalText } from '@urjapath/domain/languages';
import type { Purchase } from '@urjapath/domain/purchases';
import { DAY, HOUR, istClock, istDate, MINUTE, SECOND, type Instant } from '@urjapath/domain/time';
import * as strings from '@urjapath/strings';
import { i18n } from './instance';

// Times are India's, whatever the phone's zone. Words come from the language files, because
// Hermes has only part of Intl.

/** 3:05 pm */
export function formatTime(at: Instant): string {
  return strings.formatTime(i18n.t, at);
}

/** 7 Jan */
export function formatDate(at: Instant): string {
  return strings.formatDate(i18n.t, at);
}

/** 7 Jan 2027 */
export function formatFullDate(at: Instant): string {
  return i18n.t('format.fullDate', strings.getDateParts(i18n.t, at));
}

/** Jan 2027 */
export function formatMonth(at: Instant): string {
  return i18n.t('format.monthYear', strings.getDateParts(i18n.t, at));
}

/** Thu */
export function formatWeekday(at: Instant): string {
  return i18n.t('format.weekdays', { returnObjects: true })[istClock(at).day()] ?? '';
}

/** Today, Tomorrow, Yesterday, or Thu, 7 Jan */
export function formatDay(at: Instant, now: Instant): string {
  const date = istDate(at);
  if (date === istDate(now)) return i18n.t('format.today');
  if (date === istDate(now + DAY)) return i18n.t('format.tomorrow');
  if (date === istDate(now - DAY)) return i18n.t('format.yesterday');
  return i18n.t('format.weekdayDate', { weekday: formatWeekday(at), date: formatDate(at) });
}

/** 7 Jan, 3:05 pm. Given the present, it names the day: Today, 3:05 pm. */
export function formatDateTime(at: Instant, now?: Instant): string {
  const date = now === undefined ? formatDate(at) : formatDay(at, now);
  return i18n.t('format.dateTime', { date, time: formatTime(at) });
}

/** 7 Jan 2027, 3:05 pm */
export function formatFullDateTime(at: Instant): string {
  return i18n.t('format.dateTime', { date: formatFullDate(at), time: formatTime(at) });
}

/** 3:00 pm – 3:30 pm */
export function formatTimeRange(from: Instant, to: Instant): string {
  return i18n.t('format.range', { from: formatTime(from), to: formatTime(to) });
}

/** 40 sec, 25 min, 2 hr, or 1 hr 5 min */
export function formatDuration(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / SECOND));
  if (seconds < 60) return i18n.t('format.seconds', { seconds });
  const total = Math.round(ms / MINUTE);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return i18n.t('format.minutes', { minutes });
  if (minutes === 0) return i18n.t('format.hours', { hours });
  return i18n.t('format.hoursMinutes', { hours, minutes });
}

/** A running timer: 09:41 or 1:09:41 */
export function formatTimer(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  const hours = Math.floor(seconds / 3600);
  const rest = [Math.floor(seconds / 60) % 60, seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${rest}` : rest;
}

/** just now, 5 min ago, 3 hours ago, or 2 days ago */
export function formatAge(at: Instant, now: Instant): string {
  const age = now - at;
  if (age < MINUTE) return i18n.t('format.justNow');
  if (age < HOUR) return i18n.t('format.minutesAgo', { minutes: Math.floor(age / MINUTE) });
  if (age < DAY) return i18n.t('format.hoursAgo', { count: Math.floor(age / HOUR) });
  return i18n.t('format.daysAgo', { count: Math.floor(age / DAY) });
}

const rounded = (value: number, digits: number) => Number(value.toFixed(digits));

/** 450 m, 3.2 km, or 148 km */
export function formatDistance(km: number): string {
  const metres = Math.round(km * 100) * 10;
  if (metres < 1000) return i18n.t('format.metres', { metres });
  return i18n.t('format.kilometres', { kilometres: rounded(km, km < 10 ? 1 : 0) });
}

/** 8.47 kWh */
export function formatEnergy(wh: number): string {
  return i18n.t('format.energy', { kwh: rounded(wh / 1000, 2) });
}

/** 7.4 kW */
export function formatPower(kw: number): string {
  return i18n.t('format.power', { kw: rounded(kw, 1) });
}

/** Translates a state or union territory, given its English name. */
export function formatStateName(englishName: string): string {
  return i18n.t(`indianStates.${englishName}`, { defaultValue: englishName });
}

/** Picks the current language's version of text that staff wrote. */
export function formatLocalText(text: LocalText): string {
  return textIn(i18n.language as Language, text);
}

export function formatPurchaseTitle({ title, localTitle }: Purchase): string {
  return localTitle ? formatLocalText(localTitle) : title;
}

/** CCS2 · 60 kW */
export function joinFacts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
