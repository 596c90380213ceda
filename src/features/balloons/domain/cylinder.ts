import { z } from 'zod';

/** Liquid propane at 15 °C. */
export const PROPANE_DENSITY_KG_PER_LITRE = 0.51;

/** `full` is any cylinder on standby that holds gas, whatever its level. */
const CYLINDER_STATES = ['full', 'inUse', 'empty', 'manualEmpty'] as const;

export const cylinderSchema = z.object({
  balloonId: z.string(),
  label: z.string(),
  /** The propane that it holds when full. */
  capacityKg: z.number().positive(),
  tareKg: z.number().nonnegative(),
  /** A `manualEmpty` cylinder keeps its last estimate here, so that the mark can be undone. */
  remainingKg: z.number().nonnegative(),
  state: z.enum(CYLINDER_STATES),
  /** Whether undoing the `manualEmpty` mark makes it the active cylinder again. */
  wasInUse: z.boolean().optional(),
  order: z.number(),
});

export type CylinderBody = Readonly<z.infer<typeof cylinderSchema>>;
export type Cylinder = CylinderBody & { readonly id: string };

/** Returns the gas that counts toward the flight. */
export function getAvailableKg({ state, remainingKg }: CylinderBody): number {
  return state === 'manualEmpty' ? 0 : remainingKg;
}

export function getFillFraction(cylinder: CylinderBody): number {
  return getAvailableKg(cylinder) / cylinder.capacityKg;
}
