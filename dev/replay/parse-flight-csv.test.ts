import { parseFlightCsv } from './parse-flight-csv';

const HEADER = 'epoch_s,lat,lon,gps_altitude_m,pressure_altitude_m';

it('reads a row with an empty pressure altitude', () => {
  expect(parseFlightCsv(`${HEADER}\n10.5,47.8,11.2,600,\n`)).toMatchObject([
    { timeMs: 10_500, lat: 47.8, lon: 11.2, altitudeMslM: 600, pressureAltitudeM: null },
  ]);
});

it('reads a file with a byte order mark and Windows line ends', () => {
  expect(parseFlightCsv(`\uFEFF${HEADER}\r\n1,2,3,4,5\r\n`)).toEqual(
    parseFlightCsv(`${HEADER}\n1,2,3,4,5`)
  );
});

it('names the line of a value that is no number', () => {
  expect(() => parseFlightCsv(`${HEADER}\n1,2,3,4,\n2,north,3,4,`)).toThrow('line 3');
});

it('names the expected header', () => {
  expect(() => parseFlightCsv('time;lat;lon')).toThrow(HEADER);
});
