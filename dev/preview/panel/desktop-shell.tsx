import './desktop-shell.css';

import { useEffect, useRef, useState } from 'react';

import type { SimulatorControls } from '../../simulator/simulator-controls';
import { SimulatorPanel } from './simulator-panel';

const MIN_WINDOW_WIDTH = 900;
const POLL_INTERVAL_MS = 500;

/** `?frame=0` lets the app fill a wide window, as on a tablet. */
export function shouldShowDesktopShell(): boolean {
  const isFrameDisabled = new URLSearchParams(window.location.search).get('frame') === '0';
  return window.top === window && window.innerWidth >= MIN_WINDOW_WIDTH && !isFrameDisabled;
}

/** Runs the app in a phone-sized iframe, so that its window size and modals are a phone's. */
export function DesktopShell() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(window.location.href);
  const [device, setDevice] = useState<{ controls: SimulatorControls } | null>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      const appWindow = frame.current?.contentWindow;
      if (!appWindow?.crownlineSimulator) return;
      window.crownlineSimulator = appWindow.crownlineSimulator;
      window.history.replaceState(null, '', appWindow.location.href);
      // A new object each time, so that the panel shows the current values.
      setDevice({ controls: appWindow.crownlineSimulator });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="shell">
      <iframe ref={frame} className="phone" title="Crownline" src={initialUrl} />
      <aside className="panel">
        <h1>Simulator</h1>
        {device ? <SimulatorPanel controls={device.controls} /> : <p>Starting the app…</p>}
      </aside>
    </main>
  );
}
