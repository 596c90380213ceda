import { z } from 'zod';

/** `full` is any cylinder on standby that holds gas, whatever its level. */
export const CYLINDER_STATES = ['full', 'inUse', 'empty', 'manualEmpty'] as const;
export type CylinderState = (typeof CYLINDER_STATES)[number];

export const cylinderSchema = z.object({
  balloonId: z.string(),
  label: z.string(),
  /** The propane that it holds when full. */
  capacityKg: z.number().positive(),
  tareKg: z.number().nonnegative(),
  /** A `manualEmpty` cylinder keeps its last estimate here, so that the mark can be undone. */
  remainingKg: z.number().nonnegative(),
  state: z.enum(CYLINDER_STATES),
  order: z.number(),
});

export type CylinderBody = Readonly<z.infer<typeof cylinderSchema>>;
export type Cylinder = CylinderBody & { readonly id: string };
