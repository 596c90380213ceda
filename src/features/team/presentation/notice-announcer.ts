import { t } from '@/core/i18n/translate';
import type { PlatformServices } from '@/core/platform/platform-services';
import { MINUTE_MS } from '@/core/units/time-format';

import type { Notice } from '../domain/notice';

type Device = Pick<
  PlatformServices,
  'alarmSound' | 'clock' | 'haptics' | 'notifications' | 'speech'
>;

/** Sounds and speaks a received notice, with its age if it was delayed, and posts a notification. */
export function announceNotice(notice: Notice, device: Device): void {
  const title = t(`team.notices.${notice.kind}`);
  const count = Math.floor((device.clock.nowMs() - notice.sentAtMs) / MINUTE_MS);
  const body = t(count < 1 ? 'team.messages.from' : 'team.messages.fromEarlier', {
    name: notice.senderName,
    count,
  });
  const isUrgent = notice.kind === 'do_not_land_here' || notice.kind === 'landed';

  device.haptics.vibrate('caution');
  void device.alarmSound.play('notice');
  device.speech.speak(`${title}. ${body}`);
  const channel = isUrgent ? 'alarm' : 'notice';
  void device.notifications.post({ id: `team:${notice.id}`, title, body, channel });
}
