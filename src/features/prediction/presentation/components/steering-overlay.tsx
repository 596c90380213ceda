import { Touchable } from '@/core/components/touchable';
import { t } from '@/core/i18n/translate';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useSteering } from '../prediction-context';
import { EnvelopeLegend } from './envelope-legend';
import { PinnedLadder } from './ladder/pinned-ladder';

/** Holds three rows of the ladder, or the legend with its shortest bar. */
const MIN_HEIGHT = 84;

interface SteeringOverlayProps {
  readonly maxHeight: number;
  readonly onPress: () => void;
}

/** The pinned ladder, or else the drift envelope's legend. They share their colours. */
export function SteeringOverlay({ maxHeight, onPress }: SteeringOverlayProps) {
  const steering = useSteering();
  const [isPinned] = useSetting('pinWindLadder');
  const [showsEnvelope] = useSetting('showDriftEnvelope');
  if (maxHeight < MIN_HEIGHT || !steering?.rows.some(({ wind }) => wind !== null)) return null;

  if (isPinned) {
    return (
      <Touchable aria-label={t('prediction.ladder.pinned')} onPress={onPress}>
        <PinnedLadder steering={steering} maxHeight={maxHeight} />
      </Touchable>
    );
  }
  if (!steering.envelope || !showsEnvelope) return null;
  return (
    <Touchable aria-label={t('prediction.envelope.legend')} onPress={onPress}>
      <EnvelopeLegend steering={steering} maxHeight={maxHeight} />
    </Touchable>
  );
}
