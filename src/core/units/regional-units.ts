import type { UnitPreferences } from './units';

export const metricUnits: UnitPreferences = {
  altitude: 'm',
  speed: 'kmh',
  verticalSpeed: 'mps',
  distance: 'km',
  mass: 'kg',
  temperature: 'celsius',
  pressure: 'hpa',
  volume: 'm3',
};

const britishUnits: UnitPreferences = {
  ...metricUnits,
  altitude: 'ft',
  speed: 'kt',
  verticalSpeed: 'fpm',
  distance: 'nm',
  volume: 'ft3',
};

const unitsByRegion: Readonly<Record<string, UnitPreferences>> = {
  US: {
    ...britishUnits,
    speed: 'mph',
    distance: 'mi',
    mass: 'lb',
    temperature: 'fahrenheit',
    pressure: 'inhg',
  },
  CA: { ...britishUnits, mass: 'lb', pressure: 'inhg' },
  GB: britishUnits,
  IE: britishUnits,
  AU: britishUnits,
  NZ: britishUnits,
};

/** Returns the default units for an ISO 3166 region code. */
export function getRegionalUnits(regionCode: string | null): UnitPreferences {
  return unitsByRegion[regionCode ?? ''] ?? metricUnits;
}
