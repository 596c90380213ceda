import { hues } from '@/core/theme/tokens';
import type { WeatherModelId } from '@/features/weather/domain/forecast/forecast';

export const MODEL_COLORS: Readonly<Record<WeatherModelId, string>> = {
  icon_d2: hues.purple,
  arome: hues.teal,
  ukmo_uk: hues.slate,
  icon_eu: hues.blue,
  ukmo_global: hues.pink,
  ecmwf: hues.green,
  gfs: hues.orange,
};
