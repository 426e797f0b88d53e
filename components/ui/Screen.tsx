import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/tokens';
import { useIsSheetOpen } from './useSheetStackStore';

type ScreenProps = {
  header?: ReactNode;
  /** The bottom bar with the main action. It rides above the keyboard. */
  footer?: ReactNode;
  /** For a body that scrolls itself: it then gets neither a scroll view nor a gutter. */
  hasOwnScroll?: boolean;
  children: ReactNode;
};

export function Screen({ header, footer, hasOwnScroll = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsSheetOpen();
  const [footerHeight, setFooterHeight] = useState(0);
  const bodyInset = footer ? 0 : insets.bottom;
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {hasOwnScroll ? (
        <View style={[styles.body, { paddingBottom: bodyInset }]}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom: bodyInset + spacing.xl }]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
