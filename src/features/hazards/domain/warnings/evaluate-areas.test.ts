import {
  createAglLimit,
  createAirspace,
  createFlightLevel,
  createMotion,
  createMslLimit,
  createPosition,
  createSquare,
  indexHazards,
} from '@dev/hazard-samples/hazard-builders';

import { createVelocity } from '@/core/geo/local-projection';

import { type Airspace, resolveBand } from '../airspace';
import type { SensitiveArea } from '../sensitive-area';
import { evaluateAirspaces, evaluateSensitiveAreas } from './evaluate-areas';
import type { OwnMotion } from './own-motion';

const EASTWARD = { velocity: createVelocity(90, 5) };

function listWarnings(own: OwnMotion, changes: Partial<Airspace> = {}) {
  const { airspaces } = indexHazards({ airspaces: [createAirspace(changes)] });
  return evaluateAirspaces(own, airspaces, () => own.groundElevationM);
}

describe('limits', () => {
  test('a floor of FL65 at QNH 993 is 1818 m MSL, and 1850 m is inside', () => {
    const lower = createFlightLevel(65);
    const band = resolveBand(createAirspace({ lower }), { qnhHpa: 993, groundElevationM: 0 });
    expect(band.floorMslM).toBeCloseTo(1818, 0);
    expect(listWarnings(createMotion(1850, { qnhHpa: 993 }), { lower })).toMatchObject([
      { isInside: true, severity: 'warning' },
    ]);
    expect(listWarnings(createMotion(1850), { lower })).toEqual([]);
  });

  test('a ceiling of 1000 ft AGL over 800 m terrain is 1104.8 m MSL', () => {
    const band = resolveBand(createAirspace({ upper: createAglLimit(1000) }), {
      qnhHpa: 1013.25,
      groundElevationM: 800,
    });
    expect(band.ceilingMslM).toBeCloseTo(1104.8, 5);
  });

  test('the higher of two floors applies', () => {
    const airspace = createAirspace({
      lower: createMslLimit(3000),
      secondLower: createAglLimit(1000),
    });
    expect(resolveBand(airspace, { qnhHpa: 1013.25, groundElevationM: 100 }).floorMslM).toBeCloseTo(
      914.4
    );
    expect(resolveBand(airspace, { qnhHpa: 1013.25, groundElevationM: 800 }).floorMslM).toBeCloseTo(
      1104.8
    );
  });

  test('a ceiling above unknown terrain warns, marked as estimated', () => {
    expect(
      listWarnings(createMotion(2000, { groundElevationM: null }), { upper: createAglLimit(1000) })
    ).toMatchObject([{ isHeightEstimated: true }]);
  });

  test('an unknown own altitude warns', () => {
    expect(listWarnings(createMotion(null), { lower: createFlightLevel(65) })).toHaveLength(1);
  });
});

describe('which airspaces warn', () => {
  test.each(['A', 'B', 'C', 'D'] as const)('class %s warns', (airspaceClass) => {
    expect(listWarnings(createMotion(500), { class: airspaceClass })).toMatchObject([
      { designation: airspaceClass },
    ]);
  });

  test.each(['ctr', 'tmz', 'rmz', 'restricted', 'danger', 'prohibited'] as const)(
    'type %s warns in class G',
    (type) => {
      expect(listWarnings(createMotion(500), { class: 'G', type })).toHaveLength(1);
    }
  );

  test.each(['E', 'F', 'G'] as const)('class %s does not warn', (airspaceClass) => {
    expect(listWarnings(createMotion(500), { class: airspaceClass })).toEqual([]);
  });

  test.each(['fir', 'fis'] as const)('a %s sector does not warn, even in class C', (type) => {
    expect(listWarnings(createMotion(500), { class: 'C', type })).toEqual([]);
  });
});

