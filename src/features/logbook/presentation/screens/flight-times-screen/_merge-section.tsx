import Merge from 'lucide-react-native/icons/merge';
import { useCallback, useState } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import type { FlightRecord } from '@/features/flight/domain/flight';

import { describeSites } from '../../../domain/describe-sites';
import { describeTimes } from '../../describe-times';
import { useLogbookFeature } from '../../logbook-context';
import { useLogbookQuery } from '../../use-logbook-query';
import { useOpenFlightId } from '../../use-open-flight-id';

interface MergeSectionProps {
  readonly flight: FlightRecord;
  readonly onMerge: (other: FlightRecord) => void;
}

export function MergeSection({ flight, onMerge }: MergeSectionProps) {
  const { editor } = useLogbookFeature();
  const openFlightId = useOpenFlightId();
  const [chosen, setChosen] = useState<FlightRecord | null>(null);
  const candidates = useLogbookQuery(
    useCallback(() => editor.findMergeCandidates(flight), [editor, flight])
  ).unwrapOr([]);

  return (
    <Section title={t('logbook.times.merge')} footnote={t('logbook.times.mergeHint')}>
      {candidates.length > 0 && (
        <RowGroup>
          {candidates.map((other) => (
            <ListRow
              key={other.id}
              icon={Merge}
              iconColor={hues.teal}
              title={t('logbook.times.mergeWith', { times: describeTimes(other.body) })}
              subtitle={
                other.id === openFlightId
                  ? t('logbook.detail.stillRecording')
                  : describeSites(other.body)
              }
              disabled={other.id === openFlightId}
              onPress={() => setChosen(other)}
            />
          ))}
        </RowGroup>
      )}
      {chosen && (
        <ConfirmDialog
          title={t('logbook.times.mergeTitle')}
          message={t('logbook.times.mergeMessage')}
          confirmLabel={t('logbook.times.merge')}
          onConfirm={() => onMerge(chosen)}
          onClose={() => setChosen(null)}
        />
      )}
    </Section>
  );
}
