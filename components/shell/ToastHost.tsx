import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetStackStore } from '@/components/ui/useSheetStackStore';
import { CONTROL_HEIGHT, spacing } from '@/lib/theme/tokens';
import { useToastStore } from '@/store/useToastStore';
import { ToastView } from './ToastView';

const BOTTOM_BAR_HEIGHT = CONTROL_HEIGHT + 2 * spacing.md;

/** Shows toasts above the bottom bar, or at the top while a sheet or the keyboard takes the bottom. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { status, error } = useToastStore();
  const isSheetOpen = useSheetStackStore(({ sheetIds }) => sheetIds.length > 0);
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const position =
    isSheetOpen || isKeyboardOpen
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
