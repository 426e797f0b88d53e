import type { WidgetBridge } from '@/lib/services/WidgetBridge';

export function createFakeWidgetBridge(): WidgetBridge {
  return {};
}
