import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { runExpoCommand } from './expo-cli';
import { PROJECT_ROOT } from './project-root';

const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|bench|scripts)\//;

/** The x86-64 Hermes compiler that npm installs on Linux cannot run on an Arm processor. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

interface ExportMetadata {
  readonly fileMetadata: Record<(typeof PLATFORMS)[number], { readonly bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(fs.readFileSync(filePath, 'utf8')) as Value;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  // Proves that sources are relative to the repository root, as the pattern assumes.
  assert(sources.includes('/index.tsx'), `the ${platform} source map does not list /index.tsx`);

  const devSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(devSources.length === 0, `the ${platform} bundle holds ${devSources.join(', ')}`);

  const sizeMb = (fs.statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/`);
}

/** Exports both release bundles and asserts that they hold no development module. */
export async function checkBundles(outputDirectory: string): Promise<void> {
  await runExpoCommand(PROJECT_ROOT, [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
}
