import Car from 'lucide-react-native/icons/car';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/core/components/app-text';
import { IconDisc } from '@/core/components/icon-disc';
import { Column } from '@/core/components/layout';
import { createThemedStyles, useTheme } from '@/core/theme/theme';
import { hues, radii, spacing } from '@/core/theme/tokens';

import { BALLOON_SYMBOL, NOTICE_SYMBOLS } from '../team-symbols';

const WIDTH = 332;
const HEIGHT = 132;
/** On a shorter screen the drawing gives way to the form and its keyboard. */
const MIN_WINDOW_HEIGHT = 700;

const ROADS =
  'M-170 112H70C110 112 120 104 160 104S230 118 262 100L330 60H500M96 -10L120 140M500 128H300L262 100';
const RIVER = 'M-170 20C-60 0 0 40 30 20S70 -6 90 -10';
const FIELDS = 'M236 34l62 -12l14 38l-56 26zM14 58l62 -6l8 46l-74 2zM128 6l70 -10l6 24l-70 12z';

function Drawing() {
  const styles = useStyles();
  const { colors } = useTheme();
  const line = { fill: 'none', strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden style={styles.drawing}>
      <Svg
        style={styles.background}
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Path d={FIELDS} fill={hues.green} opacity={0.16} />
        <Path d={RIVER} {...line} stroke={hues.blue} strokeWidth={8} opacity={0.16} />
        <Path d={ROADS} {...line} stroke={colors.surface} strokeWidth={7} />
        <Path d="M-170 90C-40 90 60 70 150 46" {...line} stroke={colors.accent} strokeWidth={4} />
        <Path
          d="M150 46C200 34 236 40 272 54"
          {...line}
          stroke={colors.accent}
          strokeWidth={3}
          strokeDasharray="1 8"
        />
        <Circle cx={150} cy={46} r={38} fill={hues.blue} opacity={0.16} />
      </Svg>
      <View style={styles.markers}>
        <View style={[styles.marker, { left: 124, top: 20 }]}>
          <IconDisc {...BALLOON_SYMBOL} size="large" />
        </View>
        <View style={[styles.marker, { left: 254, top: 36 }]}>
          <IconDisc {...NOTICE_SYMBOLS.intended_field} size="small" />
        </View>
        <View style={[styles.marker, { left: 186, top: 88 }]}>
          <IconDisc icon={Car} color={hues.orange} size="small" />
        </View>
      </View>
    </View>
  );
}

/** A drawn chase above a title and a sentence on what a team is for. */
export function ChaseIllustration(props: { readonly title: string; readonly message: string }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {useWindowDimensions().height >= MIN_WINDOW_HEIGHT && <Drawing />}
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="subtitle">
          {props.title}
        </AppText>
        <AppText color="secondary">{props.message}</AppText>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  drawing: { height: HEIGHT, alignItems: 'center', backgroundColor: colors.accentSoft },
  background: { position: 'absolute' },
  markers: { width: WIDTH, height: HEIGHT },
  marker: { position: 'absolute' },
  text: { padding: spacing.lg },
}));
