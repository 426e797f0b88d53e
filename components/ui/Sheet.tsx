import { useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/lib/hooks/useBackButton';
import { useScreenReaderFocus } from '@/lib/hooks/useScreenReaderFocus';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { standardTiming } from '@/lib/theme/motion';
import { spacing } from '@/lib/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { pushSheet, useSheetStackStore } from './useSheetStackStore';

const ENTER_DISTANCE = 48;
/** Leaves room for a toast, whose Undo would otherwise lie over Close. */
const TOP_MARGIN = 64;

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Stays in view between the title and the scrolling body. */
  toolbar?: ReactNode;
  /** Stays in view below the scrolling body. */
  footer?: ReactNode;
  /** Takes the full height, so that content of changing length does not move the controls. */
  isFullHeight?: boolean;
  /** The body scrolls back to its top when this changes. */
  contentKey?: string;
  children?: ReactNode;
};

/**
 * A bottom sheet that is open while mounted. Render it as a later sibling of Screen. It is an overlay rather
 * than a native modal, so that toasts show above it and one sheet can replace another at once.
 */
export function Sheet({
  title,
  onClose,
  toolbar,
  footer,
  isFullHeight,
  contentKey,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const id = useId();
  const isCovered = useSheetStackStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(id));
  const titleView = useRef<View>(null);
  const visibility = useSharedValue(0);
  const scrimAnimation = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const panelAnimation = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - visibility.get()) * ENTER_DISTANCE }],
  }));

  useBackButton(onClose);
  useEffect(() => pushSheet(id), [id]);
  useEffect(() => visibility.set(withTiming(1, standardTiming)), [visibility]);
  useEffect(() => () => Keyboard.dismiss(), []);
  useScreenReaderFocus(titleView);

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={title}
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, scrimAnimation]}>
        <Pressable onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + TOP_MARGIN }]}
      >
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom },
            panelAnimation,
          ]}
        >
          <View style={styles.header}>
            <View ref={titleView} accessible role="heading" style={styles.title}>
              <Text variant="heading">{title}</Text>
            </View>
            <IconButton icon="close" label={t('common.close')} color="textSecondary" onPress={onClose} />
          </View>
          {toolbar && <View style={styles.bar}>{toolbar}</View>}
          <ScrollView
            key={contentKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.bar, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.gutter },
  title: { flex: 1, paddingVertical: spacing.sm },
  bar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
