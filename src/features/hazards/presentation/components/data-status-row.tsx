import { Badge } from '@/core/components/badge';
import { ListRow } from '@/core/components/list-row';
import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import { formatAge, MINUTE_MS } from '@/core/units/time-format';

import type { HazardKind } from '../../domain/hazard-repository';
import { useDataStatus } from '../use-data-status';

const TONES = {
  current: 'success',
  loading: 'neutral',
  partial: 'caution',
  old: 'caution',
  missing: 'caution',
} as const;
const TITLE_KEYS = {
  airspaces: 'hazards.layers.showAirspaces',
  obstacles: 'hazards.layers.showObstacles',
} as const;

/** The state, age and source of one kind of data. */
export function DataStatusRow({ kind }: { readonly kind: HazardKind }) {
  const status = useDataStatus(kind);
  const nowMs = useNowMs(MINUTE_MS);
  const title = t(TITLE_KEYS[kind]);
  if (!status) return <ListRow title={title} subtitle={t('hazards.data.noPosition')} />;

  const { state, dataAtMs, attribution } = status;
  const age = dataAtMs !== null && t('hazards.data.age', { age: formatAge(nowMs - dataAtMs) });
  return (
    <ListRow
      title={title}
      subtitle={[age, attribution].filter(Boolean).join('\n')}
      trailing={<Badge tone={TONES[state]} label={t(`hazards.data.states.${state}`)} />}
    />
  );
}
