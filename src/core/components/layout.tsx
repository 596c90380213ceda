import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/core/theme/tokens';

interface LayoutProps extends ViewProps {
  readonly gap?: keyof typeof spacing;
  readonly align?: ViewStyle['alignItems'];
  readonly justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  readonly grow?: boolean;
  readonly wrap?: boolean;
}

export function Column({ gap, align, justify, grow, wrap, style, ...viewProps }: LayoutProps) {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...layoutProps }: LayoutProps) {
  return <Column {...layoutProps} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
