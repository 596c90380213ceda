import type { Cylinder } from '../cylinder';
import { assignStates, findActiveCylinder, type GasSupply } from './gas-supply';

type CylinderCommand =
  | { readonly type: 'activate' | 'markEmpty' | 'undoEmpty'; readonly cylinderId: string }
  /** `readGauge` corrects the estimate of the gas burned; `fill` reports gas that was added. */
  | {
      readonly type: 'readGauge' | 'fill';
      readonly cylinderId: string;
      readonly fillFraction: number;
    };

/** What the pilot can do to the cylinders. */
export type GasCommand = CylinderCommand | { readonly type: 'refillAll' };

function setLevel(cylinder: Cylinder, fillFraction: number): Cylinder {
  return { ...cylinder, remainingKg: cylinder.capacityKg * fillFraction, state: 'full' };
}

function changeCylinder(cylinder: Cylinder, command: CylinderCommand): Cylinder {
  const isMarked = cylinder.state === 'manualEmpty';
  switch (command.type) {
    case 'activate':
      return cylinder;
    case 'markEmpty':
      if (isMarked) return cylinder;
      return { ...cylinder, state: 'manualEmpty', wasInUse: cylinder.state === 'inUse' };
    case 'undoEmpty':
      return isMarked ? { ...cylinder, state: 'full' } : cylinder;
    case 'readGauge':
    case 'fill':
      return setLevel(cylinder, command.fillFraction);
  }
}

function becomesActive({ state, wasInUse = false }: Cylinder, { type }: CylinderCommand): boolean {
  if (type === 'undoEmpty') return state === 'manualEmpty' && wasInUse;
  return type === 'activate' && state === 'full';
}

export function applyGasCommand(supply: GasSupply, command: GasCommand): GasSupply {
  if (command.type === 'refillAll') {
    const refilled = supply.cylinders.map((cylinder) => setLevel(cylinder, 1));
    return { cylinders: assignStates(refilled), switchedFromId: null };
  }
  const target = supply.cylinders.find(({ id }) => id === command.cylinderId);
  if (!target) return supply;

  const activeId = findActiveCylinder(supply)?.id;
  const cylinders = assignStates(
    supply.cylinders.map((cylinder) =>
      cylinder === target ? changeCylinder(cylinder, command) : cylinder
    ),
    becomesActive(target, command) ? target.id : activeId
  );
  const isSwitchCurrent =
    findActiveCylinder({ ...supply, cylinders })?.id === activeId &&
    target.id !== supply.switchedFromId;
  return { cylinders, switchedFromId: isSwitchCurrent ? supply.switchedFromId : null };
}
