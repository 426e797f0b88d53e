import type { AdSlot } from './AdSlot';
import type { Billing } from './Billing';
import type { Exporter } from './Exporter';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Notifier } from './Notifier';
import type { ScreenReader } from './ScreenReader';
import type { WeatherServices } from './WeatherServices';
import type { WidgetBridge } from './WidgetBridge';

/** What an entry point hands to AppRoot: device adapters in index.ts, stand-ins in dev/ and test/. */
export type Services = {
  storage: KeyValueStorage;
  notifier: Notifier;
  widgetBridge: WidgetBridge;
  billing: Billing;
  adSlot: AdSlot;
  exporter: Exporter;
  weather: WeatherServices;
  screenReader: ScreenReader;
};
