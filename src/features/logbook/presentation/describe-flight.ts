import { formatTime } from '@/core/units/time-format';
import type { Flight } from '@/features/flight/domain/flight';

/** "06:30 – 07:45". */
export function describeTimes({ takeoffAtMs, landingAtMs }: Flight): string {
  return `${formatTime(takeoffAtMs)} – ${formatTime(landingAtMs)}`;
}

/** "Weilheim → Seeshaupt", one site alone, or an empty string. */
export function describeSites({
  launchSite,
  landingSite,
}: Pick<Flight, 'launchSite' | 'landingSite'>): string {
  return [launchSite, landingSite].filter(Boolean).join(' → ');
}
