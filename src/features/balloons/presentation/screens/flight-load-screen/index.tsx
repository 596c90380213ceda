import { useLocalSearchParams } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';

import { AppText } from '@/core/components/app-text';
import { navigateBack } from '@/core/components/back-button';
import { FallbackScreen } from '@/core/components/fallback-screens';
import { Screen } from '@/core/components/screen';
import { Card } from '@/core/components/section';
import { t } from '@/core/i18n/translate';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import { computeLoad } from '../../../domain/load/load';
import { useLoadSheet } from '../../balloons-context';
import { LoadSummary } from '../../components/load/load-summary';
import { LoadVerdict } from '../../components/load/load-verdict';
import { ShareSheetButton } from '../../components/load/share-sheet-button';
import { SheetTable } from '../../components/load/sheet-table';
import {
  describeBalloon,
  describeCalculationTime,
  listInputLines,
  listLiftLines,
  listMassLines,
} from '../../describe-load';

/** The sheet that was saved with the flight that the route's `id` names. */
export function FlightLoadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const format = useFormatter();
  const sheet = useLoadSheet(id);
  if (!sheet) {
    return (
      <FallbackScreen
        icon={Scale}
        title={t('balloons.load.noSheetTitle')}
        message={t('balloons.load.noSheetMessage')}
        actionLabel={t('common.back')}
        onAction={navigateBack}
      />
    );
  }
  const load = computeLoad(sheet);
  return (
    <Screen
      title={t('balloons.load.sheet')}
      subtitle={describeCalculationTime(sheet)}
      actions={<ShareSheetButton sheet={sheet} />}
    >
      <Card>
        <AppText variant="headline">{describeBalloon(sheet)}</AppText>
        <LoadVerdict load={load} />
      </Card>
      <LoadSummary lift={load.lift} load={load} />
      <SheetTable title={t('balloons.load.masses')} lines={listMassLines(sheet, load, format)} />
      <SheetTable title={t('balloons.load.inputs')} lines={listInputLines(sheet, format)} />
      <SheetTable
        title={t('balloons.load.breakdown')}
        lines={listLiftLines(load.lift, format)}
        footnote={t('balloons.load.disclaimer')}
      />
    </Screen>
  );
}
