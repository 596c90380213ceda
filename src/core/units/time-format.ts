import { format } from 'date-fns/format';

import { t } from '@/core/i18n/translate';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const JUST_NOW_MS = 5 * SECOND_MS;

/** "06:30", in the phone's time zone. */
export function formatTime(timeMs: number): string {
  return format(timeMs, 'HH:mm');
}

/** "Sat 12 Jun 2027", in the phone's time zone. */
export function formatDate(timeMs: number): string {
  return format(timeMs, 'EEE d MMM yyyy');
}

/** "Sat 12 Jun", in the phone's time zone. */
export function formatDay(timeMs: number): string {
  return format(timeMs, 'EEE d MMM');
}

/** "1 h 15 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('units.duration.minutes', { minutes });
  return t(minutes === 0 ? 'units.duration.hours' : 'units.duration.hoursMinutes', {
    hours,
    minutes,
  });
}

/** "1:05", in whole hours and minutes, as logbooks write it. */
export function formatHoursMinutes(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  return `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, '0')}`;
}

/** "12 min", in the largest unit that still tells the age well. */
export function formatShortAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return t('units.age.seconds', { count: Math.floor(ageMs / SECOND_MS) });
  if (ageMs < 2 * HOUR_MS) return t('units.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < 2 * DAY_MS) return t('units.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('units.age.days', { count: Math.floor(ageMs / DAY_MS) });
}

/** "12 min ago". */
export function formatAge(ageMs: number): string {
  return ageMs < JUST_NOW_MS
    ? t('units.age.now')
    : t('units.age.ago', { age: formatShortAge(ageMs) });
}
