import { strToU8, zipSync } from 'fflate';

import { createCircleRing } from '@/core/geo/great-circle';

import { MAX_CORNER_COUNT } from '../../domain/sensitive-area';
import { readPlaceFile } from './read-place-file';

const RING = '11.2,47.8,0 11.21,47.8,0 11.21,47.81,0 11.2,47.8,0';
const CORNERS = [
  { lat: 47.8, lon: 11.2 },
  { lat: 47.8, lon: 11.21 },
  { lat: 47.81, lon: 11.21 },
];
const POINT = '<Point><coordinates>11.3,47.9</coordinates></Point>';

const createPolygon = (ring: string) =>
  `<Polygon><outerBoundaryIs><LinearRing><coordinates>${ring}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
const createKml = (content: string) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder>\n<Placemark>${content}</Placemark></Folder></Document></kml>`;
const toBytes = (content: string | Uint8Array) =>
  typeof content === 'string' ? strToU8(content) : content;
const readPlaces = async (content: string | Uint8Array) =>
  (await readPlaceFile(toBytes(content)))._unsafeUnwrap();
const readFailure = async (content: string | Uint8Array) =>
  (await readPlaceFile(toBytes(content)))._unsafeUnwrapErr();

describe('KML', () => {
  test('a polygon is an area, with its description as plain text', async () => {
    const label =
      '<name>Höfle &amp; Co</name><description><![CDATA[<b>Foals</b><br>until June]]></description>';
    expect((await readPlaces(createKml(label + createPolygon(RING)))).areas).toEqual([
      {
        name: 'Höfle & Co',
        note: 'Foals until June',
        shape: { type: 'polygon', corners: CORNERS },
      },
    ]);
  });

  test('spaces around the commas are accepted', async () => {
    const { areas } = await readPlaces(
      createKml(createPolygon(`\n ${RING.replaceAll(',', ' , ')}\n`))
    );
    expect(areas).toMatchObject([{ shape: { corners: CORNERS } }]);
  });

  test('a point is a point, unless it labels a polygon', async () => {
    expect((await readPlaces(createKml(POINT))).points).toMatchObject([
      { position: { lat: 47.9, lon: 11.3 } },
    ]);
    expect(
      (await readPlaces(createKml(`<MultiGeometry>${POINT}${createPolygon(RING)}</MultiGeometry>`)))
        .points
    ).toEqual([]);
  });

  test('a closed line is an area, and an open one is counted', async () => {
    const lines = [RING, '11,47 11.1,47'].map(
      (line) => `<LineString><coordinates>${line}</coordinates></LineString>`
    );
    expect(await readPlaces(createKml(lines.join('')))).toMatchObject({
      areas: [{}],
      openLineCount: 1,
    });
  });

  test('a very long outline is simplified', async () => {
    const ring = createCircleRing({ lat: 47.8, lon: 11.2 }, 2000, 5000).map(
      ({ lat, lon }) => `${lon},${lat}`
    );
    const [area] = (await readPlaces(createKml(createPolygon(ring.join(' '))))).areas;
    const cornerCount = area?.shape.type === 'polygon' ? area.shape.corners.length : 0;
    expect(cornerCount).toBeGreaterThan(50);
    expect(cornerCount).toBeLessThanOrEqual(MAX_CORNER_COUNT);
  });

  test.each(['11,3,47,9', '11.3,97.9', '11.3', 'east,north'])(
    'the position %s is refused with its line',
    async (value) => {
      expect(await readFailure(createKml(POINT.replace('11.3,47.9', value)))).toEqual({
        cause: 'invalidPosition',
        lineNumber: 2,
        value,
      });
    }
  );
});

describe('GPX', () => {
  test('a waypoint is a point', async () => {
    expect(
      (await readPlaces('<gpx><wpt lat="47.9" lon="11.3"><name>Launch</name></wpt></gpx>')).points
    ).toEqual([{ name: 'Launch', note: '', position: { lat: 47.9, lon: 11.3 } }]);
  });

  test('a waypoint with a proximity alarm is a circle', async () => {
    const extension =
      '<extensions><gpxx:WaypointExtension><gpxx:Proximity>250</gpxx:Proximity></gpxx:WaypointExtension></extensions>';
    expect(
      (await readPlaces(`<gpx><wpt lat="47.9" lon="11.3">${extension}</wpt></gpx>`)).areas
    ).toMatchObject([{ shape: { type: 'circle', radiusM: 250 } }]);
  });

  test('a closed track is an area', async () => {
    const points = [...CORNERS, ...CORNERS.slice(0, 1)].map(
      ({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`
    );
    expect(
      (
        await readPlaces(
          `<gpx><trk><name>Farm</name><trkseg>${points.join('')}</trkseg></trk></gpx>`
        )
      ).areas
    ).toMatchObject([{ name: 'Farm', shape: { corners: CORNERS } }]);
  });

  test('a missing latitude is not the equator', async () => {
    expect(await readFailure('<gpx><wpt lon="11.3"/></gpx>')).toMatchObject({
      cause: 'invalidPosition',
    });
  });
});

describe('KMZ', () => {
  test('gives the result of its KML file', async () => {
    const kml = createKml(createPolygon(RING));
    const archive = zipSync({
      'doc.kml': strToU8(kml),
      '__MACOSX/._doc.kml': Uint8Array.of(0, 5),
      'files/icon.png': Uint8Array.of(137),
    });
    expect(await readPlaces(archive)).toEqual(await readPlaces(kml));
  });

  test('that inflates beyond the limit is refused', async () => {
    expect(await readFailure(zipSync({ 'doc.kml': new Uint8Array(11 * 1024 * 1024) }))).toEqual({
      cause: 'tooLarge',
    });
  });

  test('that is cut short is refused', async () => {
    expect(
      await readFailure(zipSync({ 'doc.kml': strToU8(createKml(POINT)) }).subarray(0, 60))
    ).toEqual({ cause: 'damagedArchive' });
  });
});

describe('encodings', () => {
  const kml = createKml(`<name>Höfle</name>${POINT}`);

  test('a byte order mark and a declared ISO 8859-1 give the same result', async () => {
    const expected = await readPlaces(kml);
    expect(await readPlaces(`\uFEFF${kml}`)).toEqual(expected);
    expect(
      await readPlaces(Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${kml}`, 'latin1'))
    ).toEqual(expected);
  });

  test.each(['latin1', 'utf16le'] as const)('undeclared %s is refused', async (encoding) => {
    expect(await readFailure(Buffer.from(kml, encoding))).toEqual({ cause: 'encoding' });
  });
});

test.each([
  ['empty', ' \n'],
  ['unknownFormat', 'name,lat,lon'],
  ['unknownFormat', '<html></html>'],
  ['damaged', '<kml><Placemark>'],
  ['noPlaces', '<kml><NetworkLink/></kml>'],
  ['tooMany', `<gpx>${'<wpt lat="1" lon="1"/>'.repeat(3001)}</gpx>`],
])('the cause %s is named', async (cause, content) => {
  expect(await readFailure(content)).toMatchObject({ cause });
});
