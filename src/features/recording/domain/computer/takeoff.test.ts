import { FlightScript } from '@dev/flight-scripts/flight-script';

import { offsetPosition } from '@/core/geo/local-projection';

const DEVICES = [
  { name: 'a phone', options: {} },
  { name: 'a phone without a barometer', options: { hasBarometer: false } },
  { name: 'a track file', options: { hasBarometer: false, hasTerrain: false, hasDoppler: false } },
];

describe.each(DEVICES)('takeoff with $name', ({ options }) => {
  const createArmed = () => new FlightScript(options).arm();

  it('is airborne after 25 s at 3 m/s from the first fix', () => {
    expect(createArmed().move({ durationS: 25, speedMps: 3 }).state.phase).toBe('airborne');
  });

  it('is airborne after 25 s at 3 m/s from rest', () => {
    const script = createArmed().wait(90).move({ durationS: 25, speedMps: 3 });
    expect(script.state.phase).toBe('airborne');
  });

  it('stays armed after 14 s at 3 m/s', () => {
    const script = createArmed().wait(90).move({ durationS: 14, speedMps: 3 }).wait(60);
    expect(script.events).toEqual([]);
  });

  it('stays armed at walking speed', () => {
    expect(createArmed().move({ durationS: 300, speedMps: 1.3 }).events).toEqual([]);
  });

  it('is airborne after 25 s of a vertical climb at 0.6 m/s', () => {
    const script = createArmed().wait(90).move({ durationS: 25, climbMps: 0.6 });
    expect(script.state.phase).toBe('airborne');
  });

  it('backdates a slow, calm climb to its start', () => {
    const script = createArmed().wait(200);
    const climbStartMs = script.timeMs;
    script.move({ durationS: 120, speedMps: 0.4, climbMps: 0.3 });
    expect(script.state.phase).toBe('airborne');
    expect(Math.abs(script.state.takeoffAtMs! - climbStartMs)).toBeLessThanOrEqual(20_000);
  });

  it('records each second from the takeoff once', () => {
    const [flight] = createArmed().wait(90).climb().stop().flights;
    const durationS = (flight!.landingAtMs - flight!.takeoffAtMs) / 1000;
    expect(flight!.points.map((point) => point.timeMs)).toEqual(
      Array.from({ length: durationS + 1 }, (_, index) => flight!.takeoffAtMs + index * 1000)
    );
  });

  it('backdates the takeoff across stale fixes', () => {
    const script = createArmed().wait(200);
    const startMs = script.timeMs;
    script.move({ durationS: 100, speedMps: 1.4 });
    const stale = { ...script.position, speedMps: 0 };
    script.move({ durationS: 25, speedMps: 1.4 }, (fix) => ({ ...fix, ...stale })).climb();
    expect(Math.abs(script.state.takeoffAtMs! - startMs)).toBeLessThanOrEqual(20_000);
  });

  it('stays armed after one fix 200 m away', () => {
    const script = createArmed()
      .wait(90)
      .move({ durationS: 1 }, (fix) => ({ ...fix, ...offsetPosition(fix, 200, 0) }))
      .wait(90);
    expect(script.events).toEqual([]);
  });

  it('stays armed when the GPS altitude jumps by 60 m', () => {
    const script = createArmed()
      .wait(200)
      .move({ durationS: 200 }, (fix) => ({ ...fix, altitudeMslM: 660 }));
    expect(script.events).toEqual([]);
  });

  it('stays armed while the position drifts after the first fix', () => {
    const script = createArmed();
    for (let elapsedS = 0; elapsedS < 25; elapsedS += 1) {
      const errorM = 4 * (25 - elapsedS);
      script.move({ durationS: 1 }, (fix) => ({
        ...fix,
        ...offsetPosition(fix, errorM, 0),
        altitudeMslM: 600 + errorM / 2,
      }));
    }
    expect(script.wait(200).events).toEqual([]);
  });

  it('starts no flight unless armed', () => {
    expect(new FlightScript(options).climb().events).toEqual([]);
  });

  it('marks a drive to the launch site as possible ground movement', () => {
    const script = createArmed().wait(90).driveUphill().wait(90);
    expect(script.flights).toMatchObject([{ isPossibleGroundMovement: true }]);
  });

  it('logs a drive with a stop once', () => {
    const script = createArmed().wait(90).driveUphill().wait(90).driveUphill().wait(90);
    expect(script.flights).toHaveLength(1);
  });

  it('starts a new flight two hours after a drive', () => {
    const script = createArmed().wait(90).driveUphill().wait(7200);
    const climbStartMs = script.timeMs;
    const [, flight] = script.climb().stop().flights;
    expect(flight!.isPossibleGroundMovement).toBe(false);
    expect(Math.abs(flight!.takeoffAtMs - climbStartMs)).toBeLessThanOrEqual(20_000);
  });
});
