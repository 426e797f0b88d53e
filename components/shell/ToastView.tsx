import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { DOUBLE_TAP_INTERVAL_MS, radii, spacing } from '@/lib/theme/tokens';
import { dismissToast, type Toast } from '@/store/useToastStore';

const STATUS_DURATION_MS = 5000;
const ERROR_DURATION_MS = 8000;

type ToastViewProps = { toast: Toast };

export function ToastView({ toast }: ToastViewProps): ReactElement {
  const styles = useStyles();
  const { message, isError, action } = toast;

  const shownAt = useRef(0);

  useEffect(() => {
    shownAt.current = Date.now();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => dismissToast(toast),
      toast.isError ? ERROR_DURATION_MS : STATUS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.toast, isError && styles.error]}>
      {isError && <Icon name="alert-circle" color="danger" />}
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            // The toast can appear under the finger, between the two presses of a double tap.
            if (Math.abs(Date.now() - shownAt.current) < DOUBLE_TAP_INTERVAL_MS) return;
            dismissToast(toast);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 6px 20px #00000059',
  },
  error: { borderColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md },
}));
