import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { AppText } from '@/core/components/app-text';
import { IconDisc } from '@/core/components/icon-disc';
import { Column, Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import { useFormatter } from '@/features/settings/presentation/settings-context';

import type { Load } from '../../../domain/load/load';
import { describeBindingLimit, describeMargin } from '../../describe-load';

const appearances = {
  incomplete: { icon: Scale, hue: hues.slate, color: 'text' },
  within: { icon: CircleCheck, hue: hues.green, color: 'success' },
  over: { icon: TriangleAlert, hue: hues.red, color: 'danger' },
} as const;

/** The result in words. `load` is null while an input is missing or wrong. */
export function LoadVerdict({ load }: { readonly load: Load | null }) {
  const format = useFormatter();
  const status = load?.isOverLimit ? 'over' : 'within';
  const { icon, hue, color } = appearances[load ? status : 'incomplete'];
  return (
    <Row accessible role="status" gap="md">
      <IconDisc icon={icon} color={hue} size="small" />
      <Column grow>
        <AppText variant="headline" color={color} maxFontSizeMultiplier={1.2}>
          {load ? describeMargin(load, format) : t('balloons.load.incomplete')}
        </AppText>
        <AppText variant="footnote" color="secondary" maxFontSizeMultiplier={1.2}>
          {load ? describeBindingLimit(load, format) : t('balloons.load.incompleteNote')}
        </AppText>
      </Column>
    </Row>
  );
}
