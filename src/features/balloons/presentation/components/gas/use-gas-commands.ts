import { usePlatform } from '@/core/context/platform-context';
import { t } from '@/core/i18n/translate';
import { useToast } from '@/core/toast/toast-context';

import type { Cylinder } from '../../../domain/cylinder';
import type { GasCommand } from '../../../domain/gas/gas-command';
import { findActiveCylinder } from '../../../domain/gas/gas-supply';
import { useBalloonsFeature } from '../../balloons-context';

/** Returns the pilot's gas actions, each of which shows its own failure. */
export function useGasCommands() {
  const { gasStore } = useBalloonsFeature();
  const { haptics } = usePlatform();
  const { showSuccess, showFailure } = useToast();

  const runCommand = (command: GasCommand) =>
    gasStore.getState().runCommand(command).orTee(showFailure);

  function offerUndo({ id, label, state }: Cylinder): void {
    const { estimate } = gasStore.getState();
    const next = state === 'inUse' && estimate ? findActiveCylinder(estimate.supply) : undefined;
    const message = next
      ? t('balloons.gas.markedEmptyNext', { label, next: next.label })
      : t('balloons.gas.markedEmpty', { label });
    const onPress = () => runCommand({ type: 'undoEmpty', cylinderId: id });
    showSuccess(message, { label: t('common.undo'), onPress });
  }

  function markEmpty(cylinder: Cylinder): void {
    haptics.vibrate('impact');
    runCommand({ type: 'markEmpty', cylinderId: cylinder.id }).andTee(() => offerUndo(cylinder));
  }

  return { runCommand, markEmpty };
}
