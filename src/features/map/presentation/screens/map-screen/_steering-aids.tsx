import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/core/theme/tokens';
import { SteeringOverlay } from '@/features/prediction/presentation/components/steering-overlay';
import { useTeamRole } from '@/features/team/presentation/team-context';

/** In less room than this, the legend would reach over the talk button. */
const MIN_HEIGHT = 112;
/** The talk button and the pill above it that names who talks. */
const TALK_CONTROLS_HEIGHT = sizes.talkTarget + sizes.target;

/** Fills the map's left edge between the alerts and push-to-talk. */
export function SteeringAids({ onPress }: { readonly onPress: () => void }) {
  const hasTeam = useTeamRole() !== null;
  const [height, setHeight] = useState(0);
  return (
    <View
      style={[styles.area, hasTeam && styles.aboveTalkButton]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {(!hasTeam || height >= MIN_HEIGHT) && <SteeringOverlay onPress={onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  aboveTalkButton: { marginBottom: TALK_CONTROLS_HEIGHT },
});
