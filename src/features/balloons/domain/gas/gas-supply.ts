import { z } from 'zod';

import { sumBy } from '@/core/math/sum-by';

import { type Cylinder, cylinderSchema, getAvailableKg } from '../cylinder';

export const gasSupplySchema = z.object({
  /** In the order of use. Exactly one is `inUse` while any holds gas. */
  cylinders: z.array(cylinderSchema.extend({ id: z.string() }).readonly()).readonly(),
  /** The cylinder that ran empty by the estimate, until the pilot next changes the active one. */
  switchedFromId: z.string().nullable(),
});
export type GasSupply = Readonly<z.infer<typeof gasSupplySchema>>;

const hasGas = (cylinder: Cylinder) => getAvailableKg(cylinder) > 0;

export function findActiveCylinder({ cylinders }: GasSupply): Cylinder | undefined {
  return cylinders.find(({ state }) => state === 'inUse');
}

export function computeTotalKg({ cylinders }: GasSupply): number {
  return sumBy(cylinders, getAvailableKg);
}

export function computeCapacityKg({ cylinders }: GasSupply): number {
  return sumBy(cylinders, ({ capacityKg }) => capacityKg);
}

/** Returns the cylinders that hold gas, from `firstId` on and wrapping around. */
export function listInOrderOfUse(cylinders: readonly Cylinder[], firstId?: string): Cylinder[] {
  const firstIndex = Math.max(
    0,
    cylinders.findIndex(({ id }) => id === firstId)
  );
  return [...cylinders.slice(firstIndex), ...cylinders.slice(0, firstIndex)].filter(hasGas);
}

/** Activates `preferredId` if it holds gas, or else the next that does, and sets every state. */
export function assignStates(cylinders: readonly Cylinder[], preferredId?: string): Cylinder[] {
  const [active] = listInOrderOfUse(cylinders, preferredId);
  return cylinders.map((cylinder) => {
    if (cylinder.state === 'manualEmpty') return cylinder;
    if (cylinder === active) return { ...cylinder, state: 'inUse' };
    return { ...cylinder, state: hasGas(cylinder) ? 'full' : 'empty' };
  });
}

/** Two devices may each have stored another cylinder as active; the first in order then counts. */
export function createGasSupply(cylinders: readonly Cylinder[]): GasSupply {
  const stored = { cylinders, switchedFromId: null };
  return { ...stored, cylinders: assignStates(cylinders, findActiveCylinder(stored)?.id) };
}

/** Takes `massKg` from the active cylinder, and from the following ones as each runs empty. */
export function burnGas(supply: GasSupply, massKg: number): GasSupply {
  const activeId = findActiveCylinder(supply)?.id;
  const remainingKgById = new Map<string, number>();
  let { switchedFromId } = supply;
  let demandKg = massKg;
  for (const { id, remainingKg } of listInOrderOfUse(supply.cylinders, activeId)) {
    remainingKgById.set(id, Math.max(0, remainingKg - demandKg));
    if (demandKg < remainingKg) break;
    demandKg -= remainingKg;
    switchedFromId = id;
  }
  const cylinders = supply.cylinders.map((cylinder) => ({
    ...cylinder,
    remainingKg: remainingKgById.get(cylinder.id) ?? cylinder.remainingKg,
  }));
  return { cylinders: assignStates(cylinders, activeId), switchedFromId };
}
