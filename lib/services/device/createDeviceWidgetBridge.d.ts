import type { WidgetBridge } from '@/lib/services/WidgetBridge';

/** Implemented in the .ios.ts and .android.ts files of the same name. */
export declare function createDeviceWidgetBridge(): WidgetBridge;
