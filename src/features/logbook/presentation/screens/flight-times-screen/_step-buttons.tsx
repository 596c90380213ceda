import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/layout';
import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes } from '@/core/theme/tokens';
import { MINUTE_MS, SECOND_MS } from '@/core/units/time-format';

const STEPS = [
  ['minuteBack', -MINUTE_MS],
  ['back', -10 * SECOND_MS],
  ['forward', 10 * SECOND_MS],
  ['minuteForward', MINUTE_MS],
] as const;

export function StepButtons({ onStep }: { readonly onStep: (stepMs: number) => void }) {
  const styles = useStyles();
  return (
    <Row gap="sm">
      {STEPS.map(([name, stepMs]) => (
        <Touchable key={name} onPress={() => onStep(stepMs)} style={styles.button}>
          <AppText variant="label" color="accent" align="center" maxFontSizeMultiplier={1.2}>
            {t(`logbook.times.steps.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
}));
