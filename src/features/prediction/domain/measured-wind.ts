import { findPartitionIndex } from '@/core/collections/find-partition-index';
import type { Velocity } from '@/core/geo/local-projection';
import type { FlightState } from '@/features/flight/domain/estimation/flight-state';
import {
  convertVelocityToWind,
  interpolateVelocity,
  type WindProfile,
} from '@/features/weather/domain/wind/wind';

const BIN_HEIGHT_M = 10;
/** A bin averages about this much of the latest time spent in it. */
const BIN_MEMORY_S = 90;
/** Longer intervals between fixes do not show at which altitude a velocity was flown. */
const MAX_INTERVAL_S = 15;
/** Bounds the profile at 12 km, which no hot air balloon exceeds in normal flight. */
const MAX_BIN_COUNT = 1_200;

/** The mean ground velocity in one 10 m band of altitude. */
export interface WindBin extends Velocity {
  readonly index: number;
  readonly altitudeMslM: number;
  readonly measuredAtMs: number;
  /** How much measuring time the mean stands for. */
  readonly weightS: number;
}

/** The wind that the balloon has flown through: its ground velocity, by altitude. */
export interface MeasuredWind {
  /** Lowest first. */
  readonly bins: readonly WindBin[];
  readonly lastFixAtMs: number;
}

export const EMPTY_MEASURED_WIND: MeasuredWind = { bins: [], lastFixAtMs: 0 };

function mergeBins(previous: WindBin, latest: WindBin): WindBin {
  const ageS = (latest.measuredAtMs - previous.measuredAtMs) / 1000;
  const weightS = previous.weightS * Math.exp(-Math.abs(ageS) / BIN_MEMORY_S) + latest.weightS;
  const share = latest.weightS / weightS;
  return {
    ...latest,
    ...interpolateVelocity(previous, latest, share),
    altitudeMslM: previous.altitudeMslM + share * (latest.altitudeMslM - previous.altitudeMslM),
    weightS,
  };
}

/** Adds the velocity of an airborne balloon. A state without a new fix changes nothing. */
export function updateMeasuredWind(
  wind: MeasuredWind,
  flightState: Pick<FlightState, 'fixAtMs' | 'referenceAltitudeMslM' | 'velocity'>
): MeasuredWind {
  const { fixAtMs, referenceAltitudeMslM: altitudeMslM, velocity } = flightState;
  if (fixAtMs === wind.lastFixAtMs || altitudeMslM === null) return wind;
  const weightS = (fixAtMs - wind.lastFixAtMs) / 1000;
  if (weightS < 0 || weightS > MAX_INTERVAL_S) return { ...wind, lastFixAtMs: fixAtMs };

  const index = Math.floor(altitudeMslM / BIN_HEIGHT_M);
  const latest = { ...velocity, index, altitudeMslM, measuredAtMs: fixAtMs, weightS };
  const bins = wind.bins.slice();
  const arrayIndex = findPartitionIndex(bins, (bin) => bin.index < index);
  const previous = bins[arrayIndex];
  if (previous?.index === index) bins[arrayIndex] = mergeBins(previous, latest);
  else if (bins.length < MAX_BIN_COUNT) bins.splice(arrayIndex, 0, latest);
  return { bins, lastFixAtMs: fixAtMs };
}

/** Averages the bins into layers of `layerHeightM` for a chart, lowest first. */
export function listMeasuredLayers(wind: MeasuredWind, layerHeightM = 50): WindProfile {
  const layers = new Map<number, WindBin>();
  for (const bin of wind.bins) {
    const layerIndex = Math.floor(bin.altitudeMslM / layerHeightM);
    const layer = layers.get(layerIndex);
    if (!layer) layers.set(layerIndex, bin);
    else if (layer.measuredAtMs <= bin.measuredAtMs) layers.set(layerIndex, mergeBins(layer, bin));
    else layers.set(layerIndex, mergeBins(bin, layer));
  }
  return [...layers.values()].map((layer) => ({
    ...convertVelocityToWind(layer),
    source: 'measured',
    model: null,
    validAtMs: layer.measuredAtMs,
    altitudeMslM: layer.altitudeMslM,
  }));
}
