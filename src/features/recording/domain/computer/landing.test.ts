import { FlightScript } from '@dev/flight-scripts/flight-script';

import { computeDistanceM } from '@/core/geo/great-circle';

const TRACK_FILE = { hasBarometer: false, hasTerrain: false, hasDoppler: false };
const DEVICES = [
  { name: 'a phone', options: {} },
  { name: 'a phone without a barometer', options: { hasBarometer: false } },
  { name: 'a phone without terrain', options: { hasTerrain: false } },
  { name: 'a track file', options: TRACK_FILE },
];

describe.each(DEVICES)('landing with $name', ({ options }) => {
  const createAloft = () => new FlightScript(options).arm().wait(90).climb();
  const createLanded = () => createAloft().descend().wait(70);

  it('saves 25 s at 3 m/s after 70 s at rest', () => {
    const script = new FlightScript(options).arm().move({ durationS: 25, speedMps: 3 }).wait(70);
    expect(script.flights).toHaveLength(1);
  });

  it('is still airborne after 50 s at rest', () => {
    expect(createAloft().descend().wait(50).state.phase).toBe('airborne');
  });

  it('backdates the landing to the end of the movement', () => {
    const script = createAloft().descend();
    const touchdownMs = script.timeMs;
    const [flight] = script.wait(70).flights;
    expect(Math.abs(flight!.landingAtMs - touchdownMs)).toBeLessThanOrEqual(10_000);
  });

  it('is still airborne after 90 s at 0.2 m/s, 300 m up', () => {
    expect(createAloft().move({ durationS: 90, speedMps: 0.2 }).state.phase).toBe('airborne');
  });

  it('is still airborne in a slow vertical descent near the ground', () => {
    const script = createAloft()
      .move({ durationS: 170, speedMps: 3, climbMps: -1.5 })
      .move({ durationS: 140, climbMps: -0.3 });
    expect(script.state.phase).toBe('airborne');
  });

  it('saves the flight after 10 motionless minutes at any height', () => {
    const script = createAloft();
    const stopMs = script.timeMs;
    const [flight] = script.wait(620).flights;
    expect(Math.abs(flight!.landingAtMs - stopMs)).toBeLessThanOrEqual(10_000);
  });

  it('does not take a gap in the fixes for a landing', () => {
    const script = createAloft()
      .descend()
      .move({ durationS: 90 }, () => null)
      .wait(5);
    expect(script.state.phase).toBe('airborne');
  });

  it('does not take 45 s of stale fixes for a landing', () => {
    const script = createAloft().move({ durationS: 180, speedMps: 3, climbMps: -1.5 });
    const stale = { ...script.position, altitudeMslM: script.altitudeMslM, speedMps: 0 };
    script
      .move({ durationS: 45, speedMps: 2 }, (fix) => ({ ...fix, ...stale }))
      .move({ durationS: 60, speedMps: 2 });
    expect(script.flights).toEqual([]);
  });

  it('continues the flight after a new liftoff and counts the landing', () => {
    const script = createLanded().wait(600).climb().descend().wait(70);
    expect(script.flights).toMatchObject([{ landingCount: 2 }]);
  });

  it('records no point twice across an intermediate landing', () => {
    const [flight] = createLanded().climb().stop().flights;
    const timesMs = flight!.points.map((point) => point.timeMs);
    expect(timesMs).toEqual([...new Set(timesMs)].sort());
  });

  it('ignores a drive after the landing', () => {
    const script = createLanded();
    const { flights } = script;
    expect(script.wait(600).driveUphill().driveUphill().stop().flights).toEqual(flights);
  });

  it('ignores a walk uphill after the landing', () => {
    const script = createLanded().move({
      durationS: 900,
      speedMps: 1.1,
      climbMps: 0.12,
      isOnGround: true,
    });
    expect(script.events.map((event) => event.type)).not.toContain('flightContinued');
  });

  it('stops listening 60 minutes after the landing', () => {
    const script = createLanded();
    script.apply({ type: 'tick', timeMs: script.timeMs + 3_600_000 });
    expect(script.events.at(-1)).toEqual({ type: 'listeningEnded', cause: 'timeout' });
  });

  it('saves the flight at the last fix when stopped in the air', () => {
    const script = createAloft().stop();
    expect(script.flights).toMatchObject([{ landingAtMs: script.timeMs }]);
  });
});

describe('landing above the takeoff, without terrain', () => {
  const createOnHill = () =>
    new FlightScript(TRACK_FILE).arm().wait(90).climb().move({ durationS: 60, speedMps: 3 });

  it('is backdated when the recording stops', () => {
    const script = createOnHill();
    const touchdownMs = script.timeMs;
    const [flight] = script.wait(120).stop().flights;
    expect(Math.abs(flight!.landingAtMs - touchdownMs)).toBeLessThanOrEqual(10_000);
  });

  it('is confirmed by driving away', () => {
    const script = createOnHill();
    const touchdownMs = script.timeMs;
    const [flight] = script.wait(300).driveUphill().flights;
    expect(Math.abs(flight!.landingAtMs - touchdownMs)).toBeLessThanOrEqual(10_000);
  });
});

it('lands when the barometer says aloft and GPS says on the ground', () => {
  const script = new FlightScript().arm().wait(90).climb();
  script.move({ durationS: 150, speedMps: 3, climbMps: -1.5 });
  script.move({ durationS: 70 }, (fix) => ({ ...fix, altitudeMslM: 600 }));
  expect(script.state.phase).toBe('landed');
});

it('ends the track where the balloon stopped', () => {
  const script = new FlightScript().arm().wait(90).climb().descend().wait(70);
  expect(computeDistanceM(script.flights[0]!.points.at(-1)!, script.position)).toBeLessThan(10);
});

it('logs 23:30 to 00:45 UTC as one flight of 75 minutes', () => {
  const script = new FlightScript({ startMs: Date.UTC(2026, 5, 1, 23, 28) }).arm().wait(120);
  script.climb().move({ durationS: 4150, speedMps: 3 }).descend().wait(70);
  const durationsMin = script.flights.map((flight) =>
    Math.round((flight.landingAtMs - flight.takeoffAtMs) / 60_000)
  );
  expect(durationsMin).toEqual([75]);
});

describe('a stop of 30 s near the ground', () => {
  const touchDown = () => new FlightScript().arm().wait(60).climb().descend();

  it('is the landing when a vehicle drives away from it', () => {
    const script = touchDown();
    const touchdownAtMs = script.timeMs;

    script.wait(30).driveUphill().wait(90);

    expect(script.flights).toHaveLength(1);
    expect(Math.abs(script.flights[0]!.landingAtMs - touchdownAtMs)).toBeLessThanOrEqual(20_000);
  });

  it('is no landing when the balloon climbs away from it', () => {
    const script = touchDown().wait(30).climb();

    expect(script.events.filter(({ type }) => type === 'landed')).toEqual([]);
  });
});
