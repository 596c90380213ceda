import { z } from 'zod';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_NAUTICAL_MILE = 1852;
const METRES_PER_MILE = 1609.344;
const SECONDS_PER_HOUR = 3600;

interface UnitDefinition {
  /** The size of the unit in the internal unit of its quantity (SI, °C or hPa). */
  readonly size: number;
  /** The displayed value at an internal value of 0. */
  readonly offset?: number;
  readonly decimalCount: number;
}

const unitDefinitions = {
  m: { size: 1, decimalCount: 0 },
  ft: { size: METRES_PER_FOOT, decimalCount: 0 },
  km: { size: 1000, decimalCount: 1 },
  nm: { size: METRES_PER_NAUTICAL_MILE, decimalCount: 1 },
  mi: { size: METRES_PER_MILE, decimalCount: 1 },
  kmh: { size: 1000 / SECONDS_PER_HOUR, decimalCount: 0 },
  kt: { size: METRES_PER_NAUTICAL_MILE / SECONDS_PER_HOUR, decimalCount: 0 },
  mph: { size: METRES_PER_MILE / SECONDS_PER_HOUR, decimalCount: 0 },
  mps: { size: 1, decimalCount: 1 },
  fpm: { size: METRES_PER_FOOT / 60, decimalCount: 0 },
  kg: { size: 1, decimalCount: 0 },
  lb: { size: 0.45359237, decimalCount: 0 },
  celsius: { size: 1, decimalCount: 0 },
  fahrenheit: { size: 5 / 9, offset: 32, decimalCount: 0 },
  hpa: { size: 1, decimalCount: 0 },
  inhg: { size: 33.8638866667, decimalCount: 2 },
  m3: { size: 1, decimalCount: 0 },
  ft3: { size: METRES_PER_FOOT ** 3, decimalCount: 0 },
} satisfies Record<string, UnitDefinition>;

export type Unit = keyof typeof unitDefinitions;

export const unitPreferencesSchema = z.object({
  altitude: z.enum(['m', 'ft']),
  speed: z.enum(['kmh', 'kt', 'mph', 'mps']),
  verticalSpeed: z.enum(['mps', 'fpm']),
  distance: z.enum(['km', 'nm', 'mi']),
  mass: z.enum(['kg', 'lb']),
  temperature: z.enum(['celsius', 'fahrenheit']),
  pressure: z.enum(['hpa', 'inhg']),
  volume: z.enum(['m3', 'ft3']),
});

export type Quantity = keyof typeof unitPreferencesSchema.shape;

export type UnitPreferences = z.infer<typeof unitPreferencesSchema>;

export function convertToUnit(internalValue: number, unit: Unit): number {
  const { size, offset = 0 }: UnitDefinition = unitDefinitions[unit];
  return internalValue / size + offset;
}

export function convertFromUnit(displayedValue: number, unit: Unit): number {
  const { size, offset = 0 }: UnitDefinition = unitDefinitions[unit];
  return (displayedValue - offset) * size;
}

export function getDecimalCount(unit: Unit): number {
  return unitDefinitions[unit].decimalCount;
}
