import { createFakeAdSlot } from '@/dev/fakeAdSlot';
import { createFakeBilling } from '@/dev/fakeBilling';
import { createFakeWidgetBridge } from '@/dev/fakeWidgetBridge';
import type { Services } from '@/lib/services/Services';
import { createFakeExporter } from './fakeExporter';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeWeatherServices } from './fakeWeatherServices';
import { MemoryStorage } from './MemoryStorage';

export function createFakeServices() {
  return {
    storage: new MemoryStorage(),
    notifier: createFakeNotifier(),
    widgetBridge: createFakeWidgetBridge(),
    billing: createFakeBilling(),
    adSlot: createFakeAdSlot(),
    exporter: createFakeExporter(),
    weather: createFakeWeatherServices(),
    screenReader: { focusView: jest.fn() },
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
