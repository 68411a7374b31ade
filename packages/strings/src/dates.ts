import { istClock, type Instant } from '@urjapath/domain/time';
import type { TFunction } from 'i18next';

/** 3:05 pm, in India. */
export function formatTime(t: TFunction, at: Instant): string {
  const clock = istClock(at);
  const time = clock.format('h:mm');
  return t(clock.hour() < 12 ? 'format.timeAm' : 'format.timePm', { time });
}

export function getDateParts(t: TFunction, at: Instant) {
  const clock = istClock(at);
  const month = t('format.months', { returnObjects: true })[clock.month()];
  return { day: clock.date(), month, year: clock.year() };
}

/** 7 Jan, in India. */
export function formatDate(t: TFunction, at: Instant): string {
  return t('format.date', getDateParts(t, at));
}
