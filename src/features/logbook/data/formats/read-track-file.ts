import { err, ok, type Result } from 'neverthrow';

import { parseXml } from '@/core/xml/parse-xml';

import type {
  FileFix,
  ImportFailure,
  ReadTrackFile,
  TrackFile,
} from '../../domain/import/track-file';
import { isOwnGpx, listGpxPoints } from './gpx';
import { isIgc, readIgc } from './igc';
import { hasUntimedLine, isOwnKml, listKmlPoints } from './kml';
import { parseTextPoints } from './text-points';

type ReadResult = Result<TrackFile, ImportFailure>;

/** Orders the fixes, and removes the zeros that loggers write for what they do not measure. */
function createTrackFile(rawFixes: readonly FileFix[], isOwnExport: boolean): ReadResult {
  const sortedFixes = rawFixes
    .filter(({ lat, lon }) => lat !== 0 || lon !== 0)
    .sort((first, second) => first.timeMs - second.timeMs);
  const hasGpsAltitude = sortedFixes.some((fix) => fix.altitudeMslM);
  const hasBarometer = sortedFixes.some((fix) => fix.pressureAltitudeM);
  const fixes = sortedFixes
    .filter(({ timeMs }, index) => timeMs !== sortedFixes[index - 1]?.timeMs)
    .map((fix) => ({
      ...fix,
      altitudeMslM: hasGpsAltitude ? fix.altitudeMslM : null,
      pressureAltitudeM: hasBarometer ? fix.pressureAltitudeM : null,
    }));
  return fixes.length > 0 ? ok({ fixes, isOwnExport }) : err({ cause: 'noTrack' });
}

async function readXmlTrack(text: string): Promise<ReadResult> {
  const document = await parseXml(text);
  if (document.isErr()) return err({ cause: 'damaged', lineNumber: document.error.lineNumber });
  const [root] = document.value.children;
  if (root?.name === 'gpx') {
    const fixes = await parseTextPoints(listGpxPoints(root));
    return fixes.andThen((value) => createTrackFile(value, isOwnGpx(root)));
  }
  if (root?.name !== 'kml') return err({ cause: 'unknownFormat' });
  const points = listKmlPoints(root);
  if (points.length === 0 && hasUntimedLine(root)) return err({ cause: 'noTimes' });
  return (await parseTextPoints(points)).andThen((value) => createTrackFile(value, isOwnKml(root)));
}

/** Recognises GPX, KML and IGC by their content, whatever the file's name. */
export const readTrackFile: ReadTrackFile = async (bytes) => {
  // Only ASCII values are read, so a name in another 8-bit encoding does no harm.
  const text = new TextDecoder().decode(bytes);
  if (text.trim() === '') return err({ cause: 'empty' });
  if (text.trimStart().startsWith('<') && !text.includes('\0')) return readXmlTrack(text);
  if (isIgc(text)) return (await readIgc(text)).andThen((fixes) => createTrackFile(fixes, false));
  return err({ cause: text.includes('\0') ? 'notText' : 'unknownFormat' });
};
