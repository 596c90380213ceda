import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Badge } from '@/core/components/badge';
import { Column, Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { requiresWarning } from '../../../domain/airspace';
import type { StackedAirspace } from '../../../domain/find-airspaces';
import { describeAirspaceKind, describeLimits } from '../../describe-hazard';
import { getAirspaceStyleName } from '../../hazard-styles';
import { AreaSwatch } from '../area-swatch';

interface AirspaceRowProps {
  readonly item: StackedAirspace;
  readonly ownAltitudeMslM: number | null;
}

function RelativeHeight({
  item: { airspace, floorMslM, ceilingMslM },
  ownAltitudeMslM,
}: AirspaceRowProps) {
  const format = useFormatter();
  if (ownAltitudeMslM === null) return null;
  if (ownAltitudeMslM < floorMslM)
    return (
      <Badge
        label={t('hazards.stack.above', {
          height: format.altitude(floorMslM - ownAltitudeMslM).text,
        })}
      />
    );
  if (ownAltitudeMslM > ceilingMslM)
    return (
      <Badge
        label={t('hazards.stack.below', {
          height: format.altitude(ownAltitudeMslM - ceilingMslM).text,
        })}
      />
    );
  return (
    <Badge
      tone={requiresWarning(airspace) ? 'caution' : 'accent'}
      label={t('hazards.stack.atYourAltitude')}
    />
  );
}

export function AirspaceRow(props: AirspaceRowProps) {
  const { airspace } = props.item;
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <AreaSwatch styleName={getAirspaceStyleName(airspace)} />
      <Column grow gap="xs">
        <AppText variant="headline">{airspace.name}</AppText>
        <AppText variant="detail" color="secondary">
          {describeAirspaceKind(airspace)}
        </AppText>
        <Row wrap gap="sm">
          <AppText variant="label">{describeLimits(airspace)}</AppText>
          <RelativeHeight {...props} />
        </Row>
        {airspace.frequencies.map(({ mhz, name }, index) => (
          <Row key={index} wrap gap="sm" align="baseline">
            <AppText variant="figure" color="accent">
              {mhz}
            </AppText>
            <AppText variant="detail" color="secondary">
              {name || t('hazards.stack.megahertz')}
            </AppText>
          </Row>
        ))}
        {airspace.isPartTime && (
          <AppText variant="detail" color="caution">
            {t('hazards.stack.partTime')}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
