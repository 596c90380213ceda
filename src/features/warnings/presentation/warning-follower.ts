import type { NotificationService } from '@/core/platform/notifications';

import type { Warning } from '../domain/warning';
import type { AnnounceWarning } from './warning-announcer';

/** Long enough for the previous announcement to have been spoken. */
const REPEAT_INTERVAL_MS = 12_000;

export interface WarningUpdate {
  readonly timeMs: number;
  /** Most urgent first. */
  readonly visible: readonly Warning[];
  readonly raised: readonly Warning[];
}

/**
 * Returns a function to call with every sample. It announces raised warnings, repeats the most
 * urgent one while it is serious, and removes the notifications of those no longer shown.
 */
export function createWarningFollower(
  announce: AnnounceWarning,
  notifications: Pick<NotificationService, 'cancel'>
): (update: WarningUpdate) => void {
  const announcedAtMsById = new Map<string, number>();

  function announceAt(warning: Warning, timeMs: number): void {
    announcedAtMsById.set(warning.id, timeMs);
    announce(warning);
  }

  return ({ timeMs, visible, raised }) => {
    for (const warning of raised) announceAt(warning, timeMs);

    const [mostUrgent] = visible;
    if (mostUrgent?.severity === 'serious') {
      const elapsedMs = timeMs - (announcedAtMsById.get(mostUrgent.id) ?? -Infinity);
      if (elapsedMs >= REPEAT_INTERVAL_MS) announceAt(mostUrgent, timeMs);
    }

    for (const id of announcedAtMsById.keys()) {
      if (visible.some((warning) => warning.id === id)) continue;
      announcedAtMsById.delete(id);
      void notifications.cancel(id);
    }
  };
}
