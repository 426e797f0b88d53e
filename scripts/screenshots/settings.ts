import type { Screenshot } from './Screenshot';

export const settingsScreenshots: Screenshot[] = [];
