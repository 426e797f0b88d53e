export type WidgetBridge = object;
