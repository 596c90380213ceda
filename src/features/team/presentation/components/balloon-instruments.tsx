import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { BalloonIcon } from '@/core/components/balloon-icon';
import { DataField, DataFieldCellContext } from '@/core/components/data-field';
import { InstrumentPanel } from '@/core/components/instrument-panel';
import { Row } from '@/core/components/layout';
import { useNowMs } from '@/core/context/use-now-ms';
import { computeBearingDeg, computeDistanceM } from '@/core/geo/great-circle';
import { t } from '@/core/i18n/translate';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { sizes, spacing } from '@/core/theme/tokens';
import type { FormattedValue } from '@/core/units/formatter';
import { formatAge, SECOND_MS } from '@/core/units/time-format';
import { STALE_AFTER_MS } from '@/features/flight/domain/estimation/flight-state';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { hasTimedOut, type MemberPosition } from '../../domain/team';
import { findPilot } from '../../domain/team-session';
import { useTeamSession } from '../team-context';

type FieldId = 'distance' | 'bearing' | 'altitude' | 'climb' | 'speed';

interface FieldRowProps {
  readonly readings: readonly (readonly [FieldId, FormattedValue])[];
  readonly isPrimary?: boolean;
}

function FieldRow({ readings, isPrimary = false }: FieldRowProps) {
  const styles = useStyles();
  const width = Math.min(sizes.panelMaxWidth, useWindowDimensions().width - 2 * spacing.gutter);
  return (
    <Row align="stretch" style={styles.row}>
      <DataFieldCellContext value={{ isPrimary, width: width / readings.length }}>
        {readings.map(([id, reading], index) => (
          <View key={id} style={[styles.cell, index > 0 && styles.laterCell]}>
            <DataField
              label={t(`team.map.fields.${id}.label`)}
              name={t(`team.map.fields.${id}.name`)}
              reading={reading}
            />
          </View>
        ))}
      </DataFieldCellContext>
    </Row>
  );
}

function BalloonStatus({
  position,
  nowMs,
}: {
  readonly position: MemberPosition | null;
  readonly nowMs: number;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLost = position?.phase === 'airborne' && hasTimedOut(position.fixAtMs, nowMs);
  const phaseKey = isLost ? 'signalLost' : (`phases.${position?.phase ?? 'idle'}` as const);
  return (
    <Row gap="sm" style={styles.status}>
      <BalloonIcon color={colors.accent} size={sizes.icon} />
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.cell}>
        {t(position ? `team.map.${phaseKey}` : 'team.map.waiting')}
      </AppText>
      {position && (
        <Badge
          tone={nowMs - position.fixAtMs > STALE_AFTER_MS ? 'caution' : 'success'}
          label={formatAge(nowMs - position.fixAtMs)}
        />
      )}
    </Row>
  );
}

/** The crew's instruments. Without signal, distance and bearing lead to the last known position. */
export function BalloonInstruments() {
  const format = useFormatter();
  const nowMs = useNowMs(SECOND_MS);
  const balloon = useTeamSession((session) => findPilot(session)?.position) ?? null;
  const own = useRecording(({ flightState }) =>
    flightState?.isPositionStale ? undefined : flightState?.position
  );
  const live = balloon && nowMs - balloon.fixAtMs <= STALE_AFTER_MS ? balloon : null;

  return (
    <InstrumentPanel>
      <BalloonStatus position={balloon} nowMs={nowMs} />
      <FieldRow
        isPrimary
        readings={[
          ['distance', format.range(own && balloon ? computeDistanceM(own, balloon) : null)],
          ['bearing', format.bearing(own && balloon ? computeBearingDeg(own, balloon) : null)],
        ]}
      />
      <FieldRow
        readings={[
          ['altitude', format.altitude(live?.altitudeMslM ?? null)],
          ['climb', format.verticalSpeed(live?.verticalSpeedMps ?? null, { signed: true })],
          ['speed', format.speed(live?.speedMps ?? null)],
        ]}
      />
    </InstrumentPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: { paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  row: { borderTopWidth: spacing.hairline, borderTopColor: colors.divider },
  cell: { flex: 1, minWidth: 0 },
  laterCell: { borderLeftWidth: spacing.hairline, borderLeftColor: colors.divider },
}));
