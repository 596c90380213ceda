import { parseCsvSamples } from './csv-samples';

const HEADER = 'epoch_s,lat,lon,gps_altitude_m,pressure_altitude_m\n';

test('a pressure altitude of 988.7 m becomes 900 hPa', () => {
  expect(parseCsvSamples(`${HEADER}1,47.8,11.2,1000,988.7`)[0]?.pressureHpa).toBeCloseTo(900, 1);
});

test('a row without a pressure altitude has no pressure', () => {
  expect(parseCsvSamples(`${HEADER}1,47.8,11.2,1000,`)[0]?.pressureHpa).toBeNull();
});
