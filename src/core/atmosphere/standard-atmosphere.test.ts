import {
  computeBarometricAltitudeM,
  computePressureAltitudeM,
  computeQnhHpa,
  convertMslToPressureAltitudeM,
  convertPressureAltitudeToMslM,
} from './standard-atmosphere';

it('gives 1123.7 m for 900 hPa at QNH 1030', () => {
  expect(computeBarometricAltitudeM(900, 1030)).toBeCloseTo(1123.7, 1);
});

it('gives a pressure altitude of 988.7 m for 900 hPa', () => {
  expect(computePressureAltitudeM(900)).toBeCloseTo(988.7, 1);
});

it('finds the QNH from the pressure at a known elevation', () => {
  expect(computeQnhHpa(900, 1123.7)).toBeCloseTo(1030, 1);
});

it('puts FL65 at 1818 m at QNH 993', () => {
  expect(convertPressureAltitudeToMslM(6500 * 0.3048, 993)).toBeCloseTo(1818, 0);
});

it('puts 600 m at QNH 983 at a pressure altitude of 852 m', () => {
  expect(convertMslToPressureAltitudeM(600, 983)).toBeCloseTo(852, 0);
});
