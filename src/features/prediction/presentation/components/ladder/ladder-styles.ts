import { applyOpacity } from '@/core/theme/color-ramp';
import { createThemedStyles } from '@/core/theme/theme';
import { fonts, hues, radii } from '@/core/theme/tokens';

/** The styles that the full and the pinned ladder share. */
export const useLadderStyles = createThemedStyles(() => ({
  figure: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
  /** In the colour of the active waypoint. */
  bestRow: {
    borderRadius: radii.button,
    backgroundColor: applyOpacity(hues.pink, 0.16),
    boxShadow: `inset 0px 0px 0px 2px ${hues.pink}`,
  },
}));
