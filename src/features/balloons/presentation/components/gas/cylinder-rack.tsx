import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { useIsLargeText } from '@/core/components/use-is-large-text';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { type Cylinder, getAvailableKg, getFillFraction } from '../../../domain/cylinder';
import { getFillPercent, getLevelTone } from '../../format-gas';
import { CylinderGauge } from '../cylinder-gauge';
import { CylinderDialog, type LevelEntry } from './cylinder-dialog';
import { useGasCommands } from './use-gas-commands';

const GAUGE_HEIGHT = 92;

interface CylinderRackProps {
  readonly cylinders: readonly Cylinder[];
  readonly levelEntry: LevelEntry;
}

/** The cylinders in two columns, or one for large text. A tap opens one; a long press marks it empty. */
export function CylinderRack({ cylinders, levelEntry }: CylinderRackProps) {
  const styles = useStyles();
  const [openId, setOpenId] = useState<string | null>(null);
  const isLargeText = useIsLargeText();
  const opened = cylinders.find(({ id }) => id === openId);
  return (
    <Row wrap align="stretch" style={styles.rack}>
      {cylinders.map((cylinder) => (
        <View key={cylinder.id} style={[styles.cell, isLargeText && styles.wideCell]}>
          <CylinderCard cylinder={cylinder} onPress={() => setOpenId(cylinder.id)} />
        </View>
      ))}
      {opened && (
        <CylinderDialog cylinder={opened} levelEntry={levelEntry} onClose={() => setOpenId(null)} />
      )}
    </Row>
  );
}

function CylinderCard({
  cylinder,
  onPress,
}: {
  readonly cylinder: Cylinder;
  readonly onPress: () => void;
}) {
  const styles = useStyles();
  const format = useFormatter();
  const { markEmpty } = useGasCommands();
  const { label } = cylinder;
  const isActive = cylinder.state === 'inUse';
  const fillFraction = getFillFraction(cylinder);
  const percent = getFillPercent(cylinder);
  const mass = format.mass(getAvailableKg(cylinder), { decimalCount: 1 }).text;
  const state = t(`balloons.gas.states.${cylinder.state}`);

  return (
    <Pressable
      role="button"
      aria-label={t('balloons.gas.cylinderLabel', { label, percent, mass, state })}
      onPress={onPress}
      onLongPress={fillFraction > 0 ? () => markEmpty(cylinder) : undefined}
      style={({ pressed }) => [
        styles.card,
        isActive && styles.activeCard,
        pressed && styles.pressed,
      ]}
    >
      <CylinderGauge fillFraction={fillFraction} height={GAUGE_HEIGHT} isActive={isActive} />
      <Column grow align="flex-start">
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
        <AppText
          variant="instrument"
          color={fillFraction > 0 ? getLevelTone(fillFraction) : 'secondary'}
          allowFontScaling={false}
        >
          {percent}
          <AppText variant="label" color="secondary" allowFontScaling={false}>
            {` ${t('balloons.symbols.percent')}`}
          </AppText>
        </AppText>
        <AppText variant="detail" color="secondary" maxFontSizeMultiplier={1.2}>
          {mass}
        </AppText>
        <View style={[styles.badge, isActive && styles.activeBadge]}>
          <AppText
            variant="tag"
            color="secondary"
            allowFontScaling={false}
            style={isActive && styles.activeText}
          >
            {state}
          </AppText>
        </View>
      </Column>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rack: { margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
  wideCell: { width: '100%' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: sizes.instrumentBorder,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  activeCard: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1.5px ${colors.accent}` },
  pressed: { backgroundColor: colors.accentSoft },
  badge: {
    marginTop: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.hairline,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  activeBadge: { backgroundColor: colors.accent },
  activeText: { color: colors.onAccent },
}));
