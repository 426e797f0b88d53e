import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSheetOpen } from '@/components/ui/useSheetStackStore';
import { CONTROL_HEIGHT, spacing } from '@/lib/theme/tokens';
import { useToastStore } from '@/store/useToastStore';
import { ToastView } from './ToastView';

const BOTTOM_BAR_HEIGHT = CONTROL_HEIGHT + 2 * spacing.md;

/** Shows toasts above the bottom bar, or at the top where a sheet, the keyboard or the resters take the bottom. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { status, error } = useToastStore();
  const isSheetOpen = useIsSheetOpen();
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCourtside = usePathname() === '/courtside';
  const position =
    isSheetOpen || isKeyboardOpen || isCourtside
      ? { top: insets.top + spacing.xs }
      : { bottom: insets.bottom + BOTTOM_BAR_HEIGHT + spacing.sm };
  return (
    <View style={[styles.host, position]}>
      {error && <ToastView toast={error} />}
      {status && <ToastView toast={status} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
