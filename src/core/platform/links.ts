import type { ResultAsync } from 'neverthrow';

import type { AppError } from '@/core/errors/app-error';
import type { LatLon } from '@/core/geo/coordinates';

export interface LinkService {
  /** Shows an HTTP or HTTPS `url` in the in-app browser. */
  openBrowser(url: string): ResultAsync<void, AppError>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): ResultAsync<void, AppError>;
  /** Shows a pin named `label` in the phone's maps app. */
  openMaps(position: LatLon, label: string): ResultAsync<void, AppError>;
}
