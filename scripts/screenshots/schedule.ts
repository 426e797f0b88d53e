import type { Screenshot } from './Screenshot';

export const scheduleScreenshots: Screenshot[] = [];
