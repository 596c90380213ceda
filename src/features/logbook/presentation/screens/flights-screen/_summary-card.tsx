import { Card } from '@/core/components/section';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { addOpeningBalance, type Totals } from '../../../domain/totals';
import { TotalsFigures } from '../../components/totals-figures';

interface SummaryCardProps {
  readonly totals: Totals;
  readonly isFiltered: boolean;
}

export function SummaryCard({ totals, isFiltered }: SummaryCardProps) {
  const [openingBalance] = useSetting('openingBalance');
  return (
    <Card>
      <TotalsFigures totals={isFiltered ? totals : addOpeningBalance(totals, openingBalance)} />
    </Card>
  );
}
