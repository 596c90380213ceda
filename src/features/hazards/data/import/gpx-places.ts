import { Result } from 'neverthrow';

import type { LatLon } from '@/core/geo/coordinates';
import { clamp } from '@/core/math/clamp';
import { findDescendants, getChildText, type XmlElement } from '@/core/xml/parse-xml';

import { mergePlaces, type PlaceFile } from '../../domain/import/place-file';
import { AREA_RADIUS_RANGE_M } from '../../domain/sensitive-area';
import {
  convertLine,
  createLabel,
  createPosition,
  NO_PLACES,
  parseDecimal,
  type PlaceResult,
} from './place-geometry';

function parsePosition({
  attributes: { lat = '', lon = '' },
  lineNumber,
}: XmlElement): PlaceResult<LatLon> {
  return createPosition(parseDecimal(lat), parseDecimal(lon), {
    lineNumber,
    value: `${lat} ${lon}`,
  });
}

function readLabel(element: XmlElement) {
  return createLabel(
    getChildText(element, 'name'),
    getChildText(element, 'desc') || getChildText(element, 'cmt')
  );
}

/** A waypoint with a Garmin proximity alarm, in metres, is a circular area. */
function readWaypoint(waypoint: XmlElement): PlaceResult<PlaceFile> {
  const label = readLabel(waypoint);
  const proximityM = parseDecimal(findDescendants(waypoint, 'Proximity')[0]?.text);
  const radiusM = clamp(proximityM, AREA_RADIUS_RANGE_M.min, AREA_RADIUS_RANGE_M.max);
  return parsePosition(waypoint).map((position): PlaceFile =>
    proximityM > 0
      ? {
          ...NO_PLACES,
          areas: [{ ...label, shape: { type: 'circle', center: position, radiusM } }],
        }
      : { ...NO_PLACES, points: [{ ...label, position }] }
  );
}

function readLine(owner: XmlElement, points: readonly XmlElement[]): PlaceResult<PlaceFile> {
  return Result.combine(points.map(parsePosition)).map((line) =>
    convertLine(readLabel(owner), line)
  );
}

/** GPX has no polygons; programs write an area as a closed route or track. */
export function readGpxPlaces(root: XmlElement): PlaceResult<PlaceFile> {
  return Result.combine([
    ...findDescendants(root, 'wpt').map(readWaypoint),
    ...findDescendants(root, 'rte').map((route) =>
      readLine(route, findDescendants(route, 'rtept'))
    ),
    ...findDescendants(root, 'trk').flatMap((track) =>
      findDescendants(track, 'trkseg').map((segment) =>
        readLine(track, findDescendants(segment, 'trkpt'))
      )
    ),
  ]).map(mergePlaces);
}
