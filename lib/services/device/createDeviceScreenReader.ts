import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '@/lib/services/ScreenReader';

export function createDeviceScreenReader(): ScreenReader {
  return { focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus') };
}
