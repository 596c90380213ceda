import { t } from '@/core/i18n/translate';

import { Dialog } from './dialog';
import { ListRow, type ListRowProps } from './list-row';
import type { OptionGroupProps } from './option';
import { RadioRow } from './selection-rows';
import { useDisclosure } from './use-disclosure';

type PickerRowProps<Value> = OptionGroupProps<Value> &
  Pick<ListRowProps, 'icon' | 'iconColor' | 'subtitle'>;

/** A row that shows the chosen option and opens the others in a dialog. */
export function PickerRow<Value>({
  label,
  options,
  value,
  onChange,
  ...rowProps
}: PickerRowProps<Value>) {
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <ListRow
        {...rowProps}
        title={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={open}
      />
      {isOpen && (
        <Dialog
          isList
          title={label}
          onClose={close}
          actions={[{ label: t('common.cancel'), variant: 'neutral', onPress: close }]}
        >
          {options.map((option, index) => (
            <RadioRow
              key={index}
              title={option.label}
              subtitle={option.description}
              disabled={option.disabled}
              isSelected={option.value === value}
              onSelect={() => {
                close();
                onChange(option.value);
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
