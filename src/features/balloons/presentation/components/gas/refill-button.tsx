import Fuel from 'lucide-react-native/icons/fuel';

import { Button, type ButtonProps } from '@/core/components/button';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';

import { type Cylinder, getFillFraction } from '../../../domain/cylinder';
import { useGasCommands } from './use-gas-commands';

interface RefillButtonProps extends Pick<ButtonProps, 'size'> {
  readonly cylinders: readonly Cylinder[];
}

/** Renders nothing while every cylinder is full. */
export function RefillButton({ cylinders, size }: RefillButtonProps) {
  const { runCommand } = useGasCommands();
  const confirmation = useDisclosure();
  if (cylinders.every((cylinder) => getFillFraction(cylinder) === 1)) return null;
  return (
    <>
      <Button
        variant="secondary"
        size={size}
        icon={Fuel}
        label={t('balloons.gas.refillAll')}
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmDialog
          size={size}
          title={t('balloons.gas.refillAllTitle')}
          message={t('balloons.gas.refillAllMessage')}
          confirmLabel={t('balloons.gas.refill')}
          onConfirm={() => runCommand({ type: 'refillAll' })}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
