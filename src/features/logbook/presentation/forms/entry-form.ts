import { endOfDay } from 'date-fns/endOfDay';
import { format as formatPattern } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import { z } from 'zod';

import { allowEmpty, createQuantitySchema, formatQuantityInput } from '@/core/forms/number-input';
import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';
import { formatTime } from '@/core/units/time-format';
import {
  computeFlightDurationMs,
  DEFAULT_LOGBOOK_FIELDS,
  type Flight,
  FLIGHT_TYPES,
  PILOT_ROLES,
} from '@/features/flight/domain/flight';

import {
  createCountSchema,
  createDurationShape,
  formatDurationInput,
  sumDurationMs,
} from './duration-input';

export const MAX_SITE_LENGTH = 100;
const MAX_HOURS = 167;
const MAX_LANDING_COUNT = 99;
const MAX_DISTANCE_M = 10_000_000;
const MIN_YEAR = 1900;

/** Slashes are left out, because 01/02/2026 is a different day in Europe and in America. */
const DATE_FORMATS = ['yyyy-M-d', 'd.M.yyyy'];
const TIME_PATTERN = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/;

function createDateSchema(nowMs: number) {
  return z
    .string()
    .trim()
    .transform((text) =>
      DATE_FORMATS.map((pattern) => parse(text, pattern, nowMs)).find(
        (date) => isValid(date) && date.getFullYear() >= MIN_YEAR
      )
    )
    .pipe(z.date(t('logbook.form.invalidDate')).max(endOfDay(nowMs), t('logbook.form.futureDate')));
}

const timeSchema = z
  .string()
  .trim()
  .regex(TIME_PATTERN, t('logbook.form.invalidTime'))
  .transform((text) => {
    const [, hours, minutes] = TIME_PATTERN.exec(text) ?? [];
    return { hours: Number(hours), minutes: Number(minutes) };
  });

const detailsSchema = z.object({
  launchSite: z.string().trim(),
  landingSite: z.string().trim(),
  balloonId: z.string().nullable(),
  role: z.enum(PILOT_ROLES),
  flightType: z.enum(FLIGHT_TYPES),
  landingCount: createCountSchema(1, MAX_LANDING_COUNT),
  notes: z.string().trim(),
});

function createUntrackedSchema(format: Formatter, nowMs: number) {
  return detailsSchema
    .extend({
      ...createDurationShape(MAX_HOURS),
      date: createDateSchema(nowMs),
      takeoffTime: timeSchema,
      distance: allowEmpty(
        createQuantitySchema(format, 'distance', { min: 0, max: MAX_DISTANCE_M })
      ),
    })
    .refine((fields) => sumDurationMs(fields) > 0, {
      path: ['minutes'],
      error: t('logbook.form.noDuration'),
    })
    .transform(({ date, takeoffTime, hours, minutes, distance, ...details }) => {
      const takeoffAtMs = set(date, takeoffTime).getTime();
      const landingAtMs = takeoffAtMs + sumDurationMs({ hours, minutes });
      return { ...details, takeoffAtMs, landingAtMs, distanceM: distance ?? 0 };
    });
}

export type EntryFields = z.input<ReturnType<typeof createUntrackedSchema>>;
export type EntryChanges = Partial<Flight>;

/** The times and the distance of a flight with a track come from that track, not from the form. */
export function createEntrySchema(
  hasTrack: boolean,
  format: Formatter,
  nowMs: number
): z.ZodType<EntryChanges, EntryFields> {
  if (!hasTrack) return createUntrackedSchema(format, nowMs);
  return z
    .custom<EntryFields>()
    .transform((fields): z.input<typeof detailsSchema> => fields)
    .pipe(detailsSchema);
}

export function createEntryFields(
  flight: Flight | null,
  format: Formatter,
  nowMs: number
): EntryFields {
  const { launchSite, landingSite, role, flightType } = flight ?? DEFAULT_LOGBOOK_FIELDS;
  return {
    launchSite,
    landingSite,
    role,
    flightType,
    balloonId: flight?.balloonId ?? null,
    landingCount: String(flight?.landingCount ?? 1),
    notes: flight?.notes ?? '',
    date: formatPattern(flight?.takeoffAtMs ?? nowMs, 'yyyy-MM-dd'),
    takeoffTime: flight ? formatTime(flight.takeoffAtMs) : '',
    ...formatDurationInput(flight && computeFlightDurationMs(flight)),
    distance: formatQuantityInput(format, 'distance', flight?.distanceM || null),
  };
}
