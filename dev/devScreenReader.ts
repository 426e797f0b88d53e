import { Platform } from 'react-native';
import { createDeviceScreenReader } from '@/lib/services/device/createDeviceScreenReader';
import type { ScreenReader } from '@/lib/services/ScreenReader';

/** The browser preview lacks AccessibilityInfo.sendAccessibilityEvent. */
export function createDevScreenReader(): ScreenReader {
  return Platform.OS === 'web' ? { focusView: (view) => view.focus() } : createDeviceScreenReader();
}
