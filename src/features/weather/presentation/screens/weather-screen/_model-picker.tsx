import Layers from 'lucide-react-native/icons/layers';

import { Dialog } from '@/core/components/dialog';
import { RadioRow } from '@/core/components/selection-rows';
import { useDisclosure } from '@/core/components/use-disclosure';
import { t } from '@/core/i18n/translate';

import {
  type ForecastSet,
  WEATHER_MODEL_IDS,
  type WeatherModelId,
} from '../../../domain/forecast/forecast';
import { useWeatherSelection } from '../../weather-context';
import { getModelName } from '../../weather-format';
import type { WeatherView } from '../../weather-view';
import { PickerButton } from './_picker-button';

interface ModelPickerProps {
  readonly forecastSet: ForecastSet;
  readonly view: WeatherView;
}

function describeModel({ uncoveredModels, unavailableModels }: ForecastSet, model: WeatherModelId) {
  if (uncoveredModels.includes(model)) return t('weather.model.uncovered');
  if (unavailableModels.includes(model)) return t('weather.model.unavailable');
  return t(`weather.model.details.${model}`);
}

export function ModelPicker({ forecastSet, view }: ModelPickerProps) {
  const selectModel = useWeatherSelection((selection) => selection.selectModel);
  const { isOpen, open, close } = useDisclosure();
  const available = forecastSet.forecasts.map(({ model }) => model);
  const missing = WEATHER_MODEL_IDS.filter((model) => !available.includes(model));
  return (
    <>
      <PickerButton
        icon={Layers}
        label={t('weather.model.title')}
        value={getModelName(view.forecast.model)}
        onPress={open}
      />
      {isOpen && (
        <Dialog
          isList
          title={t('weather.model.title')}
          onClose={close}
          actions={[{ label: t('common.cancel'), variant: 'neutral', onPress: close }]}
        >
          {[...available, ...missing].map((model) => (
            <RadioRow
              key={model}
              title={getModelName(model)}
              subtitle={describeModel(forecastSet, model)}
              disabled={missing.includes(model)}
              isSelected={model === view.forecast.model}
              onSelect={() => {
                close();
                selectModel(model);
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
