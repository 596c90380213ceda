import { strFromU8, unzipSync } from 'fflate';
import { err, fromThrowable, ok, Result } from 'neverthrow';

import { parseXml } from '@/core/xml/parse-xml';

import {
  MAX_IMPORTED_PLACE_COUNT,
  MAX_PLACE_FILE_SIZE_BYTES,
  mergePlaces,
  type PlaceFile,
  type PlaceFileFailure,
  type ReadPlaceFile,
} from '../../domain/import/place-file';
import { readGpxPlaces } from './gpx-places';
import { readKmlPlaces } from './kml-places';
import type { PlaceResult } from './place-geometry';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** macOS adds a hidden `._NAME` entry for each file of an archive. */
const DOCUMENT_ENTRY_PATTERN = /(^|\/)(?!\._)[^/]+\.(kml|gpx)$/i;
const LATIN_1_DECLARATION_PATTERN = /^\s*<\?xml[^>]+encoding=["']iso-8859-1["']/i;
const DECLARATION_LENGTH = 100;

const readHeader = (bytes: Uint8Array) => strFromU8(bytes.subarray(0, DECLARATION_LENGTH), true);

/** Refuses other encodings than UTF-8 and a declared ISO 8859-1, which would garble the names. */
const decodeXml = fromThrowable(
  (bytes: Uint8Array) =>
    LATIN_1_DECLARATION_PATTERN.test(readHeader(bytes))
      ? strFromU8(bytes, true)
      : new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  (): PlaceFileFailure => ({ cause: 'encoding' })
);

/** The size limit applies to the stated sizes, before anything is inflated. */
function extractDocuments(archive: Uint8Array): PlaceResult<Uint8Array[]> {
  let totalBytes = 0;
  const unzip = fromThrowable(unzipSync, (): PlaceFileFailure => ({ cause: 'damagedArchive' }));
  return unzip(archive, {
    filter: ({ name, originalSize }) =>
      DOCUMENT_ENTRY_PATTERN.test(name) &&
      (totalBytes += originalSize) <= MAX_PLACE_FILE_SIZE_BYTES,
  }).andThen((entries) =>
    totalBytes > MAX_PLACE_FILE_SIZE_BYTES
      ? err({ cause: 'tooLarge' as const })
      : ok(Object.values(entries))
  );
}

async function readDocument(bytes: Uint8Array): Promise<PlaceResult<PlaceFile>> {
  const text = decodeXml(bytes);
  if (text.isErr()) return err(text.error);
  if (text.value.trim() === '') return err({ cause: 'empty' });
  if (text.value.includes('\0')) return err({ cause: 'encoding' });
  if (!text.value.trimStart().startsWith('<')) return err({ cause: 'unknownFormat' });

  const document = await parseXml(text.value);
  if (document.isErr()) return err({ cause: 'damaged', lineNumber: document.error.lineNumber });
  const [root] = document.value.children;
  if (root?.name === 'gpx') return readGpxPlaces(root);
  return root?.name === 'kml' ? readKmlPlaces(root) : err({ cause: 'unknownFormat' });
}

function checkPlaceCount(file: PlaceFile): PlaceResult<PlaceFile> {
  const placeCount = file.areas.length + file.points.length;
  if (placeCount === 0) return err({ cause: 'noPlaces' });
  return placeCount > MAX_IMPORTED_PLACE_COUNT ? err({ cause: 'tooMany' }) : ok(file);
}

/** Recognises GPX, KML and KMZ by their content, whatever the file's name. */
export const readPlaceFile: ReadPlaceFile = async (bytes) => {
  const documents = readHeader(bytes).startsWith(ZIP_SIGNATURE)
    ? extractDocuments(bytes)
    : ok([bytes]);
  if (documents.isErr()) return err(documents.error);
  const results = await Promise.all(documents.value.map(readDocument));
  return Result.combine(results).map(mergePlaces).andThen(checkPlaceCount);
};
