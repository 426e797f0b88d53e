import type { Screenshot } from './Screenshot';

export const rosterScreenshots: Screenshot[] = [];
