import { escapeXml } from '@/core/xml/escape-xml';
import { findChild, findDescendants, getChildText, type XmlElement } from '@/core/xml/parse-xml';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import type { ExportedTrack } from '../../domain/logbook-exporter';
import { formatUtcTime, type TextPoint } from './text-points';

const DOCUMENT_ID = 'crownline-flight';
/** Opaque orange, in KML's order: alpha, blue, green, red. */
const LINE_COLOR = 'ff1a7aff';

export const isOwnKml = (root: XmlElement) =>
  findChild(root, 'Document')?.attributes.id === DOCUMENT_ID;

/** A height over the ground cannot be turned into an altitude without the terrain. */
const hasAltitudes = (geometry: XmlElement) =>
  !getChildText(geometry, 'altitudeMode').startsWith('relative');

/** `gx:Track` lists its times and its positions apart, in the same order. */
function listTrackPoints(track: XmlElement): TextPoint[] {
  const times = track.children.filter(({ name }) => name === 'when');
  const keepsAltitudes = hasAltitudes(track);
  return track.children
    .filter(({ name }) => name === 'coord')
    .map(({ text, lineNumber }, index) => {
      const [lon = '', lat = '', altitude = ''] = text.trim().split(/\s+/);
      const time = times[index]?.text.trim() ?? '';
      return { lineNumber, time, lat, lon, altitude: keepsAltitudes ? altitude : '' };
    })
    .filter(({ lon }) => lon !== '');
}

/** Older programs write one placemark with a time stamp per point. */
function readPlacemarkPoint(placemark: XmlElement): TextPoint[] {
  const point = findChild(placemark, 'Point');
  const time =
    getChildText(findChild(placemark, 'TimeStamp'), 'when') ||
    getChildText(findChild(placemark, 'TimeSpan'), 'begin');
  if (!point || time === '') return [];
  const [lon = '', lat = '', altitude = ''] = getChildText(point, 'coordinates').split(',');
  const { lineNumber } = point;
  return [{ lineNumber, time, lat, lon, altitude: hasAltitudes(point) ? altitude : '' }];
}

export function listKmlPoints(root: XmlElement): TextPoint[] {
  const trackPoints = findDescendants(root, 'Track').flatMap(listTrackPoints);
  if (trackPoints.length > 0) return trackPoints;
  return findDescendants(root, 'Placemark').flatMap(readPlacemarkPoint);
}

export const hasUntimedLine = (root: XmlElement) => findDescendants(root, 'LineString').length > 0;

function writeCoordinate({ lat, lon, altitudeMslM }: TrackPoint): string {
  const altitude = altitudeMslM === null ? '' : ` ${altitudeMslM.toFixed(1)}`;
  return `        <gx:coord>${lon.toFixed(6)} ${lat.toFixed(6)}${altitude}</gx:coord>`;
}

export function writeKml({ name, description, points }: ExportedTrack): string {
  const hasAltitude = points.some(({ altitudeMslM }) => altitudeMslM !== null);
  // Viewers render a description as HTML, so the notes are escaped twice to stay text.
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
  <Document id="${DOCUMENT_ID}">
    <name>${escapeXml(name)}</name>
    <Placemark>
      <name>${escapeXml(name)}</name>
      <description>${escapeXml(escapeXml(description))}</description>
      <Style><LineStyle><color>${LINE_COLOR}</color><width>4</width></LineStyle></Style>
      <gx:Track>
        <altitudeMode>${hasAltitude ? 'absolute' : 'clampToGround'}</altitudeMode>
${points.map(({ timeMs }) => `        <when>${formatUtcTime(timeMs)}</when>`).join('\n')}
${points.map(writeCoordinate).join('\n')}
      </gx:Track>
    </Placemark>
  </Document>
</kml>
`;
}
