import type { WidgetContent } from '@/lib/surfaces/types';

/** The home screen widget. Only SurfaceReconciler changes it. */
export type WidgetBridge = {
  /** Stores content where the widget can read it while the app is closed, and redraws the widget. */
  updateWidget: (content: WidgetContent) => Promise<void>;
};
