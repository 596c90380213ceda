import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/universal-single-thread';

import { t } from '@/core/i18n/translate';
import { DAY_MS } from '@/core/units/time-format';
import { convertToUnit, type Unit } from '@/core/units/units';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import type { LogbookEntry } from '../../domain/logbook-index';
import { addOpeningBalance, type OpeningBalance, sumEntries } from '../../domain/totals';

const COLUMN_WIDTH = 21;

const ENTRY_COLUMNS = [
  'takeoff',
  'landing',
  'duration',
  'flights',
  'landings',
  'distance',
  'maxAltitude',
  'balloon',
  'launchSite',
  'landingSite',
  'role',
  'flightType',
  'notes',
] as const;
const POINT_COLUMNS = ['time', 'lat', 'lon', 'msl', 'agl', 'speed', 'verticalSpeed'] as const;

type ColumnName = (typeof ENTRY_COLUMNS | typeof POINT_COLUMNS)[number];

export interface SheetEntry extends Omit<LogbookEntry, 'id'> {
  readonly balloonName: string;
}

/** The explicit type keeps text such as "=1+1" from becoming a formula. */
const createTextCell = (value: string): Cell => ({ type: String, value });

/** Spreadsheet dates have no time zone; the library writes the UTC reading. */
const createTimeCell = (timeMs: number): Cell => ({
  type: Date,
  value: new Date(timeMs),
  format: 'yyyy-mm-dd hh:mm:ss',
});

const createDurationCell = (durationMs: number): Cell => ({
  type: Number,
  value: durationMs / DAY_MS,
  format: '[h]:mm',
});

const createQuantityCell = (value: number | null, unit: Unit): Cell =>
  value === null ? null : Number(convertToUnit(value, unit).toFixed(2));

function createSheet(name: string, columnNames: readonly ColumnName[], rows: readonly Row[]) {
  const header = columnNames.map((column): Cell => ({
    value: t(`logbook.sheet.columns.${column}`),
    fontWeight: 'bold',
  }));
  return {
    sheet: name,
    data: [header, ...rows],
    columns: columnNames.map(() => ({ width: COLUMN_WIDTH })),
    stickyRowsCount: 1,
  };
}

function createEntryRow(entry: SheetEntry): Row {
  return [
    createTimeCell(entry.takeoffAtMs),
    createTimeCell(entry.takeoffAtMs + entry.durationMs),
    createDurationCell(entry.durationMs),
    1,
    entry.landingCount,
    createQuantityCell(entry.distanceM, 'km'),
    createQuantityCell(entry.maxAltitudeMslM, 'm'),
    ...[
      entry.balloonName,
      entry.launchSite,
      entry.landingSite,
      t(`logbook.roles.${entry.role}`),
      t(`logbook.flightTypes.${entry.flightType}`),
      entry.notes,
    ].map(createTextCell),
  ];
}

function createPointRow(point: TrackPoint): Row {
  return [
    createTimeCell(point.timeMs),
    point.lat,
    point.lon,
    point.altitudeMslM,
    point.altitudeAglM,
    createQuantityCell(point.speedMps, 'kmh'),
    point.verticalSpeedMps,
  ];
}

function createSumRow(label: string, sums: OpeningBalance): Row {
  const { durationMs, flightCount, landingCount } = sums;
  const labelCell: Cell = { value: label, fontWeight: 'bold' };
  return [labelCell, null, createDurationCell(durationMs), flightCount, landingCount];
}

async function writeWorkbook(sheets: ReturnType<typeof createSheet>[]): Promise<Uint8Array> {
  // React Native cannot build a Blob from binary parts.
  return new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
}

export function writeFlightXlsx(entry: SheetEntry, points: readonly TrackPoint[]) {
  return writeWorkbook([
    createSheet(t('logbook.sheet.flight'), ENTRY_COLUMNS, [createEntryRow(entry)]),
    createSheet(t('logbook.sheet.track'), POINT_COLUMNS, points.map(createPointRow)),
  ]);
}

export function writeLogbookXlsx(entries: readonly SheetEntry[], balance: OpeningBalance | null) {
  const totals = addOpeningBalance(sumEntries(entries), balance);
  return writeWorkbook([
    createSheet(t('logbook.sheet.logbook'), ENTRY_COLUMNS, [
      ...(balance ? [createSumRow(t('logbook.openingBalance.title'), balance)] : []),
      ...entries.map(createEntryRow),
      [
        ...createSumRow(t('logbook.sheet.total'), totals),
        createQuantityCell(totals.distanceM, 'km'),
      ],
    ]),
  ]);
}
