import { LocationDeniedPanel } from '@/features/recording/presentation/components/location-denied-panel';
import { useLocation } from '@/features/recording/presentation/recording-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { DataFieldGrid } from '../../fields/data-field-grid';

export function Instruments() {
  const [fieldIds] = useSetting('fields');
  const isPermitted = useLocation(({ permission }) => permission === 'granted');
  return isPermitted ? <DataFieldGrid fieldIds={fieldIds} /> : <LocationDeniedPanel />;
}
