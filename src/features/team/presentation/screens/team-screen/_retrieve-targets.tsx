import Navigation from 'lucide-react-native/icons/navigation';

import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { useNowMs } from '@/core/context/use-now-ms';
import { t } from '@/core/i18n/translate';
import { formatAge, SECOND_MS } from '@/core/units/time-format';

import { listRetrieveTargets, type RetrieveTarget } from '../../../domain/retrieve';
import { useTeamSession } from '../../team-context';
import { TARGET_SYMBOLS } from '../../team-symbols';
import { formatCoordinates, useRetrieveActions } from '../../use-retrieve-actions';
import { useDistanceText } from './_use-distance-text';

function TargetRow({ target }: { readonly target: RetrieveTarget }) {
  const { openInMaps } = useRetrieveActions();
  const name = t(`team.retrieve.targets.${target.kind}`);
  const details = [
    useDistanceText(target.position),
    formatAge(useNowMs(SECOND_MS) - target.timeMs),
  ];
  return (
    <ListRow
      icon={TARGET_SYMBOLS[target.kind].icon}
      iconColor={TARGET_SYMBOLS[target.kind].color}
      title={name}
      subtitle={`${details.filter(Boolean).join(' · ')}\n${formatCoordinates(target.position)}`}
      trailing={
        <IconButton
          icon={Navigation}
          variant="primary"
          label={t('team.retrieve.openTarget', { target: name })}
          onPress={() => openInMaps(target)}
        />
      }
    />
  );
}

export function RetrieveTargets() {
  const session = useTeamSession((current) => current);
  const targets = session ? listRetrieveTargets(session) : [];
  if (targets.length === 0) return null;
  return (
    <Section title={t('team.retrieve.title')}>
      <RowGroup>
        {targets.map((target) => (
          <TargetRow key={target.kind} target={target} />
        ))}
      </RowGroup>
    </Section>
  );
}
