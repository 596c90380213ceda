import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { fixedColors, radii, sizes, spacing } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { Warning } from '../../domain/warning';
import { describeWarning } from '../describe-warning';
import { WarningIcon } from './warning-icon';

const MAX_FONT_SCALE = 1.2;
const ICON_SIZE = 36;

/** Keeps a number with its unit, and "in" and "same" with the next word, when the detail wraps. */
const joinUnits = (detail: string) => detail.replace(/(\d|· in|· same) (?!·)/g, '$1\u00A0');

interface WarningBannerProps {
  /** Most urgent first. */
  readonly warnings: readonly Warning[];
  readonly onAcknowledge: (warningId: string) => void;
}

/** Shows the most urgent warning, and how many wait behind it. */
export function WarningBanner({ warnings, onAcknowledge }: WarningBannerProps) {
  const format = useFormatter();
  const [warning] = warnings;
  if (!warning) return null;

  const { title, detail } = describeWarning(warning, format);
  const [fill, ink] =
    warning.severity === 'caution'
      ? [fixedColors.cautionFill, fixedColors.black]
      : [fixedColors.warningFill, fixedColors.white];
  return (
    <Row role="alert" gap="sm" style={[styles.banner, { backgroundColor: fill }]}>
      <WarningIcon warning={warning} color={ink} size={ICON_SIZE} />
      <Column grow>
        <AppText
          variant="figure"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ color: ink }}
        >
          {title}
        </AppText>
        <AppText
          variant="label"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ color: ink }}
        >
          {joinUnits(detail)}
        </AppText>
      </Column>
      <Pressable
        role="button"
        aria-label={t('warnings.acknowledgeLabel', { title })}
        onPress={() => onAcknowledge(warning.id)}
        style={({ pressed }) => [
          styles.button,
          { borderColor: ink, backgroundColor: pressed ? fill : ink },
        ]}
      >
        {({ pressed }) => (
          <>
            <AppText
              variant="figure"
              maxFontSizeMultiplier={1}
              style={{ color: pressed ? ink : fill }}
            >
              {t('warnings.acknowledge')}
            </AppText>
            {warnings.length > 1 && (
              <AppText
                variant="caption"
                maxFontSizeMultiplier={1}
                style={{ color: pressed ? ink : fill }}
              >
                {t('warnings.more', { count: warnings.length - 1 })}
              </AppText>
            )}
          </>
        )}
      </Pressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: spacing.sm,
    borderRadius: radii.panel,
    borderWidth: sizes.instrumentBorder,
    borderColor: fixedColors.ink,
  },
  button: {
    width: sizes.flightTarget,
    height: sizes.flightTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: sizes.instrumentBorder,
  },
});
