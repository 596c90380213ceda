import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { createPlainValue, type FormattedValue, type Formatter } from '@/core/units/formatter';
import { formatDate, formatTime } from '@/core/units/time-format';

import { type Lift, LIFT_RESERVE_PERCENT } from '../domain/load/lift';
import type { Load, MassPart } from '../domain/load/load';
import type { LoadSheet } from '../domain/load/load-sheet';

export const MASS_PART_COLORS: Readonly<Record<MassPart, string>> = {
  balloon: hues.slate,
  tare: hues.teal,
  gas: hues.blue,
  pilot: hues.green,
  passengers: hues.purple,
  baggage: hues.pink,
};

/** One line of a table, on the screen and on paper. */
export interface SheetLine {
  readonly label: string;
  readonly value: string;
  readonly isTotal?: boolean;
}

const ONE_DECIMAL = { decimalCount: 1 };
const BAR_EXTENT_PERCENT = 97;

/** Subtracts the figures as displayed, so that they add up. The least excess shows as one unit. */
function roundMarginKg(load: Load, format: Formatter): number {
  const roundMass = (massKg: number) => Math.round(format.convertForDisplay('mass', massKg));
  const margin = roundMass(load.bindingLimit.massKg) - roundMass(load.totalMassKg);
  return format.convertFromInput('mass', load.isOverLimit ? Math.min(-1, margin) : margin);
}

export function formatMargin(load: Load | null, format: Formatter): FormattedValue {
  return format.mass(load && roundMarginKg(load, format), { signed: true });
}

export function describeMargin(load: Load, format: Formatter): string {
  const mass = format.mass(Math.abs(roundMarginKg(load, format))).text;
  return t(load.isOverLimit ? 'balloons.load.overBy' : 'balloons.load.spare', { mass });
}

export function describeBindingLimit({ bindingLimit, lift }: Load, format: Formatter): string {
  const altitude = format.altitude(lift.altitudeM).text;
  return t(`balloons.load.limitedBy.${bindingLimit.type}`, { altitude });
}

export function describeBalloon({ balloon }: LoadSheet): string {
  return [balloon.name, balloon.registration].filter(Boolean).join(' · ');
}

export function describeCalculationTime({ calculatedAtMs }: LoadSheet): string {
  return `${formatDate(calculatedAtMs)}, ${formatTime(calculatedAtMs)}`;
}

export function describeSheet(sheet: LoadSheet): string {
  return `${describeBalloon(sheet)} · ${describeCalculationTime(sheet)}`;
}

export function listLiftLines(lift: Lift, format: Formatter): SheetLine[] {
  return [
    { label: t('balloons.load.lines.altitude'), value: format.altitude(lift.altitudeM).text },
    {
      label: t('balloons.load.lines.ambientTemp'),
      value: format.temperature(lift.ambientTempC, ONE_DECIMAL).text,
    },
    { label: t('balloons.load.lines.pressure'), value: format.pressure(lift.pressureHpa).text },
    {
      label: t('balloons.load.lines.envelopeTemp'),
      value: format.temperature(lift.envelopeTempC, ONE_DECIMAL).text,
    },
    {
      label: t('balloons.load.lines.formulaLift'),
      value: format.mass(lift.formulaLiftKg, ONE_DECIMAL).text,
    },
    {
      label: t('balloons.load.lines.reserve', { percent: LIFT_RESERVE_PERCENT }),
      value: format.mass(-lift.reserveKg, ONE_DECIMAL).text,
    },
    {
      label: t('balloons.load.grossLift'),
      value: format.mass(lift.grossLiftKg, ONE_DECIMAL).text,
      isTotal: true,
    },
  ];
}

export function listInputLines(sheet: LoadSheet, format: Formatter): SheetLine[] {
  const { balloon, siteAltitudeM } = sheet;
  const burnerPower = createPlainValue(
    sheet.burnerPowerKw.toFixed(0),
    t('balloons.symbols.kilowatts')
  );
  return [
    { label: t('balloons.form.volume'), value: format.volume(balloon.envelopeVolumeM3).text },
    {
      label: t('balloons.load.temperature'),
      value: format.temperature(sheet.ambientTempC, ONE_DECIMAL).text,
    },
    { label: t('balloons.load.siteAltitude'), value: format.altitude(siteAltitudeM).text },
    {
      label: t('balloons.load.maxAltitude'),
      value: format.altitude(sheet.maxAltitudeM ?? siteAltitudeM).text,
    },
    {
      label: t('balloons.load.lines.calculationTemp'),
      value: format.temperature(sheet.calculationTempC).text,
    },
    {
      label: t('balloons.load.lines.maxEnvelopeTemp'),
      value: format.temperature(balloon.maxEnvelopeTempC).text,
    },
    { label: t('balloons.form.burnerPower'), value: burnerPower.text },
    { label: t('balloons.form.mtow'), value: format.mass(balloon.mtowKg).text },
    { label: t('balloons.load.manualLimit'), value: format.mass(sheet.manualLimitKg).text },
  ];
}

export function listMassLines(sheet: LoadSheet, load: Load, format: Formatter): SheetLine[] {
  const createLine = (label: string, massKg: number) => ({
    label,
    value: format.mass(massKg, ONE_DECIMAL).text,
  });
  const cylinderLines = sheet.cylinders.map(({ label, capacityKg, tareKg, fillFraction }) => {
    const description = t('balloons.load.cylinderLine', {
      label,
      percent: Math.round(fillFraction * 100),
      capacity: format.mass(capacityKg, ONE_DECIMAL).text,
      tare: format.mass(tareKg, ONE_DECIMAL).text,
    });
    return createLine(description, tareKg + capacityKg * fillFraction);
  });
  return [
    createLine(t('balloons.form.emptyMass'), sheet.balloon.emptyMassKg),
    ...cylinderLines,
    createLine(t('balloons.load.parts.pilot'), sheet.pilotKg),
    ...sheet.passengers.map(({ name, weightKg }, index) =>
      createLine(name || t('balloons.load.passenger', { number: index + 1 }), weightKg)
    ),
    createLine(t('balloons.load.parts.baggage'), sheet.baggageKg),
    { ...createLine(t('balloons.load.totalMass'), load.totalMassKg), isTotal: true },
  ];
}

/** Returns the width of `massKg` in the mass bar, which ends just past the total and the limit. */
export function getBarPercent({ totalMassKg, bindingLimit }: Load, massKg: number): number {
  return (BAR_EXTENT_PERCENT * massKg) / Math.max(totalMassKg, bindingLimit.massKg);
}
