import type { PlatformServices } from '@/core/platform/platform-services';
import type { Formatter } from '@/core/units/formatter';
import { describeWarning } from '@/features/warnings/presentation/describe-warning';

import { listGasDeadlines } from '../domain/gas/gas-alarms';
import type { GasLedger } from '../domain/gas/gas-ledger';

interface LedgerChange {
  readonly previous: GasLedger | null;
  readonly current: GasLedger | null;
}

/**
 * Hands the coming alarms to the system, which posts them even if the app has been terminated.
 * Each has its warning's id, so a running app replaces it instead of posting a second one.
 */
export function scheduleGasAlarms(
  { notifications, clock }: Pick<PlatformServices, 'notifications' | 'clock'>,
  format: Formatter,
  { previous, current }: LedgerChange
): void {
  const listUpcoming = (ledger: GasLedger | null) =>
    ledger ? listGasDeadlines(ledger).filter(({ timeMs }) => timeMs > clock.nowMs()) : [];

  for (const { warning } of listUpcoming(previous)) void notifications.cancel(warning.id);
  for (const { warning, timeMs } of listUpcoming(current)) {
    const { title, detail } = describeWarning(warning, format);
    void notifications.schedule({ id: warning.id, title, body: detail, channel: 'alarm' }, timeMs);
  }
}
