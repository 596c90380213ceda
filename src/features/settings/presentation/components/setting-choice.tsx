import type { OptionGroupProps } from '@/core/components/option';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';

import type { Settings } from '../../domain/settings';
import { useSetting } from '../settings-context';

interface SettingChoiceProps<Key extends keyof Settings> {
  readonly settingKey: Key;
  readonly label: string;
  readonly options: OptionGroupProps<Settings[Key]>['options'];
  readonly footnote?: string;
}

/** A titled segmented control that saves one setting. */
export function SettingChoice<Key extends keyof Settings>({
  settingKey,
  label,
  options,
  footnote,
}: SettingChoiceProps<Key>) {
  const [value, setValue] = useSetting(settingKey);
  return (
    <Section title={label} footnote={footnote}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </Section>
  );
}
