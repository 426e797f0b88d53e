import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '@/lib/services/Services';
import { createDeviceExporter } from './createDeviceExporter';
import { createDeviceNotifier } from './createDeviceNotifier';
import { createDeviceScreenReader } from './createDeviceScreenReader';
import { createDeviceWeatherServices } from './createDeviceWeatherServices';
import { createDeviceWidgetBridge } from './createDeviceWidgetBridge';
import { createStubAdSlot } from './createStubAdSlot';
import { createStubBilling } from './createStubBilling';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    notifier: createDeviceNotifier(),
    widgetBridge: createDeviceWidgetBridge(),
    billing: createStubBilling(),
    adSlot: createStubAdSlot(),
    exporter: createDeviceExporter(),
    weather: createDeviceWeatherServices(),
    screenReader: createDeviceScreenReader(),
  };
}
