import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/core/theme/tokens';
import { SteeringOverlay } from '@/features/prediction/presentation/components/steering-overlay';
import { useTeamRole } from '@/features/team/presentation/team-context';

interface SteeringAidsProps {
  readonly onPress: () => void;
  readonly onWidthChange: (width: number) => void;
}

/** Fills the map's left edge between the alerts and push-to-talk. */
export function SteeringAids({ onPress, onWidthChange }: SteeringAidsProps) {
  const hasTeam = useTeamRole() !== null;
  const [height, setHeight] = useState(0);
  return (
    <View
      style={[styles.area, hasTeam && styles.aboveTalkButton]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}>
        <SteeringOverlay maxHeight={height} onPress={onPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 0, alignItems: 'flex-start', pointerEvents: 'box-none' },
  aboveTalkButton: { marginBottom: sizes.talkTarget },
});
