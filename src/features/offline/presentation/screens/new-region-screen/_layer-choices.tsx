import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import type { StoredLayer } from '../../../domain/offline-region';
import type { TileCatalog, TileLayer, TileLayerId } from '../../../domain/tile-catalog';

interface LayerChoicesProps {
  readonly catalog: TileCatalog;
  readonly chosenIds: readonly TileLayerId[];
  /** The choice, with the base layer that an overlay needs. */
  readonly storedLayers: readonly StoredLayer[];
  readonly onChange: (chosenIds: readonly TileLayerId[]) => void;
}

export function LayerChoices({ catalog, chosenIds, storedLayers, onChange }: LayerChoicesProps) {
  const forbiddenNames = catalog.layers
    .filter(({ allowsOffline }) => !allowsOffline)
    .map(({ id }) => t(`map.layers.${id}`));

  function toggleLayer(id: TileLayerId): void {
    onChange(
      chosenIds.includes(id) ? chosenIds.filter((other) => other !== id) : [...chosenIds, id]
    );
  }

  return (
    <>
      <Row role="group" aria-label={t('offline.new.layers')} wrap gap="sm">
        {catalog.layers.map((layer) => (
          <LayerChoice
            key={layer.id}
            layer={layer}
            isChecked={storedLayers.some(({ id }) => id === layer.id)}
            onPress={() => toggleLayer(layer.id)}
          />
        ))}
      </Row>
      {forbiddenNames.length > 0 && (
        <AppText variant="footnote" maxFontSizeMultiplier={1.2} color="secondary">
          {t('offline.new.forbidden', {
            count: forbiddenNames.length,
            layers: forbiddenNames.join(', '),
          })}
        </AppText>
      )}
    </>
  );
}

interface LayerChoiceProps {
  readonly layer: TileLayer;
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

function LayerChoice({ layer, isChecked, onPress }: LayerChoiceProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const uncheckedIcon = layer.allowsOffline ? Circle : Lock;
  const Icon = isChecked ? CircleCheck : uncheckedIcon;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={!layer.allowsOffline}
      onPress={onPress}
      style={[styles.choice, isChecked && styles.checked]}
    >
      <Icon size={sizes.icon} color={isChecked ? colors.accent : colors.secondary} />
      <AppText variant="label" maxFontSizeMultiplier={1.2} color={isChecked ? 'accent' : 'text'}>
        {t(`map.layers.${layer.id}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.instrumentBorder,
    borderColor: colors.divider,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
