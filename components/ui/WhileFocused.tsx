import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

type WhileFocusedProps = { children: ReactNode };

/**
 * Wraps the sheets of a screen that a notification can cover with another. A mounted Sheet would take Android's
 * Back from the screen above, and hide that screen from screen readers.
 */
export function WhileFocused({ children }: WhileFocusedProps): ReactNode {
  return useIsFocused() ? children : null;
}
