import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';

import { usePredictionFeature } from './prediction-context';

/** Returns a function that removes the trajectory from the Map tab, and offers an undo. */
export function useClearTrajectory(): () => void {
  const { trajectoryStore } = usePredictionFeature();
  const { showSuccess, showFailure } = useToast();
  return () => {
    const { trajectory, clear, keep } = trajectoryStore.getState();
    if (!trajectory) return;
    const undo = { label: t('common.undo'), onPress: () => keep(trajectory).orTee(showFailure) };
    clear().match(() => showSuccess(t('prediction.trajectory.cleared'), undo), showFailure);
  };
}
