import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '@/lib/services/Services';
import { createDevBilling } from './devBilling';
import { createDevExporter } from './devExporter';
import { createDevNotifier } from './devNotifier';
import { createDevScreenReader } from './devScreenReader';
import { createDevWeatherServices } from './devWeatherServices';
import { createFakeAdSlot } from './fakeAdSlot';
import type { FakeBilling } from './fakeBilling';
import { createFakeWidgetBridge } from './fakeWidgetBridge';

export type DevServices = Services & { billing: FakeBilling };

export function createDevServices(): DevServices {
  return {
    storage: AsyncStorage,
    notifier: createDevNotifier(),
    widgetBridge: createFakeWidgetBridge(),
    billing: createDevBilling(),
    adSlot: createFakeAdSlot(),
    exporter: createDevExporter(),
    weather: createDevWeatherServices(),
    screenReader: createDevScreenReader(),
  };
}
