import type { Detection } from '@/features/flight/domain/detection/detection-state';
import { MAX_FIX_INTERVAL_MS } from '@/features/flight/domain/detection/motion-history';
import type { Warning } from '@/features/warnings/domain/warning';
import type { Qnh } from '@/features/weather/domain/qnh/qnh';

/** Returns the warnings about the instruments themselves. */
export function evaluateSystemWarnings(detection: Detection, qnh: Qnh, timeMs: number): Warning[] {
  const warnings: Warning[] = [];
  if (detection.phase === 'airborne' && timeMs - detection.lastFixAtMs >= MAX_FIX_INTERVAL_MS) {
    const { lastFixAtMs } = detection;
    warnings.push({ kind: 'gpsLost', id: 'gpsLost', severity: 'warning', lastFixAtMs });
  }
  if (qnh.source === 'manual' && qnh.conflictingReport) {
    warnings.push({
      kind: 'qnhMismatch',
      id: `qnhMismatch:${qnh.updatedAtMs}`,
      severity: 'caution',
      enteredHpa: qnh.hpa,
      reportedHpa: qnh.conflictingReport.hpa,
      stationId: qnh.conflictingReport.stationId,
    });
  }
  return warnings;
}
