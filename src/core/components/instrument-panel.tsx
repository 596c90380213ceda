import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/core/theme/theme';
import { radii, sizes } from '@/core/theme/tokens';

/** The opaque, outlined surface behind anything that is read in flight. */
export function InstrumentPanel({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderRadius: radii.panel,
    borderWidth: sizes.instrumentBorder,
    borderColor: colors.instrumentBorder,
    boxShadow: colors.shadow,
  },
}));
