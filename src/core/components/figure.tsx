import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/core/theme/tokens';

import { AppText, type TextColor } from './app-text';
import { Column, Row } from './layout';
import { useIsLargeText } from './use-is-large-text';

const MAX_FONT_SCALE = 1.2;
const LARGE_TEXT_COLUMN_COUNT = 2;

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
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value}
        {unit && (
          <AppText
            variant="tag"
            color="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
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
  const maxColumnCount = useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : columnCount;
  const widthPercent = Math.floor(100 / Math.min(columnCount, maxColumnCount));
  return (
    <Row wrap align="flex-start" style={{ rowGap: spacing.md }}>
      {Children.map(Children.toArray(children), (figure) => (
        <View style={{ width: `${widthPercent}%`, paddingRight: spacing.xs }}>{figure}</View>
      ))}
    </Row>
  );
}
