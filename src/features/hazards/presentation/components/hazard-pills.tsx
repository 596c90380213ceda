import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

import { StatusPill } from '@/core/components/status-pill';
import { t } from '@/core/i18n/translate';
import { useRecording } from '@/features/recording/presentation/recording-context';

import type { DataState } from '../../domain/data-status';
import { HAZARD_KINDS, type HazardKind } from '../../domain/hazard-repository';
import { useHazards } from '../hazards-context';
import { useDataStatus } from '../use-data-status';

function listProblems(
  states: Readonly<Record<HazardKind, DataState | undefined>>,
  isAirborne: boolean
): string[] {
  if (HAZARD_KINDS.every((kind) => states[kind] === 'missing'))
    return [t('hazards.data.pills.bothMissing')];
  return HAZARD_KINDS.flatMap((kind) => {
    const state = states[kind];
    if (!state || state === 'current' || (state === 'loading' && !isAirborne)) return [];
    return t(`hazards.data.pills.${kind}.${state}`);
  });
}

/** Says when an empty map does not mean that there are no hazards. */
export function HazardPills() {
  const isAirborne = useRecording(({ state }) => state.phase === 'airborne');
  const states = {
    airspaces: useDataStatus('airspaces')?.state,
    obstacles: useDataStatus('obstacles')?.state,
  };
  const needsZoom = useHazards(
    ({ isMapComplete, position }) => !isMapComplete && position !== null
  );
  return (
    <>
      {listProblems(states, isAirborne).map((label) => (
        <StatusPill key={label} isCaution icon={TriangleAlert} label={label} />
      ))}
      {needsZoom && <StatusPill icon={ZoomIn} label={t('hazards.data.pills.zoomForAll')} />}
    </>
  );
}
