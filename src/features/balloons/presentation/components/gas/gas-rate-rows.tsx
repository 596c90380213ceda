import Flame from 'lucide-react-native/icons/flame';
import Sigma from 'lucide-react-native/icons/sigma';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';

import { ListRow } from '@/core/components/list-row';
import { Notice } from '@/core/components/notice';
import { RowGroup } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useToast } from '@/core/toast/toast-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { GasRates } from '../../../domain/gas/gas-tracker';
import type { Profile } from '../../../domain/profiles';
import { useBalloonsFeature } from '../../balloons-context';
import { formatRate, getRateSymbol } from '../../format-gas';
import { createFieldSchemas, RATE_RANGE_KG_PER_MIN } from '../../forms/field-schemas';
import type { GasEstimate } from '../../stores/gas-store';
import { StepperDialog } from './stepper-dialog';

const RATE_STEP = 0.05;
const INFLATION_STEP = 1;

function useSaveRates(): (rates: GasRates) => void {
  const { gasStore } = useBalloonsFeature();
  const { showFailure } = useToast();
  return (rates) => gasStore.getState().setRates(rates).orTee(showFailure);
}

export function GasRateRows({ estimate }: { readonly estimate: GasEstimate }) {
  const format = useFormatter();
  const saveRates = useSaveRates();
  const [editedField, setEditedField] = useState<'rate' | 'inflation' | null>(null);
  const { profile, flight, consumptionKgPerMin } = estimate;
  const schemas = createFieldSchemas(format);
  const dialogProps = { confirmLabel: t('common.save'), onClose: () => setEditedField(null) };

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Flame}
          title={t('balloons.gas.rate')}
          subtitle={t('balloons.gas.rateNote')}
          value={formatRate(format, consumptionKgPerMin).text}
          onPress={() => setEditedField('rate')}
        />
        <ListRow
          icon={Wind}
          iconColor={hues.teal}
          title={t('balloons.gas.inflation')}
          subtitle={t(flight ? 'balloons.gas.inflationDeducted' : 'balloons.gas.inflationPending')}
          value={
            format.mass(flight?.inflationKg ?? profile.inflationAllowanceKg, { decimalCount: 1 })
              .text
          }
          onPress={flight ? undefined : () => setEditedField('inflation')}
        />
        {flight && (
          <ListRow
            icon={Sigma}
            iconColor={hues.slate}
            title={t('balloons.gas.used')}
            value={format.mass(flight.usedKg, { decimalCount: 1 }).text}
          />
        )}
      </RowGroup>
      {editedField === 'rate' && (
        <StepperDialog
          {...dialogProps}
          title={t('balloons.gas.rate')}
          label={t('balloons.gas.rateNote')}
          unit={getRateSymbol(format)}
          initialValue={format.convertForDisplay('mass', consumptionKgPerMin)}
          step={RATE_STEP}
          schema={schemas.rate}
          onSubmit={(rateKgPerMin) => saveRates({ consumptionKgPerMin: rateKgPerMin })}
        />
      )}
      {editedField === 'inflation' && (
        <StepperDialog
          {...dialogProps}
          title={t('balloons.gas.inflation')}
          label={t('balloons.gas.allowance')}
          unit={format.getSymbol('mass')}
          initialValue={format.convertForDisplay('mass', profile.inflationAllowanceKg)}
          step={INFLATION_STEP}
          schema={schemas.inflation}
          onSubmit={(inflationAllowanceKg) => saveRates({ inflationAllowanceKg })}
        />
      )}
    </>
  );
}

/** Offers the last flight's measured rate while it differs from the one in use. */
export function MeasuredRateNotice({ profile }: { readonly profile: Profile }) {
  const format = useFormatter();
  const saveRates = useSaveRates();
  const measuredKgPerMin = profile.measuredConsumptionKgPerMin ?? 0;
  const rate = formatRate(format, measuredKgPerMin).text;
  const { min, max } = RATE_RANGE_KG_PER_MIN;
  if (measuredKgPerMin < min || measuredKgPerMin > max) return null;
  if (rate === formatRate(format, profile.consumptionKgPerMin).text) return null;
  return (
    <Notice
      title={t('balloons.gas.measuredTitle', { rate })}
      message={t('balloons.gas.measuredMessage')}
      action={{
        label: t('balloons.gas.useMeasured'),
        onPress: () => saveRates({ consumptionKgPerMin: measuredKgPerMin }),
      }}
    />
  );
}
