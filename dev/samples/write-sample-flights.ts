// Writes simulated flights as GPX files, to fill a development account through Import tracks.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runMain } from '../../scripts/run-main';
import { createSampleFiles } from './sample-flights';

const FLIGHT_COUNT = 24;

runMain(async () => {
  const [outputDirectory] = process.argv.slice(2);
  if (!outputDirectory) throw new Error('Usage: write-sample-flights.ts OUTPUT_DIRECTORY');
  await mkdir(outputDirectory, { recursive: true });
  for (const { name, text } of createSampleFiles(FLIGHT_COUNT, Date.now())) {
    await writeFile(path.join(outputDirectory, name), text);
  }
});
