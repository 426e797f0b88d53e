import type { Screenshot } from './Screenshot';

export const weatherScreenshots: Screenshot[] = [];
