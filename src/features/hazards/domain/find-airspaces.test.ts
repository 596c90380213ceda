import {
  createAirspace,
  createFlightLevel,
  createMslLimit,
  createSquare,
  indexHazards,
  ORIGIN,
} from '@dev/hazard-samples/hazard-builders';

import type { Airspace } from './airspace';
import { findFisStation, listAreasAt, stackAirspaces } from './find-airspaces';
import { outlineAirspaces } from './hazard-index';

const DATUM = { qnhHpa: 1013.25, groundElevationM: 0 };
const createSector = (mhz: string, changes: Partial<Airspace>) =>
  createAirspace({ id: mhz, type: 'fis', frequencies: [{ mhz, name: '' }], ...changes });
const findStation = (sectors: Airspace[], altitudeMslM = 500) =>
  findFisStation(outlineAirspaces(sectors), ORIGIN, altitudeMslM, DATUM);

test('the stack holds the airspaces over the point, from the ground up', () => {
  const { airspaces } = indexHazards({
    airspaces: [
      createAirspace({ id: 'upper', lower: createFlightLevel(65) }),
      createAirspace({ id: 'elsewhere', rings: [createSquare(5000, 0, 1000)] }),
      createAirspace({ id: 'surface' }),
      createAirspace({ id: 'middle', lower: createMslLimit(2500) }),
    ],
  });
  const stack = stackAirspaces(listAreasAt(airspaces, ORIGIN), DATUM);
  expect(stack.map(({ airspace }) => airspace.id)).toEqual(['surface', 'middle', 'upper']);
});

test('the FIS station is that of the sector around the position', () => {
  const sectors = [
    createSector('120.650', { rings: [createSquare(600, 0, 500)] }),
    createSector('126.950', { rings: [createSquare(0, 0, 50_000)] }),
  ];
  expect(findStation(sectors)).toMatchObject({ mhz: '126.950', isInside: true });
});

test('of two stacked sectors, the one at the altitude is chosen', () => {
  const sectors = [
    createSector('120.650', { upper: createFlightLevel(50) }),
    createSector('126.950', { lower: createFlightLevel(50) }),
  ];
  expect([500, 2000].map((altitudeM) => findStation(sectors, altitudeM)?.mhz)).toEqual([
    '120.650',
    '126.950',
  ]);
});

test('outside every sector, the nearest is chosen', () => {
  const sectors = [
    createSector('120.650', { rings: [createSquare(9000, 0, 1000)] }),
    createSector('126.950', { rings: [createSquare(-55_000, 0, 50_000)] }),
  ];
  expect(findStation(sectors)).toMatchObject({ mhz: '126.950', isInside: false });
});

test('without a sector there is no station', () => {
  expect(findStation([])).toBeNull();
});
