import type { WidgetBridge } from '@/lib/services/WidgetBridge';
import type { WidgetContent } from '@/lib/surfaces/types';

export type FakeWidgetBridge = WidgetBridge & { lastPayload: WidgetContent | undefined };

/** Keeps the last payload, and logs each one under `npm run dev`. */
export function createFakeWidgetBridge(): FakeWidgetBridge {
  const bridge: FakeWidgetBridge = {
    lastPayload: undefined,
    async updateWidget(content) {
      bridge.lastPayload = content;
      if (process.env.NODE_ENV === 'development') console.info('WidgetBridge', JSON.stringify(content));
    },
  };
  return bridge;
}
