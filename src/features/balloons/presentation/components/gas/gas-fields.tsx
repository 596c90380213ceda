import { DataField } from '@/core/components/data-field';
import { t } from '@/core/i18n/translate';
import { createPlainValue } from '@/core/units/formatter';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { useGas } from '../../balloons-context';
import { formatLandBy, formatMinutes } from '../../format-gas';
import type { GasEstimate } from '../../stores/gas-store';

interface GasFieldProps {
  readonly id: 'gasTotal' | 'gasTime' | 'gasLandBy';
  readonly unit?: string;
  readonly formatValue: (estimate: GasEstimate) => string | null;
}

const hasCylinders = (estimate: GasEstimate | null): estimate is GasEstimate =>
  estimate !== null && estimate.supply.cylinders.length > 0;

/** A dash without cylinders, and red once only the reserve is left. */
function GasField({ id, unit, formatValue }: GasFieldProps) {
  const value = useGas((estimate) => (hasCylinders(estimate) ? formatValue(estimate) : null));
  const isInReserve = useGas(
    (estimate) => hasCylinders(estimate) && estimate.minutesUntilReserve === 0
  );
  return (
    <DataField
      label={t(`map.fields.${id}.label`)}
      name={t(`map.fields.${id}.name`)}
      reading={createPlainValue(value, unit)}
      color={isInReserve ? 'danger' : undefined}
    />
  );
}

export function GasTotalField() {
  const format = useFormatter();
  return (
    <GasField
      id="gasTotal"
      unit={format.getSymbol('mass')}
      formatValue={({ totalKg }) => format.mass(totalKg).value}
    />
  );
}

export function GasTimeField() {
  return (
    <GasField
      id="gasTime"
      unit={t('balloons.symbols.minutes')}
      formatValue={({ remainingMinutes }) => formatMinutes(remainingMinutes).value}
    />
  );
}

export function GasLandByField() {
  return <GasField id="gasLandBy" formatValue={formatLandBy} />;
}
