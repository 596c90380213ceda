import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/core/theme/theme';
import { type TextVariant, typography } from '@/core/theme/tokens';

const MAX_FONT_SCALE = 1.6;

export type TextColor = 'text' | 'secondary' | 'accent' | 'success' | 'caution' | 'danger';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: TextColor;
  readonly align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
