import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { runMain } from '../../scripts/run-main';
import { parseFlightCsv } from './parse-flight-csv';
import { replayFlight } from './replay-flight';

const USAGE = 'usage: npm run --silent replay -- FILE.csv [--ground-elevation-m=N]';

function parseGroundElevationM(value: string | undefined): number | null {
  if (value === undefined) return null;
  if (value.trim() === '' || !Number.isFinite(Number(value))) {
    throw new Error(`--ground-elevation-m must be a number, received "${value}"`);
  }
  return Number(value);
}

runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'ground-elevation-m': { type: 'string' } },
  });
  const [csvPath] = positionals;
  if (csvPath === undefined || positionals.length > 1) throw new Error(USAGE);
  const groundElevationM = parseGroundElevationM(values['ground-elevation-m']);
  const fixes = parseFlightCsv(await readFile(csvPath, 'utf8'));
  console.log(JSON.stringify(replayFlight(fixes, groundElevationM)));
});
