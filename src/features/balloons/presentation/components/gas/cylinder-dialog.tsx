import CircleOff from 'lucide-react-native/icons/circle-off';
import Flame from 'lucide-react-native/icons/flame';
import Fuel from 'lucide-react-native/icons/fuel';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet } from 'react-native';

import { FlightButton } from '@/core/components/flight-button';
import { Row } from '@/core/components/layout';
import { t } from '@/core/i18n/translate';

import type { Cylinder } from '../../../domain/cylinder';
import { getFillPercent } from '../../format-gas';
import { percentSchema } from '../../forms/field-schemas';
import { StepperDialog } from './stepper-dialog';
import { useGasCommands } from './use-gas-commands';

const PERCENT_STEP = 5;

/** The command that an entered level becomes. */
export type LevelEntry = 'readGauge' | 'fill';

interface CylinderDialogProps {
  readonly cylinder: Cylinder;
  readonly levelEntry: LevelEntry;
  readonly onClose: () => void;
}

export function CylinderDialog({ cylinder, levelEntry, onClose }: CylinderDialogProps) {
  const { runCommand, markEmpty } = useGasCommands();
  const { id: cylinderId, label, state } = cylinder;
  const closeAfter = (action: () => unknown) => () => {
    action();
    onClose();
  };

  return (
    <StepperDialog
      title={label}
      label={t(levelEntry === 'fill' ? 'balloons.gas.fillLevel' : 'balloons.gas.gauge')}
      unit={t('balloons.symbols.percent')}
      initialValue={getFillPercent(cylinder)}
      step={PERCENT_STEP}
      schema={percentSchema}
      confirmLabel={t('balloons.gas.setLevel')}
      onSubmit={(percent) =>
        runCommand({ type: levelEntry, cylinderId, fillFraction: percent / 100 })
      }
      onClose={onClose}
    >
      <Row gap="md">
        <FlightButton
          icon={Flame}
          caption={t('balloons.gas.use')}
          label={t('balloons.gas.useLabel')}
          disabled={state !== 'full'}
          onPress={closeAfter(() => runCommand({ type: 'activate', cylinderId }))}
          style={styles.action}
        />
        {state === 'manualEmpty' ? (
          <FlightButton
            icon={Undo2}
            caption={t('common.undo')}
            label={t('balloons.gas.undoEmptyLabel')}
            onPress={closeAfter(() => runCommand({ type: 'undoEmpty', cylinderId }))}
            style={styles.action}
          />
        ) : (
          <FlightButton
            icon={CircleOff}
            caption={t('balloons.gas.empty')}
            label={t('balloons.gas.emptyLabel')}
            disabled={state === 'empty'}
            onPress={closeAfter(() => markEmpty(cylinder))}
            style={styles.action}
          />
        )}
        <FlightButton
          icon={Fuel}
          caption={t('balloons.gas.refill')}
          label={t('balloons.gas.refillLabel')}
          onPress={closeAfter(() => runCommand({ type: 'fill', cylinderId, fillFraction: 1 }))}
          style={styles.action}
        />
      </Row>
    </StepperDialog>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
