import { usePlatform } from '@/core/context/platform-context';
import type { LatLon } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';
import { formatTime } from '@/core/units/time-format';

import type { RetrieveTarget } from '../domain/retrieve';

/** Decimal degrees to about a metre, which any maps app accepts in its search field. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Neither action needs a connection. */
export function useRetrieveActions() {
  const { links, share } = usePlatform();
  const { showFailure } = useToast();
  return {
    openInMaps: ({ kind, position }: RetrieveTarget) =>
      void links.openMaps(position, t(`team.retrieve.targets.${kind}`)).orTee(showFailure),
    sharePosition: (position: LatLon, fixAtMs: number) => {
      const parameters = { coordinates: formatCoordinates(position), time: formatTime(fixAtMs) };
      void share.shareText(t('team.retrieve.sharedText', parameters)).orTee(showFailure);
    },
  };
}
