import { ResultAsync } from 'neverthrow';

import { yieldToEventLoop } from '@/core/collections/for-each-in-slices';
import { createAppError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import type { PlatformServices } from '@/core/platform/platform-services';
import { computeFlightDurationMs, type Flight } from '@/features/flight/domain/flight';
import type { FlightRepository } from '@/features/flight/domain/flight-repository';
import type { TrackPoint } from '@/features/flight/domain/track-point';

import { describeSites } from '../domain/describe-sites';
import type { ExportFormat, LogbookExporter } from '../domain/logbook-exporter';
import type { LogbookIndex } from '../domain/logbook-index';
import { selectFlownPoints } from '../domain/track-analysis';
import { writeGpx } from './formats/gpx';
import { writeKml } from './formats/kml';
import { formatUtcTime } from './formats/text-points';
import { writeFlightXlsx, writeLogbookXlsx } from './formats/xlsx';

const MIME_TYPES: Record<ExportFormat, string> = {
  gpx: 'application/gpx+xml',
  kml: 'application/vnd.google-earth.kml+xml',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

interface Dependencies {
  readonly platform: Pick<PlatformServices, 'files' | 'share' | 'clock'>;
  /** Emptied before each export. */
  readonly outputDirectory: string;
  readonly flights: FlightRepository;
  readonly index: LogbookIndex;
  /** Returns an empty string for an unknown balloon. */
  readonly getBalloonName: (balloonId: string | null) => string;
}

const formatUtcDate = (timeMs: number) => formatUtcTime(timeMs).slice(0, 10);
/** "2026-06-20-0430Z". */
const formatFileTime = (timeMs: number) =>
  `${formatUtcTime(timeMs).slice(0, 16).replace('T', '-').replace(':', '')}Z`;

export function createSharedFileExporter({
  platform: { files, share, clock },
  outputDirectory,
  flights,
  index,
  getBalloonName,
}: Dependencies): LogbookExporter {
  function shareFile(name: string, format: ExportFormat, writeFile: () => Promise<Uint8Array>) {
    const path = `${outputDirectory}/${name}.${format}`;
    // Yielding first lets the screen show that it is busy.
    return ResultAsync.fromPromise(yieldToEventLoop().then(writeFile), (cause) =>
      createAppError('unexpected', `Writing "${path}" failed`, cause)
    )
      .andThrough(() => files.delete(outputDirectory))
      .andThen((bytes) => files.writeBytes(path, bytes))
      .andThen(() => share.shareFile({ path, mimeType: MIME_TYPES[format] }));
  }

  async function writeFlight(flight: Flight, points: TrackPoint[], format: ExportFormat) {
    if (format === 'xlsx') {
      const durationMs = computeFlightDurationMs(flight);
      const balloonName = getBalloonName(flight.balloonId);
      return writeFlightXlsx({ ...flight, durationMs, balloonName }, points);
    }
    const name =
      describeSites(flight) ||
      t('logbook.export.trackName', { date: formatUtcDate(flight.takeoffAtMs) });
    const writeXml = format === 'gpx' ? writeGpx : writeKml;
    return new TextEncoder().encode(writeXml({ name, description: flight.notes, points }));
  }

  return {
    shareFlight: ({ id, body }, format) =>
      flights
        .loadTrack(id)
        .andThen((points) =>
          shareFile(`flight-${formatFileTime(body.takeoffAtMs)}`, format, () =>
            writeFlight(body, selectFlownPoints(points, body), format)
          )
        ),

    shareLogbook: (openingBalance) =>
      index.listEntries({ excludesGroundMovement: true }).asyncAndThen((entries) => {
        const oldestFirst = entries
          .map((entry) => ({ ...entry, balloonName: getBalloonName(entry.balloonId) }))
          .reverse();
        return shareFile(`logbook-${formatUtcDate(clock.nowMs())}`, 'xlsx', () =>
          writeLogbookXlsx(oldestFirst, openingBalance)
        );
      }),
  };
}
