import { readTrackFile } from './read-track-file';

const TIME_MS = Date.UTC(2026, 5, 20, 4, 30);
const EXPECTED_FIX = { timeMs: TIME_MS, lat: 47.5, lon: 11.25, altitudeMslM: 600 };
const IGC_FIX = 'B0430004730000N01115000EA0058000600';

const readText = (text: string) => readTrackFile(new TextEncoder().encode(text));
const readFixes = async (text: string) => (await readText(text))._unsafeUnwrap().fixes;

const createGpx = (...points: string[]) =>
  `<?xml version="1.0"?>\n<gpx><trk><trkseg>${points.join('\n')}</trkseg></trk></gpx>`;
const createPoint = (time = '2026-06-20T04:30:00Z', lat = '47.5') =>
  `<trkpt lat="${lat}" lon="11.25"><ele>600</ele><time>${time}</time></trkpt>`;
const createKmlTrack = (mode: string) =>
  `<kml><Placemark><gx:Track><altitudeMode>${mode}</altitudeMode>
  <when>2026-06-20T04:30:00Z</when><gx:coord>11.25 47.5 600</gx:coord></gx:Track></Placemark></kml>`;

test.each([
  ['GPX', createGpx(createPoint())],
  ['GPX after a byte order mark and a blank line', `\uFEFF\r\n${createGpx(createPoint())}`],
  ['GPX with a time offset', createGpx(createPoint('2026-06-20T06:30:00+02:00'))],
  ['GPX without a time zone', createGpx(createPoint('2026-06-20 04:30:00'))],
  ['GPX with a decimal comma', createGpx(createPoint(undefined, '47,5'))],
  ['GPX with a repeated point', createGpx(createPoint(), createPoint())],
  ['GPX with an untimed point', createGpx(createPoint(''), createPoint())],
  ['GPX with a point from 1970', createGpx(createPoint('1970-01-01T00:00:00Z'), createPoint())],
  ['a KML track', createKmlTrack('absolute')],
  [
    'KML placemarks',
    `<kml><Folder><Placemark><TimeStamp><when>2026-06-20T04:30:00Z</when></TimeStamp>
    <Point><coordinates> 11.25, 47.5, 600 </coordinates></Point></Placemark></Folder></kml>`,
  ],
  ['IGC', `AXXX\r\nHFDTE200626\r\n${IGC_FIX}\r\n`],
  ['IGC with the long date header', `HFDTEDATE:200626,01\n${IGC_FIX}`],
  ['IGC whose last line is cut off', `HFDTE200626\n${IGC_FIX}\nB04300147`],
])('reads %s', async (_name, text) => {
  expect(await readFixes(text)).toMatchObject([EXPECTED_FIX]);
});

test.each([
  [' \n', { cause: 'empty' }],
  ['PK\u0003\u0004\u0000', { cause: 'notText' }],
  ['time,lat,lon', { cause: 'unknownFormat' }],
  ['<html></html>', { cause: 'unknownFormat' }],
  ['<gpx>\n<trk>', { cause: 'damaged', lineNumber: 2 }],
  ['<gpx><wpt lat="1" lon="2"/></gpx>', { cause: 'noTrack' }],
  [createGpx(createPoint('')), { cause: 'noTimes' }],
  ['<kml><Placemark><LineString/></Placemark></kml>', { cause: 'noTimes' }],
  [
    createGpx(createPoint('06/07/2026')),
    { cause: 'invalidValue', lineNumber: 2, value: '06/07/2026' },
  ],
  [createGpx(createPoint(undefined, '91')), { cause: 'invalidValue', lineNumber: 2, value: '91' }],
  [IGC_FIX, { cause: 'noDate' }],
  [`HFDTE200626\nB04\n${IGC_FIX}`, { cause: 'invalidValue', lineNumber: 2, value: 'B04' }],
])('refuses %j with %j', async (text, expectedFailure) => {
  expect((await readText(text))._unsafeUnwrapErr()).toEqual(expectedFailure);
});

test('an IGC log continues past midnight', async () => {
  const lines = ['235959', '000001'].map((time) => IGC_FIX.replace('043000', time));

  const fixes = await readFixes(['HFDTE200626', ...lines].join('\n'));

  expect(fixes[1]?.timeMs).toBe(Date.UTC(2026, 5, 21, 0, 0, 1));
});

test('an IGC logger without a barometer has no pressure altitude', async () => {
  const [fix] = await readFixes(`HFDTE200626\n${IGC_FIX.replace('A00580', 'A00000')}`);

  expect(fix?.pressureAltitudeM).toBeNull();
});

test('IGC positions south and west are negative', async () => {
  const [fix] = await readFixes(`HFDTE200626\n${IGC_FIX.replace('N', 'S').replace('E', 'W')}`);

  expect(fix).toMatchObject({ lat: -47.5, lon: -11.25 });
});

test('a KML height over the ground is not taken for an altitude', async () => {
  const [fix] = await readFixes(createKmlTrack('relativeToGround'));

  expect(fix?.altitudeMslM).toBeNull();
});
