/** `caution` and `warning` run the vibration motor; the others are brief touch feedback. */
export type HapticPattern = 'impact' | 'success' | 'caution' | 'warning';

export interface HapticsService {
  vibrate(pattern: HapticPattern): void;
}
