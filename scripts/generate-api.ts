// Generates the TypeScript and Go code of server/api/openapi.yaml.
// With --check, generates into a temporary directory and fails when the working tree differs.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { PROJECT_ROOT, resolveProjectPath } from './project-root';
import { runCommand } from './run-command';
import { runMain } from './run-main';

const CONTRACT_PATH = 'server/api/openapi.yaml';
const TYPESCRIPT_OUTPUT_PATH = 'src/core/http/api.gen.ts';
const GO_OUTPUT_SUFFIX = '.gen.go';

async function generateCode(rootDirectory: string): Promise<void> {
  await runCommand(
    resolveProjectPath('node_modules/.bin/openapi-typescript'),
    [CONTRACT_PATH, '--output', TYPESCRIPT_OUTPUT_PATH],
    { cwd: rootDirectory, stdio: ['ignore', 'ignore', 'inherit'] }
  );
  await runCommand('go', ['-C', 'server', 'generate', './...'], { cwd: rootDirectory });
}

function listGeneratedPaths(rootDirectory: string): string[] {
  const goPaths = fs
    .readdirSync(path.join(rootDirectory, 'server'), { recursive: true, encoding: 'utf8' })
    .filter((serverPath) => serverPath.endsWith(GO_OUTPUT_SUFFIX))
    .map((serverPath) => path.join('server', serverPath));
  return [TYPESCRIPT_OUTPUT_PATH, ...goPaths];
}

function readOptionalFile(filePath: string): string | null {
  return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : null;
}

async function findStalePaths(): Promise<string[]> {
  const freshRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'crownline-generate-'));
  try {
    fs.cpSync(resolveProjectPath('server'), path.join(freshRoot, 'server'), {
      recursive: true,
      filter: (sourcePath) => !sourcePath.endsWith(GO_OUTPUT_SUFFIX),
    });
    await generateCode(freshRoot);
    const paths = new Set([...listGeneratedPaths(PROJECT_ROOT), ...listGeneratedPaths(freshRoot)]);
    return [...paths].filter(
      (generatedPath) =>
        readOptionalFile(resolveProjectPath(generatedPath)) !==
        readOptionalFile(path.join(freshRoot, generatedPath))
    );
  } finally {
    fs.rmSync(freshRoot, { recursive: true, force: true });
  }
}

runMain(async () => {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  if (!values.check) return generateCode(PROJECT_ROOT);

  const stalePaths = await findStalePaths();
  if (stalePaths.length > 0) {
    throw new Error(`Stale generated code; run "npm run generate":\n${stalePaths.join('\n')}`);
  }
});
