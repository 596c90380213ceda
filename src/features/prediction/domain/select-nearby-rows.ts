import type { Steering, SteeringRow } from './compute-steering';

/** Returns at most `rowCount` consecutive rows centred on the own altitude, lowest first. */
export function selectNearbyRows(
  { rows, ownRowIndex }: Pick<Steering, 'rows' | 'ownRowIndex'>,
  rowCount: number
): SteeringRow[] {
  const centredIndex = Math.round((ownRowIndex ?? 0) - (rowCount - 1) / 2);
  const startIndex = Math.max(0, Math.min(centredIndex, rows.length - rowCount));
  return rows.slice(startIndex, startIndex + rowCount);
}
