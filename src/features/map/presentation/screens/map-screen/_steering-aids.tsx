import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/core/theme/tokens';
import { SteeringOverlay } from '@/features/prediction/presentation/components/steering-overlay';
import { useTeamRole } from '@/features/team/presentation/team-context';

/** Fills the map's left edge between the alerts and push-to-talk. */
export function SteeringAids({ onPress }: { readonly onPress: () => void }) {
  const hasTeam = useTeamRole() !== null;
  return (
    <View style={[styles.area, hasTeam && styles.aboveTalkButton]}>
      <SteeringOverlay onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-none' },
  aboveTalkButton: { marginBottom: sizes.talkTarget + spacing.sm },
});
