import { createReportedQnh, FlightScript } from '@dev/flight-scripts/flight-script';

import { computeDistanceM } from '@/core/geo/great-circle';
import { offsetPosition } from '@/core/geo/local-projection';
import { FALLBACK_QNH } from '@/features/weather/domain/qnh/qnh';

describe('altitude', () => {
  it('comes from the barometer and the QNH', () => {
    const script = new FlightScript({ hasBarometer: false });
    script.inputs = { ...script.inputs, qnh: createReportedQnh(1030) };
    script.wait(1).apply({ type: 'pressure', timeMs: script.timeMs, pressureHpa: 900 });
    expect(script.state.flightState).toMatchObject({
      altitudeSource: 'barometer',
      altitudeMslM: expect.closeTo(1123.7, 1),
      pressureAltitudeM: expect.closeTo(988.7, 1),
    });
  });

  it('comes from GPS once the barometer has been silent for 5 s', () => {
    const script = new FlightScript().wait(10);
    script.hasBarometer = false;
    expect(script.wait(4).state.flightState?.altitudeSource).toBe('barometer');
    expect(script.wait(1).state.flightState?.altitudeSource).toBe('gps');
  });

  it('gives the height above the ground by GPS on the fallback QNH', () => {
    const script = new FlightScript();
    script.inputs = { ...script.inputs, qnh: FALLBACK_QNH };
    script.move({ durationS: 10 }, (fix) => ({ ...fix, altitudeMslM: 680 }));
    expect(script.state.flightState).toMatchObject({
      altitudeMslM: expect.closeTo(600, 1),
      altitudeAglM: 80,
    });
  });

  it('gives no height above unknown terrain', () => {
    expect(
      new FlightScript({ hasTerrain: false }).wait(1).state.flightState?.altitudeAglM
    ).toBeNull();
  });

  it('measures the height from the sea, not from its floor', () => {
    const script = new FlightScript();
    script.altitudeMslM = 300;
    script.groundElevationM = -80;
    expect(script.wait(1).state.flightState?.altitudeAglM).toBeCloseTo(300, 1);
  });
});

describe('vertical speed', () => {
  it('shows no climb when the QNH changes', () => {
    const script = new FlightScript().wait(30);
    script.inputs = { ...script.inputs, qnh: createReportedQnh(1030) };
    expect(script.wait(1).state.flightState?.verticalSpeedMps).toBeCloseTo(0, 2);
  });

  it('has no step when the barometer stops and returns', () => {
    const script = new FlightScript();
    const readVerticalSpeedsMps = (hasBarometer: boolean) => {
      script.hasBarometer = hasBarometer;
      return Array.from({ length: 20 }, () => {
        script.move({ durationS: 1, climbMps: 1 }, (fix) => ({
          ...fix,
          altitudeMslM: script.altitudeMslM + 70,
        }));
        return script.state.flightState?.verticalSpeedMps;
      });
    };
    readVerticalSpeedsMps(true);
    expect([...readVerticalSpeedsMps(false), ...readVerticalSpeedsMps(true)]).toEqual(
      Array(40).fill(expect.closeTo(1, 1))
    );
  });
});

describe('position', () => {
  it.each([
    { accuracyM: 30, isKept: true },
    { accuracyM: 31, isKept: false },
  ])('keeps a fix with accuracy $accuracyM m: $isKept', ({ accuracyM, isKept }) => {
    const script = new FlightScript().move({ durationS: 1 }, (fix) => ({ ...fix, accuracyM }));
    expect(script.state.flightState !== null).toBe(isKept);
  });

  it('ignores a fix that is older than the latest', () => {
    const script = new FlightScript().wait(10);
    const latestMs = script.timeMs;
    script.move({ durationS: 1 }, (fix) => ({ ...fix, timeMs: latestMs - 5000 }));
    expect(script.state.flightState?.fixAtMs).toBe(latestMs);
  });

  it('smooths fixes that alternate 6 m to each side', () => {
    const script = new FlightScript({ hasDoppler: false });
    script.move({ durationS: 60, speedMps: 3 }, (fix) => ({
      ...fix,
      ...offsetPosition(fix, 0, fix.timeMs % 2000 === 0 ? 6 : -6),
    }));
    expect(computeDistanceM(script.state.flightState!.position, script.position)).toBeLessThan(2);
  });

  it('follows a position that has jumped for good', () => {
    const script = new FlightScript().wait(30);
    script.position = offsetPosition(script.position, 500, 0);
    script.wait(3);
    expect(computeDistanceM(script.state.flightState!.position, script.position)).toBeLessThan(1);
  });

  it('holds the speed through stale fixes in the air', () => {
    const script = new FlightScript().arm().climb();
    const stale = { ...script.position, speedMps: 0, courseDeg: null };
    script.move({ durationS: 30, speedMps: 3 }, (fix) => ({ ...fix, ...stale }));
    expect(script.state.flightState).toMatchObject({
      groundSpeedMps: expect.closeTo(3, 1),
      isPositionStale: true,
    });
  });

  it('is stale after more than 10 s without a fix', () => {
    const script = new FlightScript().wait(1);
    expect(script.move({ durationS: 10 }, () => null).state.flightState?.isPositionStale).toBe(
      false
    );
    expect(script.move({ durationS: 1 }, () => null).state.flightState?.isPositionStale).toBe(true);
  });
});

describe('warnings', () => {
  const listKinds = (script: FlightScript) => script.state.warnings.visible.map(({ kind }) => kind);

  it('raises GPS lost after 30 s without a fix in flight', () => {
    const script = new FlightScript().arm().climb();
    expect(listKinds(script.move({ durationS: 29 }, () => null))).toEqual([]);
    expect(listKinds(script.move({ durationS: 1 }, () => null))).toEqual(['gpsLost']);
  });

  it('clears GPS lost and keeps one flight when fixes return after 90 s', () => {
    const script = new FlightScript().arm().climb();
    script.move({ durationS: 90, speedMps: 3 }, () => null).move({ durationS: 1, speedMps: 3 });
    expect(listKinds(script)).toEqual([]);
    expect(script.stop().flights).toHaveLength(1);
  });

  it('does not raise GPS lost on the ground', () => {
    const script = new FlightScript().arm().wait(5);
    expect(listKinds(script.move({ durationS: 60 }, () => null))).toEqual([]);
  });

  it('raises a caution when the entered QNH conflicts with a report', () => {
    const script = new FlightScript();
    const conflictingReport = { stationId: 'EDMO', hpa: 1015 };
    script.inputs = {
      ...script.inputs,
      qnh: { source: 'manual', hpa: 1020, updatedAtMs: 0, conflictingReport },
    };
    expect(script.wait(3).events).toMatchObject([
      { type: 'warningRaised', warning: { kind: 'qnhMismatch', severity: 'caution' } },
    ]);
  });
});
