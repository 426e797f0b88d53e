import type { Screenshot } from './Screenshot';

export const surfacesScreenshots: Screenshot[] = [];
