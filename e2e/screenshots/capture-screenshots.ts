// Runs the scenes of e2e/screenshots/*.scenes.ts and saves NAME.THEME.SIZE.png for each capture.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { resolveProjectPath } from '../../scripts/project-root';
import { runCommand } from '../../scripts/run-command';
import { runMain } from '../../scripts/run-main';
import { VIEWPORTS } from '../support/viewports';
import type { CaptureRequest } from './capture-request';
import { THEME_SETTERS } from './themes';

const USAGE =
  'usage: npm run screenshots -- OUTPUT_DIRECTORY [--grep NAME] [--theme THEME] [--size SIZE]';

/** The keys of `choices` that the option names, or all of them when the option is absent. */
function selectChoices<Name extends string>(
  optionName: string,
  choices: Record<Name, unknown>,
  values: readonly string[] | undefined
): Name[] {
  const names = Object.keys(choices);
  const unknownValue = values?.find((value) => !names.includes(value));
  if (unknownValue !== undefined) {
    throw new Error(`--${optionName} must be ${names.join(' or ')}, received "${unknownValue}"`);
  }
  return (values ?? names) as Name[];
}

runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      grep: { type: 'string', default: '.' },
      theme: { type: 'string', multiple: true },
      size: { type: 'string', multiple: true },
    },
  });
  const [outputDirectory] = positionals;
  if (!outputDirectory || positionals.length > 1) throw new Error(USAGE);

  const request: CaptureRequest = {
    outputDirectory: path.resolve(outputDirectory),
    themes: selectChoices('theme', THEME_SETTERS, values.theme),
    sizes: selectChoices('size', VIEWPORTS, values.size),
  };
  await runCommand(
    resolveProjectPath('node_modules/.bin/playwright'),
    ['test', '--config', path.join(__dirname, 'playwright.config.ts'), '--grep', values.grep],
    { env: { ...process.env, SCREENSHOT_REQUEST: JSON.stringify(request) } }
  );
});
