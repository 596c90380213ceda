import Radar from 'lucide-react-native/icons/radar';

import { Badge } from '@/core/components/badge';
import { ListRow } from '@/core/components/list-row';
import { StatusPill } from '@/core/components/status-pill';
import { useIsOnline } from '@/core/context/use-is-online';
import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import { formatAge, SECOND_MS } from '@/core/units/time-format';
import { useRecording } from '@/features/recording/presentation/recording-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useTraffic } from '../traffic-context';
import { useReception } from '../use-traffic';

const TONES = {
  live: 'success',
  waiting: 'neutral',
  offline: 'caution',
  unavailable: 'caution',
  old: 'caution',
} as const;

/** In airplane mode the map's own "No connection" pill says it for every service. */
export function TrafficPill() {
  const isAirborne = useRecording(({ state }) => state.phase === 'airborne');
  const [showTraffic] = useSetting('showTraffic');
  const isOnline = useIsOnline();
  const reception = useReception();
  if (!isOnline || !(showTraffic || isAirborne) || reception === 'live' || reception === 'waiting')
    return null;
  return <StatusPill isCaution icon={Radar} label={t(`traffic.pills.${reception}`)} />;
}

/** The state, age and source of the traffic data. */
export function TrafficStatusRow() {
  const reception = useReception();
  const report = useTraffic(({ state }) => state.report);
  const nowMs = useNowMs(SECOND_MS);
  const age = report && t('hazards.data.age', { age: formatAge(nowMs - report.dataAtMs) });
  return (
    <ListRow
      title={t('traffic.title')}
      subtitle={[age, report?.attribution].filter(Boolean).join('\n')}
      trailing={<Badge tone={TONES[reception]} label={t(`traffic.states.${reception}`)} />}
    />
  );
}
