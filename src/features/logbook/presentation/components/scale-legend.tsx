import { RampLegend } from '@/core/components/ramp-legend';
import type { TrackScale } from '@/features/flight/presentation/track-line';
import { useFormatter } from '@/features/settings/presentation/settings-context';

interface ScaleLegendProps {
  readonly title: string;
  readonly scale: TrackScale;
}

export function ScaleLegend({ title, scale }: ScaleLegendProps) {
  const formatValue = useFormatter()[scale.quantity];
  return (
    <RampLegend
      title={title}
      minLabel={formatValue(scale.min).text}
      maxLabel={formatValue(scale.max).text}
    />
  );
}
