import { FlightScript } from '@dev/flight-scripts/flight-script';

import { STORAGE_FAILURE_WARNING } from '@/features/warnings/domain/warning';

import {
  createCheckpoint,
  flightCheckpointSchema,
  restoreCheckpoint,
} from './flight-computer-state';

function restartComputer(script: FlightScript): FlightScript {
  const json = JSON.stringify(createCheckpoint(script.state));
  script.state = restoreCheckpoint(flightCheckpointSchema.parse(JSON.parse(json)));
  return script;
}

it('resumes a flight with its takeoff time', () => {
  const script = new FlightScript().arm().wait(90).climb();
  const { takeoffAtMs } = script.state;
  expect(restartComputer(script).descend().wait(70).flights).toMatchObject([{ takeoffAtMs }]);
});

it('keeps listening after a landing', () => {
  const script = restartComputer(new FlightScript().arm().wait(90).climb().descend().wait(70));
  expect(script.wait(60).climb().stop().flights).toMatchObject([{ landingCount: 2 }]);
});

it('ends a flight at its last fix when the app returns a day later on the ground', () => {
  const script = restartComputer(new FlightScript().arm().wait(90).climb());
  const lastFixMs = script.timeMs;
  script.timeMs += 86_400_000;
  script.altitudeMslM = script.groundElevationM;
  const [flight] = script.wait(70).flights;
  expect(Math.abs(flight!.landingAtMs - lastFixMs)).toBeLessThanOrEqual(10_000);
});

it('keeps an acknowledgement', () => {
  const script = new FlightScript();
  script.inputs = { ...script.inputs, externalWarnings: [STORAGE_FAILURE_WARNING] };
  script.wait(1);
  script.apply({ type: 'acknowledgeWarning', timeMs: script.timeMs, warningId: 'storageFailure' });
  expect(restartComputer(script).wait(1).state.warnings.visible).toEqual([]);
});
