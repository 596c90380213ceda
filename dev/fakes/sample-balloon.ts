import type { LoadSheet } from '@/features/balloons/domain/load/load-sheet';
import type { Profile, ProfileDraft } from '@/features/balloons/domain/profiles';

/** A 3000 m³ balloon whose cylinders hold `capacitiesKg`. */
export function createSampleDraft(
  capacitiesKg: readonly number[] = [30, 30],
  changes: Partial<ProfileDraft> = {}
): ProfileDraft {
  return {
    name: 'Morning Star',
    registration: 'D-OSIM',
    icaoAddress: null,
    envelopeVolumeM3: 3000,
    emptyMassKg: 250,
    mtowKg: 1000,
    maxEnvelopeTempC: 120,
    burnerPowerKw: 3000,
    consumptionKgPerMin: 0.5,
    inflationAllowanceKg: 5,
    cylinders: capacitiesKg.map((capacityKg, index) => ({
      id: null,
      label: `Cylinder ${index + 1}`,
      capacityKg,
      tareKg: 20,
    })),
    ...changes,
  };
}

/** The sample balloon as it is stored, with full cylinders whose ids are `c1`, `c2` and so on. */
export function createSampleProfile(...parameters: Parameters<typeof createSampleDraft>): Profile {
  const draft = createSampleDraft(...parameters);
  const cylinders = draft.cylinders.map((cylinder, order) => ({
    ...cylinder,
    id: `c${order + 1}`,
    balloonId: 'balloon',
    remainingKg: cylinder.capacityKg,
    state: 'full' as const,
    order,
  }));
  return {
    ...draft,
    id: 'balloon',
    measuredConsumptionKgPerMin: null,
    isDeleted: false,
    cylinders,
  };
}

/** A sheet of the sample balloon at sea level and 15 °C, with only an 80 kg pilot on board. */
export function createSampleSheet(changes: Partial<LoadSheet> = {}): LoadSheet {
  const profile = createSampleProfile();
  return {
    balloonId: profile.id,
    calculatedAtMs: 0,
    balloon: profile,
    cylinders: profile.cylinders.map((cylinder) => ({ ...cylinder, fillFraction: 1 })),
    ambientTempC: 15,
    siteAltitudeM: 0,
    maxAltitudeM: null,
    calculationTempC: 100,
    burnerPowerKw: profile.burnerPowerKw,
    manualLimitKg: null,
    pilotKg: 80,
    baggageKg: 0,
    passengers: [],
    ...changes,
  };
}
