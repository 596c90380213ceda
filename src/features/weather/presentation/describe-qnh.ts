import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';
import { formatAge } from '@/core/units/time-format';

import type { Qnh } from '../domain/qnh/qnh';

/** Returns a sentence with the value, its source and its age. */
export function describeQnh(qnh: Qnh, format: Formatter, nowMs: number): string {
  if (qnh.source === 'fallback') {
    return t('weather.qnh.current.fallback', {
      value: format.pressure(qnh.hpa, { decimalCount: 2 }).text,
    });
  }
  return t(`weather.qnh.current.${qnh.source}`, {
    value: format.pressure(qnh.hpa).text,
    age: formatAge(nowMs - qnh.updatedAtMs),
    ...(qnh.source === 'report' && {
      station: qnh.stationId,
      distance: format.distance(qnh.distanceM, { decimalCount: 0 }).text,
    }),
  });
}
