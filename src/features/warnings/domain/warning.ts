export const CONFLICT_LOOKAHEAD_S = 60;

/** `serious` is reserved for an obstacle or traffic conflict within `CONFLICT_LOOKAHEAD_S`. */
export const WARNING_SEVERITIES = ['caution', 'warning', 'serious'] as const;
export type WarningSeverity = (typeof WARNING_SEVERITIES)[number];

export type ObstacleType = 'powerLine' | 'cable' | 'windTurbine' | 'mast';
export type TrafficCategory = 'jet' | 'prop' | 'heli' | 'glider' | 'balloon' | 'unknown';

interface WarningBase {
  /** Identifies the hazard or condition across samples, for example `traffic:4b1a2c`. */
  readonly id: string;
  readonly severity: WarningSeverity;
}

interface HazardWarningBase extends WarningBase {
  readonly name: string | null;
  /** The horizontal distance to the hazard, or to the predicted entry into an area; 0 over it. */
  readonly distanceM: number;
  /** The true bearing to that point; null over an area. */
  readonly bearingDeg: number | null;
  /** The hazard's altitude (top, or nearest limit) less the own one; null when unknown. */
  readonly heightDifferenceM: number | null;
  /** The time until the predicted conflict or entry; null when none is predicted. */
  readonly timeToConflictS: number | null;
  /** Whether the height rests on a default value or on unknown terrain. */
  readonly isHeightEstimated: boolean;
}

export interface ObstacleWarning extends HazardWarningBase {
  readonly kind: 'obstacle';
  readonly obstacleType: ObstacleType;
}

export interface AirspaceWarning extends HazardWarningBase {
  readonly kind: 'airspace';
  /** The class or type as charts print it, for example `D`, `CTR` or `TMZ`. */
  readonly designation: string;
  readonly isInside: boolean;
}

export interface SensitiveAreaWarning extends HazardWarningBase {
  readonly kind: 'sensitiveArea';
  readonly isInside: boolean;
  readonly isLandingProhibited: boolean;
}

export interface TrafficWarning extends HazardWarningBase {
  readonly kind: 'traffic';
  readonly category: TrafficCategory;
}

export type GasAlarm =
  | { readonly type: 'cylinderLow'; readonly cylinderLabel: string; readonly percent: 30 | 15 }
  | { readonly type: 'totalLow'; readonly percent: 20 }
  | { readonly type: 'reserve'; readonly remainingMinutes: number }
  | { readonly type: 'switched'; readonly emptyLabel: string; readonly nextLabel: string }
  | { readonly type: 'allEmpty' };

export interface GasWarning extends WarningBase {
  readonly kind: 'gas';
  readonly alarm: GasAlarm;
}

export interface GpsLostWarning extends WarningBase {
  readonly kind: 'gpsLost';
  readonly lastFixAtMs: number;
}

export interface QnhMismatchWarning extends WarningBase {
  readonly kind: 'qnhMismatch';
  readonly enteredHpa: number;
  readonly reportedHpa: number;
  readonly stationId: string;
}

export interface StorageFailureWarning extends WarningBase {
  readonly kind: 'storageFailure';
}

export type HazardWarning =
  ObstacleWarning | AirspaceWarning | SensitiveAreaWarning | TrafficWarning;

export type Warning =
  HazardWarning | GasWarning | GpsLostWarning | QnhMismatchWarning | StorageFailureWarning;

export const STORAGE_FAILURE_WARNING: StorageFailureWarning = {
  kind: 'storageFailure',
  id: 'storageFailure',
  severity: 'warning',
};

export function isHazardWarning(warning: Warning): warning is HazardWarning {
  return 'distanceM' in warning;
}
