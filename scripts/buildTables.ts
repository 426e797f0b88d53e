// Usage: npm run build:tables [-- --seed 1 --passes 6 --processes 3]
// Rebuilds lib/scheduling/tables.json. The same seed and pass count give the same file.
import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { listIndexes } from '@/lib/scheduling/arrays';
import { getTableKey, type StoredTables } from '@/lib/scheduling/tableFormat';
import { buildSizeTables } from './tables/buildSizeTables';
import { listTableSizes } from './tables/listTableSizes';

const OUTPUT_PATH = join(__dirname, '..', 'lib', 'scheduling', 'tables.json');

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    passes: { type: 'string', default: '6' },
    processes: { type: 'string', default: String(availableParallelism()) },
    // Set for a child process, which prints the tables of this one size.
    sizeIndex: { type: 'string' },
  },
});
const sizes = listTableSizes();

async function buildInChildProcess(sizeIndex: number): Promise<string[]> {
  const childArguments = [...process.execArgv, ...process.argv.slice(1), `--sizeIndex=${sizeIndex}`];
  const { stdout } = await promisify(execFile)(process.execPath, childArguments);
  console.log(`Built ${getTableKey(sizes[sizeIndex])}`);
  return JSON.parse(stdout);
}

async function buildAllTables(): Promise<void> {
  const tables: StoredTables = Object.fromEntries(sizes.map((size) => [getTableKey(size), []]));
  const queue = sizes.entries();
  await Promise.all(
    listIndexes(Number(options.processes)).map(async () => {
      for (const [sizeIndex, size] of queue) tables[getTableKey(size)] = await buildInChildProcess(sizeIndex);
    }),
  );
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(tables, null, 1)}\n`);
}

if (options.sizeIndex === undefined) {
  void buildAllTables();
} else {
  const size = sizes[Number(options.sizeIndex)];
  console.log(JSON.stringify(buildSizeTables(size, Number(options.seed), Number(options.passes))));
}
