// Reads one JSON request per line from standard input and writes one JSON result per line.
// docs/scheduling.md describes both formats.
import { createInterface } from 'node:readline';
import { runBatchRequest } from './batch/runBatchRequest';

async function runBatch(): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    try {
      console.log(JSON.stringify(await runBatchRequest(JSON.parse(line))));
    } catch (error) {
      console.log(JSON.stringify({ error: error instanceof Error ? error.message : String(error) }));
      process.exitCode = 1;
    }
  }
}

void runBatch();
