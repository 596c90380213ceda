/** The International Standard Atmosphere (ISA) in the troposphere, up to 11 km. */
export const STANDARD_PRESSURE_HPA = 1013.25;
export const LAPSE_RATE_K_PER_M = 0.0065;

const ALTITUDE_SCALE_M = 44_330;
const PRESSURE_EXPONENT = 0.1903;

/** Returns what an altimeter set to `qnhHpa` shows at `pressureHpa`. */
export function computeBarometricAltitudeM(pressureHpa: number, qnhHpa: number): number {
  return ALTITUDE_SCALE_M * (1 - (pressureHpa / qnhHpa) ** PRESSURE_EXPONENT);
}

/** Returns the altitude on the standard setting, the datum of flight levels and transponders. */
export function computePressureAltitudeM(pressureHpa: number): number {
  return computeBarometricAltitudeM(pressureHpa, STANDARD_PRESSURE_HPA);
}

/** The inverse of `computeBarometricAltitudeM`. */
export function computePressureHpa(altitudeM: number, qnhHpa = STANDARD_PRESSURE_HPA): number {
  return qnhHpa * (1 - altitudeM / ALTITUDE_SCALE_M) ** (1 / PRESSURE_EXPONENT);
}

/** Returns the setting at which an altimeter shows `elevationM` at `pressureHpa`. */
export function computeQnhHpa(pressureHpa: number, elevationM: number): number {
  return pressureHpa / computePressureHpa(elevationM, 1);
}

export function convertPressureAltitudeToMslM(pressureAltitudeM: number, qnhHpa: number): number {
  return computeBarometricAltitudeM(computePressureHpa(pressureAltitudeM), qnhHpa);
}

export function convertMslToPressureAltitudeM(altitudeMslM: number, qnhHpa: number): number {
  return computePressureAltitudeM(computePressureHpa(altitudeMslM, qnhHpa));
}
