import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { sizes } from '@/core/theme/tokens';

interface StepperRowProps {
  readonly label: string;
  readonly value: string;
  readonly steps: readonly ComponentProps<typeof IconButton>[];
}

/** A value that buttons change, so that the map stays in view instead of a keyboard. */
export function StepperRow({ label, value, steps }: StepperRowProps) {
  return (
    <Row gap="xs" style={styles.row}>
      <Column grow accessible role="group" aria-label={`${label}: ${value}`} aria-live="polite">
        <AppText variant="footnote" color="secondary">
          {label}
        </AppText>
        <AppText variant="figure" maxFontSizeMultiplier={1.2}>
          {value}
        </AppText>
      </Column>
      {steps.map((step) => (
        <IconButton key={step.label} {...step} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.target } });
