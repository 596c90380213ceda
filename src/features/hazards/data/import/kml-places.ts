import { Result } from 'neverthrow';

import type { LatLon } from '@/core/geo/coordinates';
import { findDescendants, getChildText, type XmlElement } from '@/core/xml/parse-xml';

import { mergePlaces, type PlaceFile } from '../../domain/import/place-file';
import {
  convertLine,
  convertRing,
  createLabel,
  createPosition,
  NO_PLACES,
  parseDecimal,
  type PlaceResult,
} from './place-geometry';

/** Parses `lon,lat[,altitude]` tuples. Google Earth also accepts spaces around the commas. */
function parseCoordinates(geometry: XmlElement): PlaceResult<LatLon[]> {
  const [{ text, lineNumber } = geometry] = findDescendants(geometry, 'coordinates');
  const tuples = text
    .split(',')
    .map((part) => part.trim())
    .join(',')
    .split(/\s+/)
    .filter(Boolean);
  return Result.combine(
    tuples.map((value) => {
      const [lon, lat, ...others] = value.split(',');
      // More than three values mean decimal commas, which cannot be told from the separators.
      return createPosition(others.length > 1 ? NaN : parseDecimal(lat), parseDecimal(lon), {
        lineNumber,
        value,
      });
    })
  );
}

/** A hole is not cut out: the whole outline is sensitive. */
function readPlacemark(placemark: XmlElement): PlaceResult<PlaceFile> {
  const label = createLabel(
    getChildText(placemark, 'name'),
    getChildText(placemark, 'description')
  );
  const parseAll = (geometries: XmlElement[]) => Result.combine(geometries.map(parseCoordinates));
  const outerBoundaries = findDescendants(placemark, 'outerBoundaryIs');
  const rings =
    outerBoundaries.length > 0 ? outerBoundaries : findDescendants(placemark, 'LinearRing');

  return Result.combine([
    parseAll(rings),
    parseAll(findDescendants(placemark, 'LineString')),
    parseAll(findDescendants(placemark, 'Point')),
  ]).map(([outlines, lines, positions]) => {
    const shapes = mergePlaces([
      ...outlines.map((ring) => convertRing(label, ring)),
      ...lines.map((line) => convertLine(label, line)),
    ]);
    // A point beside an outline only positions its label.
    if (shapes.areas.length > 0) return shapes;
    return mergePlaces([
      shapes,
      { ...NO_PLACES, points: positions.flat().map((position) => ({ ...label, position })) },
    ]);
  });
}

export function readKmlPlaces(root: XmlElement): PlaceResult<PlaceFile> {
  return Result.combine(findDescendants(root, 'Placemark').map(readPlacemark)).map(mergePlaces);
}
