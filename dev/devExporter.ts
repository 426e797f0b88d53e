import type { Exporter } from '@/lib/services/Exporter';

export function createDevExporter(): Exporter {
  return {};
}