describe('predicted entry', () => {
  test('at 1200 ft, descending 2 m/s, a zone up to 1000 ft is entered in 30 s', () => {
    const [warning] = listWarnings(createMotion(365.76, { verticalSpeedMps: -2 }), {
      upper: createMslLimit(1000),
    });
    expect(warning?.isInside).toBe(false);
    expect(warning?.timeToConflictS).toBeCloseTo(30.48);
    expect(warning?.heightDifferenceM).toBeCloseTo(-60.96);
  });

  test('a climb towards a floor warns', () => {
    const [warning] = listWarnings(createMotion(609.6, { verticalSpeedMps: 2 }), {
      lower: createMslLimit(3000),
    });
    expect(warning?.timeToConflictS).toBeCloseTo(152.4);
  });

  test('a boundary 290 s ahead warns with its distance and direction', () => {
    const [warning] = listWarnings(createMotion(500, EASTWARD), {
      rings: [createSquare(2450, 0, 1000)],
    });
    expect(warning).toMatchObject({ severity: 'caution', bearingDeg: 90 });
    expect(warning?.distanceM).toBeCloseTo(1450);
    expect(warning?.timeToConflictS).toBeCloseTo(290);
  });

  test('a boundary 310 s ahead does not warn', () => {
    expect(
      listWarnings(createMotion(500, EASTWARD), { rings: [createSquare(2550, 0, 1000)] })
    ).toEqual([]);
  });

  test('a path that passes beside the zone does not warn', () => {
    expect(
      listWarnings(createMotion(500, EASTWARD), { rings: [createSquare(500, 1100, 1000)] })
    ).toEqual([]);
  });

  test('a climb that reaches the floor only after leaving the zone does not warn', () => {
    expect(
      listWarnings(createMotion(660, { ...EASTWARD, verticalSpeedMps: 1 }), {
        lower: createMslLimit(3000),
      })
    ).toEqual([]);
  });

  test('a steep descent does not hide a zone ahead that begins at the surface', () => {
    expect(
      listWarnings(createMotion(200, { ...EASTWARD, verticalSpeedMps: -4 }), {
        rings: [createSquare(2000, 0, 1000)],
      })
    ).toHaveLength(1);
  });

  test('a hole is outside, and leaving it is an entry', () => {
    const rings = [createSquare(0, 0, 5000), createSquare(0, 0, 500)];
    expect(listWarnings(createMotion(500), { rings })).toEqual([]);
    expect(listWarnings(createMotion(500, EASTWARD), { rings })[0]?.timeToConflictS).toBeCloseTo(
      100
    );
  });

  test('a zone across the antimeridian warns on both sides', () => {
    const rings = [
      [
        { lat: -17, lon: 179.9 },
        { lat: -17, lon: -179.9 },
        { lat: -16, lon: -179.9 },
        { lat: -16, lon: 179.9 },
      ],
    ];
    for (const lon of [179.95, -179.95]) {
      expect(
        listWarnings(createMotion(500, { position: { lat: -16.5, lon } }), { rings })
      ).toMatchObject([{ isInside: true }]);
    }
  });
});

describe('sensitive areas', () => {
  function evaluateArea(own: OwnMotion, changes: Partial<SensitiveArea> = {}) {
    const area: SensitiveArea = {
      id: 'farm',
      name: 'Farm',
      shape: { type: 'circle', center: createPosition(800), radiusM: 300 },
      minimumHeightAglM: 300,
      isLandingProhibited: false,
      note: '',
      ...changes,
    };
    return evaluateSensitiveAreas(
      own,
      indexHazards({ sensitiveAreas: [area] }).sensitiveAreas,
      () => 800
    );
  }

  test('an approach below the minimum height warns', () => {
    expect(evaluateArea(createMotion(1090, EASTWARD))[0]?.timeToConflictS).toBeCloseTo(100, 0);
  });

  test('an approach above the minimum height does not warn', () => {
    expect(evaluateArea(createMotion(1110, EASTWARD))).toEqual([]);
  });

  test('a no-landing area without a minimum height warns near the ground', () => {
    const changes = { minimumHeightAglM: 0, isLandingProhibited: true };
    expect(evaluateArea(createMotion(830, EASTWARD), changes)).toMatchObject([
      { isLandingProhibited: true },
    ]);
    expect(evaluateArea(createMotion(900, EASTWARD), changes)).toEqual([]);
  });
});
