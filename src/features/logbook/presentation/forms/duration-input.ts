import { allowEmpty, createNumberSchema } from '@/core/forms/number-input';
import { t } from '@/core/i18n/translate';
import { HOUR_MS, MINUTE_MS } from '@/core/units/time-format';

export function createCountSchema(min: number, max: number) {
  return createNumberSchema({ min, max }).refine(Number.isInteger, t('logbook.form.wholeNumber'));
}

/** Hours and minutes are separate fields, because "1.30" could mean 78 or 90 minutes. */
export function createDurationShape(maxHours: number) {
  return {
    hours: allowEmpty(createCountSchema(0, maxHours)),
    minutes: allowEmpty(createCountSchema(0, 59)),
  };
}

export function sumDurationMs(fields: { hours: number | null; minutes: number | null }): number {
  return (fields.hours ?? 0) * HOUR_MS + (fields.minutes ?? 0) * MINUTE_MS;
}

export function formatDurationInput(durationMs: number | null) {
  if (durationMs === null) return { hours: '', minutes: '' };
  return {
    hours: String(Math.floor(durationMs / HOUR_MS)),
    minutes: String(Math.floor((durationMs % HOUR_MS) / MINUTE_MS)),
  };
}
