import { useState } from 'react';

import { useToast } from '@/core/toast/toast-context';
import { usePlannedTrajectory } from '@/features/prediction/presentation/prediction-context';

import type { AirportWeather } from '../../../domain/airport/airport-weather';
import type { Qnh } from '../../../domain/qnh/qnh';
import { getBriefingFileName, renderBriefing } from '../../briefing/render-briefing';
import { useWeatherFeature, useWeatherSelection } from '../../weather-context';
import type { WeatherView } from '../../weather-view';

export function useBriefing(view: WeatherView, airportWeather: AirportWeather | null, qnh: Qnh) {
  const { briefingPrinter } = useWeatherFeature();
  const { showFailure } = useToast();
  const trajectory = usePlannedTrajectory();
  const placeName = useWeatherSelection(({ place }) =>
    place.kind === 'waypoint' ? place.name : null
  );
  const [isBusy, setIsBusy] = useState(false);

  async function shareBriefing(): Promise<void> {
    setIsBusy(true);
    const html = renderBriefing({ view, placeName, qnh, airportWeather, trajectory });
    await briefingPrinter.sharePdf(html, getBriefingFileName(view)).orTee(showFailure);
    setIsBusy(false);
  }

  return { isBusy, share: () => void shareBriefing() };
}
