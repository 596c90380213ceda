import { Result } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';

import type { Balloon, BalloonBody } from './balloon';
import type { BalloonRecords } from './balloon-records';
import type { Cylinder, CylinderBody } from './cylinder';
import { updateIfChanged } from './update-if-changed';

/** A balloon with its cylinders in the order of use. */
export interface Profile extends Balloon {
  readonly cylinders: readonly Cylinder[];
}

export interface CylinderDraft extends Pick<CylinderBody, 'label' | 'capacityKg' | 'tareKg'> {
  /** Null for a new cylinder. */
  readonly id: string | null;
}

export interface ProfileDraft extends Omit<
  BalloonBody,
  'measuredConsumptionKgPerMin' | 'isDeleted'
> {
  readonly cylinders: readonly CylinderDraft[];
}

/** Returns every profile, deleted ones included, sorted by name. */
export function listProfiles(records: BalloonRecords): Result<Profile[], AppError> {
  return Result.combine([records.balloons.list(), records.cylinders.list()]).map(
    ([balloons, cylinders]) =>
      balloons
        .map(({ id, body }) => ({
          id,
          ...body,
          cylinders: cylinders
            .filter((cylinder) => cylinder.body.balloonId === id)
            .map((cylinder) => ({ id: cylinder.id, ...cylinder.body })),
        }))
        .sort((first, second) => first.name.localeCompare(second.name))
  );
}

/** A new cylinder is full. A stored one keeps its fill level as a fraction of its capacity. */
function saveCylinder(
  { cylinders }: BalloonRecords,
  id: string,
  fields: Omit<CylinderBody, 'remainingKg' | 'state'>
): Result<void, AppError> {
  return cylinders.get(id).andThen((record) => {
    if (!record)
      return cylinders.save(id, { ...fields, remainingKg: fields.capacityKg, state: 'full' });
    const stored = record.body;
    const remainingKg = stored.remainingKg * (fields.capacityKg / stored.capacityKg);
    return updateIfChanged(cylinders, id, { ...fields, remainingKg });
  });
}

function removeCylindersExcept(
  { cylinders }: BalloonRecords,
  balloonId: string,
  keptIds: readonly (string | null)[]
): Result<unknown, AppError> {
  return cylinders.list().andThen((stored) => {
    const removed = stored.filter(
      ({ id, body }) => body.balloonId === balloonId && !keptIds.includes(id)
    );
    return Result.combine(removed.map(({ id }) => cylinders.remove(id)));
  });
}

/** Creates or replaces the profile `balloonId`. Repeating it after a failure adds nothing twice. */
export function saveProfile(
  records: BalloonRecords,
  balloonId: string,
  { cylinders, ...fields }: ProfileDraft,
  createId: () => string
): Result<void, AppError> {
  const keptIds = cylinders.map(({ id }) => id);
  const saveCylinders = () =>
    Result.combine(
      cylinders.map(({ id, ...cylinder }, order) =>
        saveCylinder(records, id ?? createId(), { ...cylinder, balloonId, order })
      )
    );
  return removeCylindersExcept(records, balloonId, keptIds)
    .andThen(saveCylinders)
    .andThen(() => records.balloons.get(balloonId))
    .andThen((record) => {
      const body = { ...fields, isDeleted: false };
      return record
        ? updateIfChanged(records.balloons, balloonId, body)
        : records.balloons.save(balloonId, { ...body, measuredConsumptionKgPerMin: null });
    });
}

/** The cylinders stay, so that a later edit on another device restores the whole profile. */
export function deleteProfile(records: BalloonRecords, balloonId: string): Result<void, AppError> {
  return records.balloons
    .update(balloonId, { isDeleted: true })
    .andThen(() => records.loadSheets.remove(balloonId));
}
