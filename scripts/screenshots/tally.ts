import type { Screenshot } from './Screenshot';

export const tallyScreenshots: Screenshot[] = [];
