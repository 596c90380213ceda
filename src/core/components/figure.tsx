import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/core/theme/tokens';

import { AppText, type TextColor } from './app-text';
import { Column, Row } from './layout';

interface FigureProps {
  readonly label: string;
  readonly value: string;
  readonly unit?: string;
  readonly color?: TextColor;
  readonly size?: 'regular' | 'large';
}

/** A labelled number. Spread a FormattedValue into it for `value` and `unit`. */
export function Figure({ label, value, unit, color, size = 'regular' }: FigureProps) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}>
      <AppText variant="footnote" color="secondary">
        {label}
      </AppText>
      <AppText
        variant={size === 'large' ? 'instrument' : 'figure'}
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {value}
        {unit && (
          <AppText
            variant="tag"
            color="secondary"
            style={{ letterSpacing: 0 }}
          >{` ${unit}`}</AppText>
        )}
      </AppText>
    </Column>
  );
}

interface FigureGridProps {
  readonly columnCount?: number;
  readonly children: ReactNode;
}

export function FigureGrid({ columnCount = 3, children }: FigureGridProps) {
  return (
    <Row wrap align="flex-start" style={{ rowGap: spacing.md }}>
      {Children.map(Children.toArray(children), (figure) => (
        <View style={{ width: `${Math.floor(100 / columnCount)}%`, paddingRight: spacing.xs }}>
          {figure}
        </View>
      ))}
    </Row>
  );
}
