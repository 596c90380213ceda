import { err, ok, type Result } from 'neverthrow';

import { forEachInSlices } from '@/core/collections/for-each-in-slices';
import type { AppError } from '@/core/errors/app-error';
import type { Clock } from '@/core/platform/clock';
import type { RecordRepository } from '@/features/sync/domain/record-repository';
import { MAX_WAYPOINT_NAME_LENGTH } from '@/features/waypoints/domain/waypoint';
import type { WaypointRepository } from '@/features/waypoints/domain/waypoint-repository';

import {
  DEFAULT_AREA_RADIUS_M,
  MAX_AREA_NAME_LENGTH,
  MAX_AREA_NOTE_LENGTH,
  type SensitiveAreaBody,
} from '../sensitive-area';
import type { FileArea, FilePoint, PlaceFile } from './place-file';

/** What the files cannot say, and the pilot chooses for all of their content. */
export interface ImportChoices extends Pick<
  SensitiveAreaBody,
  'minimumHeightAglM' | 'isLandingProhibited'
> {
  readonly pointsAs: 'waypoints' | 'areas';
  /** The name of a place that has none. */
  readonly defaultName: string;
}

export interface ImportCounts {
  readonly areaCount: number;
  readonly waypointCount: number;
  readonly duplicateCount: number;
}

export type SavePlaces = (
  file: PlaceFile,
  choices: ImportChoices
) => Promise<Result<ImportCounts, AppError>>;

interface Dependencies {
  readonly areas: RecordRepository<SensitiveAreaBody>;
  readonly waypoints: WaypointRepository;
  readonly clock: Clock;
  readonly createId: () => string;
}

const truncate = (text: string, maxLength: number) => [...text].slice(0, maxLength).join('');
const getAreaKey = ({ name, shape }: Pick<FileArea, 'name' | 'shape'>) =>
  JSON.stringify([name, shape]);
const getPointKey = ({ name, position }: Pick<FilePoint, 'name' | 'position'>) =>
  JSON.stringify([name, position.lat, position.lon]);

function encirclePoint({ position, ...label }: FilePoint): FileArea {
  return { ...label, shape: { type: 'circle', center: position, radiusM: DEFAULT_AREA_RADIUS_M } };
}

/** Saves the items whose keys are new, up to the first error, and returns their count. */
async function saveNewItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  storedKeys: Result<string[], AppError>,
  save: (item: Item) => Result<void, AppError>
): Promise<Result<number, AppError>> {
  const keys = new Set(storedKeys.unwrapOr([]));
  let result = storedKeys.map(() => 0);
  await forEachInSlices(items, (item) => {
    const key = getKey(item);
    if (keys.has(key)) return;
    keys.add(key);
    result = result.andThen((savedCount) => save(item).map(() => savedCount + 1));
  });
  return result;
}

/** A place with the name and geometry of a stored one is skipped, so an import can be repeated. */
export function createPlaceSaver({ areas, waypoints, clock, createId }: Dependencies): SavePlaces {
  return async (file, { pointsAs, defaultName, ...rules }) => {
    const fileAreas = [
      ...file.areas,
      ...(pointsAs === 'areas' ? file.points.map(encirclePoint) : []),
    ];
    const bodies = fileAreas.map(({ name, note, shape }) => ({
      ...rules,
      shape,
      name: truncate(name || defaultName, MAX_AREA_NAME_LENGTH),
      note: truncate(note, MAX_AREA_NOTE_LENGTH),
    }));
    const points = (pointsAs === 'waypoints' ? file.points : []).map(({ name, position }) => ({
      position,
      name: truncate(name || defaultName, MAX_WAYPOINT_NAME_LENGTH),
    }));

    const storedAreaKeys = areas
      .list()
      .map((records) => records.map(({ body }) => getAreaKey(body)));
    const savedAreas = await saveNewItems(bodies, getAreaKey, storedAreaKeys, (body) =>
      areas.save(createId(), body)
    );
    if (savedAreas.isErr()) return err(savedAreas.error);

    const storedPointKeys = waypoints.list().map((stored) => stored.map(getPointKey));
    const savedPoints = await saveNewItems(points, getPointKey, storedPointKeys, (point) =>
      waypoints.insert({ ...point, id: createId(), createdAtMs: clock.nowMs(), isActive: false })
    );
    if (savedPoints.isErr()) return err(savedPoints.error);

    const duplicateCount = bodies.length + points.length - savedAreas.value - savedPoints.value;
    return ok({ areaCount: savedAreas.value, waypointCount: savedPoints.value, duplicateCount });
  };
}
