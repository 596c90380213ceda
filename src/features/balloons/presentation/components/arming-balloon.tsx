import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useStore } from 'zustand';

import { BalloonIcon } from '@/core/components/balloon-icon';
import { ListRow } from '@/core/components/list-row';
import { PickerRow } from '@/core/components/picker-row';
import { RowGroup, Section } from '@/core/components/section';
import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { formatTime, MINUTE_MS } from '@/core/units/time-format';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { computeLoad } from '../../domain/load/load';
import { isSheetCurrent } from '../../domain/load/load-sheet';
import { useBalloonsFeature, useGas, useLoadSheet } from '../balloons-context';
import { describeMargin } from '../describe-load';
import { formatMinutes } from '../format-gas';
import { CylinderRack } from './gas/cylinder-rack';
import { MeasuredRateNotice } from './gas/gas-rate-rows';
import { RefillButton } from './gas/refill-button';

/** The balloon for the flight, its load sheet, and its fill levels for confirmation. */
export function ArmingBalloon() {
  const { profiles, selectedId, select } = useStore(useBalloonsFeature().profileStore);
  if (profiles.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={BalloonIcon}
          title={t('balloons.add')}
          subtitle={t('balloons.arming.addNote')}
          onPress={() => router.push('/balloons/new')}
        />
      </RowGroup>
    );
  }
  const options = profiles.map(({ id, name, registration }) => ({
    value: id,
    label: name,
    description: registration,
  }));
  return (
    <>
      <RowGroup>
        <PickerRow<string | null>
          icon={BalloonIcon}
          label={t('balloons.arming.balloon')}
          options={[...options, { value: null, label: t('balloons.arming.noBalloon') }]}
          value={selectedId}
          onChange={select}
        />
        {selectedId !== null && <LoadSheetRow balloonId={selectedId} />}
      </RowGroup>
      <FillLevels />
    </>
  );
}

/** Leads to the profiles, once there are any. */
export function BalloonsLink() {
  const hasProfiles = useStore(
    useBalloonsFeature().profileStore,
    ({ profiles }) => profiles.length > 0
  );
  if (!hasProfiles) return null;
  return (
    <RowGroup>
      <ListRow
        icon={SlidersHorizontal}
        iconColor={hues.slate}
        title={t('balloons.arming.manage')}
        onPress={() => router.push('/balloons')}
      />
    </RowGroup>
  );
}

function LoadSheetRow({ balloonId }: { readonly balloonId: string }) {
  const format = useFormatter();
  const sheet = useLoadSheet(balloonId);
  const nowMs = useNowMs(MINUTE_MS);
  const rowProps = {
    icon: Scale,
    title: t('balloons.load.sheet'),
    onPress: () => router.push('/load'),
  };
  if (!sheet || !isSheetCurrent(sheet, nowMs))
    return <ListRow {...rowProps} iconColor={hues.slate} subtitle={t('balloons.arming.noSheet')} />;

  const load = computeLoad(sheet);
  const subtitle = t('balloons.arming.sheetSummary', {
    verdict: describeMargin(load, format),
    passengers: t('balloons.passengerCount', { count: sheet.passengers.length }),
  });
  return (
    <ListRow
      {...rowProps}
      iconColor={load.isOverLimit ? hues.red : hues.green}
      isDestructive={load.isOverLimit}
      subtitle={subtitle}
      value={formatTime(sheet.calculatedAtMs)}
    />
  );
}

function FillLevels() {
  const format = useFormatter();
  const estimate = useGas((current) => current);
  if (!estimate || estimate.supply.cylinders.length === 0) return null;
  const { supply, totalKg, remainingMinutes, profile } = estimate;
  const footnote = t('balloons.arming.fillLevelsNote', {
    total: format.mass(totalKg).text,
    minutes: formatMinutes(remainingMinutes).value,
  });
  return (
    <Section title={t('balloons.arming.fillLevels')} footnote={footnote}>
      <CylinderRack cylinders={supply.cylinders} levelEntry="fill" />
      <RefillButton cylinders={supply.cylinders} />
      <MeasuredRateNotice profile={profile} />
    </Section>
  );
}
