import type { Exporter } from '@/lib/services/Exporter';

export function createFakeExporter(): Exporter {
  return {};
}
