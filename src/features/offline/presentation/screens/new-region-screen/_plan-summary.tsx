import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import type { BoundingBox } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { MAX_REGION_SIDE_M, type PlanProblem } from '../../../domain/region-plan';
import { formatExtent, formatSize } from '../../describe-region';

/** The summary takes its height from the map. */
const MAX_FONT_SCALE = 1.15;

interface PlanSummaryProps {
  readonly box: BoundingBox | null;
  readonly sizeBytes: number;
  readonly problem: PlanProblem | null;
}

export function PlanSummary({ box, sizeBytes, problem }: PlanSummaryProps) {
  const format = useFormatter();
  const maxSide = format.distance(MAX_REGION_SIDE_M, { decimalCount: 0 }).text;
  return (
    <Column aria-live="polite">
      <Row wrap justify="space-between" align="baseline">
        <AppText testID="region-extent" variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {box ? formatExtent(box, format) : t('common.loading')}
        </AppText>
        {box && problem !== 'tooLarge' && (
          <AppText
            variant="headline"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            color={problem ? 'danger' : 'accent'}
          >
            {t('offline.estimate', { size: formatSize(sizeBytes) })}
          </AppText>
        )}
      </Row>
      <AppText
        variant="footnote"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        color={problem ? 'danger' : 'secondary'}
      >
        {problem ? t(`offline.new.${problem}`, { maxSide }) : t('offline.new.included')}
      </AppText>
    </Column>
  );
}
