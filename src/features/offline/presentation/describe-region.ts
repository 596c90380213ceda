import type { BoundingBox } from '@/core/geo/coordinates';
import { t } from '@/core/i18n/translate';
import type { Formatter } from '@/core/units/formatter';

import { measureBox } from '../domain/region-plan';

const MEGABYTE = 1_000_000;
const GIGABYTE = 1_000_000_000;

export function formatSize(sizeBytes: number): string {
  if (sizeBytes >= GIGABYTE)
    return t('offline.gigabytes', { size: (sizeBytes / GIGABYTE).toFixed(1) });
  return t('offline.megabytes', { size: Math.ceil(sizeBytes / MEGABYTE) });
}

export function formatExtent(box: BoundingBox, format: Formatter): string {
  const { widthM, heightM } = measureBox(box);
  return t('offline.extent', {
    width: format.distance(widthM, { decimalCount: 0 }).value,
    height: format.distance(heightM, { decimalCount: 0 }).text,
  });
}
