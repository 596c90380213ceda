import type { MapLayer, MapLine } from '@/core/platform/map/map-scene';
import { OUTLINE_EXTRA_WIDTH } from '@/core/platform/map/map-style';
import type { TrackPoint } from '@/features/flight/domain/track-point';
import {
  createTrackLine,
  readTrackValue,
  type TrackScale,
} from '@/features/flight/presentation/track-line';
import type { LiveTrack, TrackChunk } from '@/features/recording/domain/live-track';

/** The scale grows in these steps, so that old parts of the track are rarely recoloured. */
const SCALE_STEPS = { altitude: 250, speed: 2.5 };

function widenScale(scale: TrackScale, points: readonly TrackPoint[]): TrackScale {
  const step = SCALE_STEPS[scale.quantity];
  let { min, max } = scale;
  for (const point of points) {
    const value = readTrackValue(point, scale.quantity);
    if (value === null) continue;
    min = Math.min(min, Math.floor(value / step) * step);
    max = Math.max(max, Math.ceil(value / step) * step);
  }
  return min === scale.min && max === scale.max ? scale : { ...scale, min, max };
}

/** Splits off a line's outline, so that it can lie under another layer's lines. */
function splitOutline({ outlineColor, ...line }: MapLine): { line: MapLine; outline: MapLine } {
  const { id, points, stroke } = line;
  const color = outlineColor ?? stroke.color;
  return {
    line,
    outline: { id, points, stroke: { color, width: stroke.width + OUTLINE_EXTRA_WIDTH } },
  };
}

/** Returns a function that builds the track's layers. For most fixes it rebuilds only the tail. */
export function createLiveTrackLayerBuilder(quantity: TrackScale['quantity']) {
  const emptyScale: TrackScale = { quantity, min: Infinity, max: -Infinity };
  const linesByChunk = new WeakMap<TrackChunk, { scale: TrackScale; line: MapLine }>();
  let scale = emptyScale;
  let history: { chunks: LiveTrack['chunks']; scale: TrackScale; layer: MapLayer } | null = null;

  function getChunkLine(chunk: TrackChunk): MapLine {
    const cached = linesByChunk.get(chunk);
    if (cached?.scale === scale) return cached.line;
    const line = createTrackLine(chunk.id, chunk.points, scale);
    linesByChunk.set(chunk, { scale, line });
    return line;
  }

  return ({ chunks, tail }: LiveTrack): MapLayer[] => {
    if (tail.length === 0) scale = emptyScale;
    for (const chunk of chunks)
      if (!linesByChunk.has(chunk)) scale = widenScale(scale, chunk.points);
    scale = widenScale(scale, tail);
    if (history?.chunks !== chunks || history.scale !== scale) {
      history = { chunks, scale, layer: { id: 'track', lines: chunks.map(getChunkLine) } };
    }
    const tailParts = tail.length > 1 ? [splitOutline(createTrackLine('tail', tail, scale))] : [];
    // Above the history, the round end of the tail's outline would show as a seam.
    return [
      { id: 'track-tail-outline', lines: tailParts.map(({ outline }) => outline) },
      history.layer,
      { id: 'track-tail', lines: tailParts.map(({ line }) => line) },
    ];
  };
}
