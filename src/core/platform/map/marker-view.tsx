import { StyleSheet, View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';

import { useTheme } from '@/core/theme/theme';

import type { MapMarker, MapSymbol } from './map-scene';
import {
  computeMarkerLayout,
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
  type MarkerLayout,
} from './marker-layout';

const RIM_COLOR = '#FFFFFF';
const LIGHT_MAP_LABEL = { ink: '#14161A', halo: '#FFFFFF' };
const DIMMED_MAP_LABEL = { ink: '#FFFFFF', halo: '#0B1220' };
const HALO_WIDTH = 2;
const DISC_ICON_RATIO = 0.56;

type VisibleSymbol = Exclude<MapSymbol, { kind: 'label' }>;

function SymbolShape({ symbol }: { readonly symbol: VisibleSymbol }) {
  const { color, size } = symbol;
  if (symbol.kind === 'icon') {
    return (
      <View>
        <symbol.icon color={RIM_COLOR} size={size} strokeWidth={5} />
        <View style={StyleSheet.absoluteFill}>
          <symbol.icon color={color} size={size} strokeWidth={2.25} />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      {symbol.kind === 'disc' && (
        <symbol.icon color={RIM_COLOR} size={Math.round(size * DISC_ICON_RATIO)} strokeWidth={2} />
      )}
    </View>
  );
}

function MarkerLabel({ layout }: { readonly layout: MarkerLayout }) {
  const { width, labelTop, labelLines } = layout;
  const { ink, halo } = useTheme().isDark ? DIMMED_MAP_LABEL : LIGHT_MAP_LABEL;

  function renderLines(paint: TextProps) {
    return labelLines.map((line, index) => (
      <SvgText
        key={index}
        x={width / 2}
        y={index * LABEL_LINE_HEIGHT + LABEL_FONT_SIZE}
        textAnchor="middle"
        fontFamily="Inter_600SemiBold"
        fontSize={LABEL_FONT_SIZE}
        {...paint}
      >
        {line}
      </SvgText>
    ));
  }

  return (
    <View style={[styles.part, { top: labelTop }]}>
      <Svg width={width} height={labelLines.length * LABEL_LINE_HEIGHT}>
        {renderLines({ stroke: halo, strokeWidth: 2 * HALO_WIDTH, strokeLinejoin: 'round' })}
        {renderLines({ fill: ink })}
      </Svg>
    </View>
  );
}

/** A marker's symbol and label, at the size that `computeMarkerLayout` gives. */
export function MarkerView({ marker }: { readonly marker: MapMarker }) {
  const { symbol, rotationDeg = 0 } = marker;
  const layout = computeMarkerLayout(marker);

  return (
    <View
      collapsable={false}
      style={[styles.marker, { width: layout.width, height: layout.height }]}
    >
      {symbol.kind !== 'label' && (
        <View
          style={[
            styles.part,
            {
              top: layout.anchorTop - symbol.size / 2,
              transform: [{ rotate: `${rotationDeg}deg` }],
            },
          ]}
        >
          <SymbolShape symbol={symbol} />
        </View>
      )}
      {layout.labelLines.length > 0 && <MarkerLabel layout={layout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  part: { position: 'absolute' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    borderWidth: 2,
    borderColor: RIM_COLOR,
  },
});
