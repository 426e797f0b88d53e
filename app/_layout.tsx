import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { EntitlementSync } from '@/components/premium/EntitlementSync';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { DoubleTapShield } from '@/components/shell/DoubleTapShield';
import { PlanningOverlay } from '@/components/shell/PlanningOverlay';
import { ToastHost } from '@/components/shell/ToastHost';
import { SurfaceSync } from '@/components/surfaces/SurfaceSync';
import { useIsSheetOpen } from '@/components/ui/useSheetStackStore';
import { useColors } from '@/lib/theme/ThemeContext';

/** Puts Home under a screen that a deep link opens, so that Back leads there. */
export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <CrashScreen onRestart={retry} />;
}

export default function RootLayout(): ReactElement {
  const colors = useColors();
  const isSheetOpen = useIsSheetOpen();
  const isMotionReduced = useReducedMotion();
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          // A drag on a sheet or on a swipeable row must not leave the screen.
          gestureEnabled: !isSheetOpen,
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      />
      <PlanningOverlay />
      <ToastHost />
      <DoubleTapShield />
      <SurfaceSync />
      <EntitlementSync />
    </>
  );
}
