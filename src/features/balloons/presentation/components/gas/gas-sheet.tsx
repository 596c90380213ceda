import { router } from 'expo-router';
import CircleOff from 'lucide-react-native/icons/circle-off';

import { AppText } from '@/core/components/app-text';
import { BalloonIcon } from '@/core/components/balloon-icon';
import { Button } from '@/core/components/button';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/i18n/translate';

import { findActiveCylinder } from '../../../domain/gas/gas-supply';
import { useBalloons, useBalloonsFeature, useGas } from '../../balloons-context';
import type { GasEstimate } from '../../stores/gas-store';
import { CylinderRack } from './cylinder-rack';
import { EndurancePanel } from './endurance-panel';
import { GasPrompt } from './gas-prompt';
import { GasRateRows, MeasuredRateNotice } from './gas-rate-rows';
import { RefillButton } from './refill-button';
import { useGasCommands } from './use-gas-commands';

const DETENTS = [0.5, 1];

export function GasSheet(sheetProps: { readonly topInset: number; readonly onClose: () => void }) {
  const name = useGas((estimate) => estimate?.profile.name);
  return (
    <Sheet
      {...sheetProps}
      title={t('balloons.gas.title')}
      subtitle={name && t('balloons.gas.subtitle', { name })}
      detents={DETENTS}
    >
      <GasContent />
    </Sheet>
  );
}

function GasContent() {
  const estimate = useGas((current) => current);
  if (!estimate) return <BalloonChoice />;
  if (estimate.supply.cylinders.length > 0) return <GasPanel estimate={estimate} />;
  const { id, name } = estimate.profile;
  return (
    <GasPrompt
      title={t('balloons.gas.noCylindersTitle')}
      message={t('balloons.gas.noCylindersMessage', { name })}
    >
      <Button
        label={t('balloons.gas.addCylinders')}
        onPress={() => router.push(`/balloons/${id}`)}
      />
    </GasPrompt>
  );
}

function BalloonChoice() {
  const profiles = useBalloons();
  const { select } = useBalloonsFeature().profileStore.getState();
  if (profiles.length === 0) {
    return (
      <GasPrompt
        title={t('balloons.gas.noBalloonTitle')}
        message={t('balloons.gas.noBalloonMessage')}
      >
        <Button label={t('balloons.add')} onPress={() => router.push('/balloons/new')} />
      </GasPrompt>
    );
  }
  return (
    <Section title={t('balloons.gas.chooseBalloon')}>
      <RowGroup>
        {profiles.map(({ id, name, registration }) => (
          <ListRow
            key={id}
            icon={BalloonIcon}
            title={name}
            subtitle={registration}
            onPress={() => select(id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function GasPanel({ estimate }: { readonly estimate: GasEstimate }) {
  const { markEmpty } = useGasCommands();
  const { supply, profile, flight } = estimate;
  const active = findActiveCylinder(supply);
  return (
    <Column gap="md">
      <EndurancePanel estimate={estimate} />
      <CylinderRack cylinders={supply.cylinders} levelEntry="readGauge" />
      {active && (
        <Button
          size="flight"
          variant="secondary"
          icon={CircleOff}
          label={t('balloons.gas.markActiveEmpty', { label: active.label })}
          onPress={() => markEmpty(active)}
        />
      )}
      {!flight && <MeasuredRateNotice profile={profile} />}
      <GasRateRows estimate={estimate} />
      {!flight && <RefillButton size="flight" cylinders={supply.cylinders} />}
      <AppText variant="footnote" color="secondary" align="center">
        {t('balloons.gas.cylinderHint')}
      </AppText>
    </Column>
  );
}
