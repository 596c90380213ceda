import { usePositionUpdates } from '@/features/recording/presentation/use-position-updates';
import { useIsCrewView } from '@/features/team/presentation/use-is-crew-view';

import { CrewView } from './_crew-view';
import { PilotView } from './_pilot-view';

export function MapScreen() {
  usePositionUpdates('map');
  return useIsCrewView() ? <CrewView /> : <PilotView />;
}
