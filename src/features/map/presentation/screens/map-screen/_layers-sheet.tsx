import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import { Sheet } from '@/core/components/sheet';
import { t } from '@/core/i18n/translate';
import { settingsSchema } from '@/features/settings/domain/settings';
import { useSetting } from '@/features/settings/presentation/settings-context';

const DETENTS = [0.6, 1];

export function LayersSheet(sheetProps: {
  readonly topInset: number;
  readonly onClose: () => void;
}) {
  const [baseLayer, setBaseLayer] = useSetting('baseLayer');
  const [trackColor, setTrackColor] = useSetting('trackColor');
  const { shape } = settingsSchema;
  return (
    <Sheet {...sheetProps} title={t('map.layers.title')} detents={DETENTS}>
      <Section title={t('map.layers.baseLayer')}>
        <SegmentedControl
          label={t('map.layers.baseLayer')}
          options={shape.baseLayer.options.map((value) => ({
            value,
            label: t(`map.layers.${value}`),
          }))}
          value={baseLayer}
          onChange={setBaseLayer}
        />
      </Section>
      <Section title={t('map.layers.trackColor')}>
        <SegmentedControl
          label={t('map.layers.trackColor')}
          options={shape.trackColor.options.map((value) => ({
            value,
            label: t(`map.layers.${value}`),
          }))}
          value={trackColor}
          onChange={setTrackColor}
        />
      </Section>
    </Sheet>
  );
}
