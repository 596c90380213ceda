import type { Flight } from '@/features/flight/domain/flight';

/** "Weilheim → Seeshaupt", one site alone, or an empty string. */
export function describeSites(flight: Pick<Flight, 'launchSite' | 'landingSite'>): string {
  return [flight.launchSite, flight.landingSite].filter(Boolean).join(' → ');
}
