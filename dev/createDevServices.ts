import type { Services } from '@/lib/services/Services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createDevExporter } from './devExporter';
import { createDevNotifier } from './devNotifier';
import { createDevWeatherServices } from './devWeatherServices';
import { createFakeAdSlot } from './fakeAdSlot';
import { createFakeBilling } from './fakeBilling';
import { createFakeWidgetBridge } from './fakeWidgetBridge';

export type DevServices = Services & { billing: ReturnType<typeof createFakeBilling> };

export function createDevServices(): DevServices {
  return {
    storage: AsyncStorage,
    notifier: createDevNotifier(),
    widgetBridge: createFakeWidgetBridge(),
    billing: createFakeBilling(),
    adSlot: createFakeAdSlot(),
    exporter: createDevExporter(),
    weather: createDevWeatherServices(),
  };
}
