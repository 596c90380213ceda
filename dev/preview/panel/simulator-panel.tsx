import { useState } from 'react';

import { LAUNCH_SITE } from '../../simulator/simulated-world';
import type { PermissionName, SimulatorControls } from '../../simulator/simulator-controls';
import { loadDeviceSettings } from '../storage/device-settings';
import { TeamSection } from './team-section';

const TIME_SCALES = [1, 10, 60];
const PERMISSION_LABELS: readonly [PermissionName, string][] = [
  ['location', 'Location'],
  ['microphone', 'Microphone'],
  ['notifications', 'Notifications'],
];

interface PanelProps {
  readonly controls: SimulatorControls;
}

interface SwitchRowProps {
  readonly label: string;
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

function SwitchRow({ label, isOn, onChange }: SwitchRowProps) {
  return (
    <label className="row">
      {label}
      <input type="checkbox" checked={isOn} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

function FlightSection({ controls }: PanelProps) {
  const [replayError, setReplayError] = useState('');
  const { lat, lon, altitudeMslM } = controls.getPosition();

  async function replayFile(file: File | undefined): Promise<void> {
    if (!file) return;
    setReplayError('');
    await controls.replayCsv(await file.text(), { timeScale: 60 });
  }

  function resetDevice(): void {
    controls.place(LAUNCH_SITE);
    controls.setClockOffset(0);
    window.location.reload();
  }

  return (
    <section>
      <p>
        {lat.toFixed(4)}°, {lon.toFixed(4)}° · {Math.round(altitudeMslM)} m
      </p>
      <p>Clock: {new Date(controls.getNowMs()).toLocaleTimeString()}</p>
      <h2>Flight</h2>
      <p>Start recording in the app, then fly.</p>
      <div className="buttons">
        {TIME_SCALES.map((timeScale) => (
          <button
            key={timeScale}
            className="primary"
            onClick={() => void controls.fly({ timeScale })}
          >
            Fly {timeScale}×
          </button>
        ))}
      </div>
      <div className="buttons">
        <button onClick={() => controls.stop()}>Stop</button>
        <label>
          Replay CSV
          <input
            type="file"
            accept=".csv"
            onChange={({ target }) =>
              void replayFile(target.files?.[0]).catch((error: Error) =>
                setReplayError(error.message)
              )
            }
          />
        </label>
        <button title="Back to the launch site and to real time" onClick={resetDevice}>
          Reset
        </button>
      </div>
      {replayError && <p role="alert">{replayError}</p>}
    </section>
  );
}

function DeviceSection({ controls }: PanelProps) {
  const settings = loadDeviceSettings();

  /** As on a phone, the user leaves the app for the system settings and then returns. */
  function changePermission(name: PermissionName, isGranted: boolean): void {
    controls.setForeground(false);
    controls.setPermission(name, isGranted ? 'granted' : 'denied');
    controls.setForeground(true);
  }

  return (
    <section>
      <h2>Phone</h2>
      <SwitchRow label="Network" isOn={settings.isOnline} onChange={controls.setOnline} />
      <SwitchRow
        label="GPS signal"
        isOn={settings.isGpsEnabled}
        onChange={controls.setGpsEnabled}
      />
      <SwitchRow
        label="Barometer"
        isOn={settings.isBarometerEnabled}
        onChange={controls.setBarometerEnabled}
      />
      <h2>Permissions</h2>
      {PERMISSION_LABELS.map(([name, label]) => (
        <SwitchRow
          key={name}
          label={label}
          isOn={settings.permissions[name] !== 'denied'}
          onChange={(isOn) => changePermission(name, isOn)}
        />
      ))}
    </section>
  );
}

export function SimulatorPanel({ controls }: PanelProps) {
  const { brightnessLevel, spokenTexts } = controls.getOutputs();
  return (
    <>
      <FlightSection controls={controls} />
      <TeamSection />
      <DeviceSection controls={controls} />
      {brightnessLevel !== null && <p>Screen brightness: {Math.round(brightnessLevel * 100)}%</p>}
      {spokenTexts.length > 0 && <p>Last spoken: “{spokenTexts.at(-1)}”</p>}
    </>
  );
}
