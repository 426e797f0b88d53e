import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { runExpo } from '@/scripts/runExpo';

const OUTPUT_DIRECTORY = path.resolve('dev/dist');

export type PreviewServer = { url: string; close: () => void };

/** Builds the dev entry for the browser and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY], 'dev');
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
