import type { PlatformServices } from '@/core/platform/platform-services';
import type { Formatter } from '@/core/units/formatter';
import { SECOND_MS } from '@/core/units/time-format';
import { describeWarning } from '@/features/warnings/presentation/describe-warning';

import { listGasDeadlines } from '../domain/gas/gas-alarms';
import type { GasLedger } from '../domain/gas/gas-ledger';

/** Gives a running app the time to post the alarm itself, which replaces the scheduled one. */
const BACKUP_DELAY_MS = 10 * SECOND_MS;

interface LedgerChange {
  readonly previous: GasLedger | null;
  readonly current: GasLedger | null;
}

/** Hands the coming alarms to the system, which posts them even if the app has been terminated. */
export function scheduleGasAlarms(
  { notifications, clock }: Pick<PlatformServices, 'notifications' | 'clock'>,
  format: Formatter,
  { previous, current }: LedgerChange
): void {
  const listUpcoming = (ledger: GasLedger | null) =>
    (ledger ? listGasDeadlines(ledger) : [])
      .map(({ warning, timeMs }) => ({ warning, timeMs: timeMs + BACKUP_DELAY_MS }))
      .filter(({ timeMs }) => timeMs > clock.nowMs());

  for (const { warning } of listUpcoming(previous)) void notifications.cancel(warning.id);
  for (const { warning, timeMs } of listUpcoming(current)) {
    const { title, detail } = describeWarning(warning, format);
    void notifications.schedule({ id: warning.id, title, body: detail, channel: 'alarm' }, timeMs);
  }
}
