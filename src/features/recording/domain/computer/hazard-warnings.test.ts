import { createReportedQnh, FlightScript } from '@dev/flight-scripts/flight-script';
import {
  createAirspace,
  createFlightLevel,
  createPowerLine,
  createSquare,
  type Hazards,
  indexHazards,
} from '@dev/hazard-samples/hazard-builders';

import { FALLBACK_QNH } from '@/features/weather/domain/qnh/qnh';

function armWithHazards(hazards: Hazards): FlightScript {
  const script = new FlightScript();
  script.inputs = { ...script.inputs, hazards: indexHazards(hazards) };
  return script.arm();
}

test('hazards are silent on the ground', () => {
  const script = armWithHazards({
    obstacles: [createPowerLine(100)],
    airspaces: [createAirspace()],
  });
  expect(script.wait(30).state.warnings.visible).toEqual([]);
});

test('hazards are silent on the drive to the launch site', () => {
  const script = armWithHazards({
    airspaces: [createAirspace({ rings: [createSquare(0, 0, 5000)] })],
  });

  script.wait(60).driveUphill();

  expect(script.state).toMatchObject({ phase: 'airborne', warnings: { visible: [] } });
});

test('an acknowledged obstacle warns again when the path meets it within 60 s', () => {
  const script = armWithHazards({ obstacles: [createPowerLine(450)] });
  script
    .move({ durationS: 50, speedMps: 3, trackDeg: 0, climbMps: 1 })
    .move({ durationS: 20, speedMps: 3, trackDeg: 0 });
  expect(script.state.warnings.visible).toMatchObject([{ severity: 'warning' }]);

  script.apply({ type: 'acknowledgeWarning', timeMs: script.timeMs, warningId: 'obstacle:line' });
  expect(script.move({ durationS: 30, speedMps: 3 }).state.warnings.visible).toEqual([]);

  script.move({ durationS: 70, speedMps: 3 });
  expect(script.state.warnings.visible).toMatchObject([{ severity: 'serious' }]);
});

test('obstacles use the GPS altitude when a wrong QNH makes the altimeter read higher', () => {
  const script = armWithHazards({ obstacles: [createPowerLine(300)] });
  script.inputs = { ...script.inputs, qnh: createReportedQnh(1030) };
  script.move({ durationS: 100, speedMps: 3, trackDeg: 0, climbMps: 1 });

  expect(script.state.flightState?.altitudeAglM).toBeGreaterThan(200);
  expect(script.state.warnings.visible).toMatchObject([{ kind: 'obstacle' }]);
});

test('without a QNH, a flight level is still compared with the pressure altitude', () => {
  const floorAt884M = createAirspace({
    lower: createFlightLevel(29),
    rings: [createSquare(0, 0, 5000)],
  });
  const script = armWithHazards({ airspaces: [floorAt884M] });
  script.inputs = { ...script.inputs, qnh: FALLBACK_QNH };
  script.move({ durationS: 150, speedMps: 3, climbMps: 2 }, (fix) => ({
    ...fix,
    altitudeMslM: script.altitudeMslM - 150,
  }));

  expect(script.state.warnings.visible).toMatchObject([{ isInside: true }]);
});

test('a conflict comes before an airspace in the list', () => {
  const script = armWithHazards({
    obstacles: [createPowerLine(250)],
    airspaces: [createAirspace()],
  });
  script.move({ durationS: 40, speedMps: 3, climbMps: 0.6 });
  expect(script.state.warnings.visible.map(({ kind }) => kind)).toEqual(['obstacle', 'airspace']);
});
