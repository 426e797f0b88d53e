import { Platform } from 'react-native';
import { createDeviceExporter } from '@/lib/services/device/createDeviceExporter';
import type { Exporter } from '@/lib/services/Exporter';

async function openInNewTab(content: string, mimeType: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([content], { type: `${mimeType};charset=utf-8` })));
}

/** A browser has no print or share dialog for generated content, so the preview shows it in a new tab. */
const browserExporter: Exporter = {
  printDocument: ({ html }) => openInNewTab(html, 'text/html'),
  sharePdf: ({ html }) => openInNewTab(html, 'text/html'),
  shareText: (text) => openInNewTab(text, 'text/plain'),
  deleteExportedFiles: async () => {},
};

export function createDevExporter(): Exporter {
  return Platform.OS === 'web' ? browserExporter : createDeviceExporter();
}
