import { evaluateGasAlarms } from '@/features/balloons/domain/gas/gas-alarms';
import type { GasLedger } from '@/features/balloons/domain/gas/gas-ledger';
import type { Detection } from '@/features/flight/domain/detection/detection-state';
import type { Warning } from '@/features/warnings/domain/warning';

/** The alarms hold through an intermediate landing, so that the next leg does not repeat them. */
export function evaluateGas(
  ledger: GasLedger | undefined,
  detection: Detection,
  timeMs: number
): Warning[] {
  if (!ledger) return [];
  if (detection.phase === 'airborne') return evaluateGasAlarms(ledger, timeMs);
  return detection.phase === 'landed' ? evaluateGasAlarms(ledger, detection.landingAtMs) : [];
}
