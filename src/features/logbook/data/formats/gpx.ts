import { escapeXml } from '@/core/xml/escape-xml';
import { findDescendants, getChildText, type XmlElement } from '@/core/xml/parse-xml';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import type { ExportedTrack } from '../../domain/logbook-exporter';
import { formatUtcTime, type TextPoint } from './text-points';

const CREATOR = 'Crownline';

export const isOwnGpx = (root: XmlElement) => root.attributes.creator === CREATOR;

/** Reads every track and segment of a GPX 1.0 or 1.1 document. */
export function listGpxPoints(root: XmlElement): TextPoint[] {
  return findDescendants(root, 'trkpt').map((point) => ({
    lineNumber: point.lineNumber,
    time: getChildText(point, 'time'),
    lat: point.attributes.lat ?? '',
    lon: point.attributes.lon ?? '',
    altitude: getChildText(point, 'ele'),
  }));
}

function writePoint({ timeMs, lat, lon, altitudeMslM }: TrackPoint): string {
  // The schema's longitudes exclude +180.
  const position = `lat="${lat.toFixed(6)}" lon="${(lon === 180 ? -180 : lon).toFixed(6)}"`;
  const elevation = altitudeMslM === null ? '' : `<ele>${altitudeMslM.toFixed(1)}</ele>`;
  return `      <trkpt ${position}>${elevation}<time>${formatUtcTime(timeMs)}</time></trkpt>`;
}

export function writeGpx({ name, description, points }: ExportedTrack): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">
  <trk>
    <name>${escapeXml(name)}</name>
    <desc>${escapeXml(description)}</desc>
    <trkseg>
${points.map(writePoint).join('\n')}
    </trkseg>
  </trk>
</gpx>
`;
}
