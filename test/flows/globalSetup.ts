import type { TestProject } from 'vitest/node';
import { startPreviewServer } from '@/scripts/preview/startPreviewServer';

declare module 'vitest' {
  export interface ProvidedContext {
    previewUrl: string;
  }
}

export default async function startServer(project: TestProject) {
  const server = await startPreviewServer();
  project.provide('previewUrl', server.url);
  return server.close;
}
