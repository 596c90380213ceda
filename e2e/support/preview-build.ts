import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { runExpoCommand } from '../../scripts/expo-cli';
import { resolveProjectPath } from '../../scripts/project-root';

const OUTPUT_DIRECTORY = resolveProjectPath('dev/preview/dist');
const SOURCE_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'source-hash.txt');
const SOURCE_DIRECTORIES = ['assets', 'dev', 'src'];
/** Build output, the map worker that the export copies into public/, and tests. */
const NON_SOURCE_PATTERN = /\/(dist|node_modules|\.expo)\/|\.mjs$|\.test\.tsx?$/;
const METRO_WORKER_COUNT = 2;

function listSourcePaths(): string[] {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    fs
      .readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
      .map((relativePath) => path.join(directory, relativePath))
  )
    .filter((sourcePath) => !NON_SOURCE_PATTERN.test(sourcePath))
    .filter((sourcePath) => fs.statSync(resolveProjectPath(sourcePath)).isFile())
    .sort();
}

function computeSourceHash(): string {
  const hash = createHash('sha256');
  for (const sourcePath of ['package-lock.json', ...listSourcePaths()]) {
    hash.update(sourcePath).update(fs.readFileSync(resolveProjectPath(sourcePath)));
  }
  return hash.digest('hex');
}

/** Exports the browser preview, unless the last export had the same sources, and returns its path. */
export async function buildPreview(): Promise<string> {
  const sourceHash = computeSourceHash();
  const isCurrent =
    fs.existsSync(SOURCE_HASH_PATH) && fs.readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash;
  if (!isCurrent) {
    await runExpoCommand(resolveProjectPath('dev/preview'), [
      'export',
      '--platform=web',
      '--no-minify',
      `--max-workers=${METRO_WORKER_COUNT}`,
    ]);
    fs.writeFileSync(SOURCE_HASH_PATH, sourceHash);
  }
  return OUTPUT_DIRECTORY;
}
