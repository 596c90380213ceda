import { z } from 'zod';

import { isHazardWarning, type Warning, WARNING_SEVERITIES } from './warning';
import { compareSeverities, compareWarnings } from './warning-priority';

/** A condition that hovers at its threshold sounds again only after it has eased for this long. */
const REARM_DELAY_MS = 20_000;

/** What the pilot has already been told about one hazard or condition. */
export const alertRecordSchema = z.object({
  id: z.string(),
  severity: z.enum(WARNING_SEVERITIES),
  /** When the condition last held at `severity`. */
  seenAtMs: z.number(),
  isAcknowledged: z.boolean(),
});
export type AlertRecord = Readonly<z.infer<typeof alertRecordSchema>>;

export interface WarningList {
  /** The warnings to show: current, not acknowledged, most urgent first. */
  readonly visible: readonly Warning[];
  readonly records: readonly AlertRecord[];
}

export interface RaisedWarning {
  readonly warning: Warning;
  /** False for a new warning; true for a known one whose severity rose. */
  readonly isWorsened: boolean;
}

export const EMPTY_WARNING_LIST: WarningList = { visible: [], records: [] };

function refreshRecord(record: AlertRecord, warning: Warning, timeMs: number): AlertRecord {
  const isRecent = timeMs - record.seenAtMs < REARM_DELAY_MS;
  if (warning.severity !== record.severity && isRecent) return record;
  return { ...record, severity: warning.severity, seenAtMs: timeMs };
}

/**
 * Replaces the list's content with `conditions`, which must hold every warning that applies now.
 * `raised` holds those to announce, most urgent first. Hazards are left out on the ground.
 */
export function updateWarningList(
  list: WarningList,
  conditions: readonly Warning[],
  { timeMs, isAirborne }: { readonly timeMs: number; readonly isAirborne: boolean }
): { readonly list: WarningList; readonly raised: readonly RaisedWarning[] } {
  if (conditions.length === 0 && list.records.length === 0) return { list, raised: [] };

  const previousRecords = new Map(list.records.map((record) => [record.id, record]));
  const records = new Map<string, AlertRecord>();
  const visible: Warning[] = [];
  const raised: RaisedWarning[] = [];
  const applicable = conditions.filter((warning) => isAirborne || !isHazardWarning(warning));
  for (const warning of applicable.sort(compareWarnings)) {
    const { id, severity } = warning;
    if (records.has(id)) continue;
    const previous = previousRecords.get(id);
    const isKnown = previous !== undefined && compareSeverities(severity, previous.severity) <= 0;
    const record = isKnown
      ? refreshRecord(previous, warning, timeMs)
      : { id, severity, seenAtMs: timeMs, isAcknowledged: false };
    records.set(id, record);
    if (!isKnown) raised.push({ warning, isWorsened: previous !== undefined });
    if (!record.isAcknowledged) visible.push(warning);
  }
  for (const record of list.records) {
    const isRecent = timeMs - record.seenAtMs < REARM_DELAY_MS;
    if (isRecent && !records.has(record.id)) records.set(record.id, record);
  }
  return { list: { visible, records: [...records.values()] }, raised };
}

/** Hides one warning until its severity rises, or until it clears and comes back. */
export function acknowledgeWarning(list: WarningList, warningId: string): WarningList {
  const shown = list.visible.find((warning) => warning.id === warningId);
  if (!shown) return list;
  return {
    visible: list.visible.filter((warning) => warning !== shown),
    records: list.records.map((record) =>
      record.id === warningId
        ? { ...record, severity: shown.severity, isAcknowledged: true }
        : record
    ),
  };
}
