import BellRing from 'lucide-react-native/icons/bell-ring';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { ListRow } from '@/core/components/list-row';
import { RowGroup, Section } from '@/core/components/section';
import { SwitchRow } from '@/core/components/selection-rows';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';
import type { Warning } from '@/features/warnings/domain/warning';
import { useWarningsFeature } from '@/features/warnings/presentation/warnings-context';

import { useSetting } from '../../settings-context';

const EXAMPLE_WARNING: Warning = {
  kind: 'obstacle',
  id: 'example',
  severity: 'warning',
  obstacleType: 'powerLine',
  name: null,
  distanceM: 400,
  bearingDeg: 90,
  heightDifferenceM: -50,
  timeToConflictS: null,
  isHeightEstimated: false,
};

export function WarningsSection() {
  const { announce } = useWarningsFeature();
  const [hasSound, setHasSound] = useSetting('warningSound');
  const [hasSpeech, setHasSpeech] = useSetting('warningSpeech');
  return (
    <Section title={t('settings.sections.warnings')} footnote={t('settings.warnings.footnote')}>
      <RowGroup>
        <SwitchRow
          icon={Volume2}
          title={t('settings.warnings.sound')}
          isOn={hasSound}
          onChange={setHasSound}
        />
        <SwitchRow
          icon={Speech}
          iconColor={hues.teal}
          title={t('settings.warnings.speech')}
          isOn={hasSpeech}
          onChange={setHasSpeech}
        />
        <ListRow
          icon={BellRing}
          iconColor={hues.purple}
          title={t('settings.warnings.test')}
          onPress={() => announce(EXAMPLE_WARNING)}
        />
      </RowGroup>
    </Section>
  );
}
