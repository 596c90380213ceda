import { StyleSheet, View } from 'react-native';

import { fixedColors, hues, radii, sizes } from '@/core/theme/tokens';

import type { IconComponent } from './icon';

const dimensions = {
  small: { diameter: 36, glyph: 18 },
  regular: { diameter: sizes.target, glyph: sizes.icon },
  large: { diameter: sizes.control, glyph: sizes.iconLarge },
} as const;

interface IconDiscProps {
  readonly icon: IconComponent;
  readonly color?: string;
  readonly size?: keyof typeof dimensions;
}

export function IconDisc({ icon: Icon, color = hues.blue, size = 'regular' }: IconDiscProps) {
  const { diameter, glyph } = dimensions[size];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: diameter, height: diameter, backgroundColor: color }]}
    >
      <Icon color={fixedColors.white} size={glyph} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
