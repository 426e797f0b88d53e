import * as Progress from '@rn-primitives/progress';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { standardTiming } from '@/lib/theme/motion';
import { radii } from '@/lib/theme/tokens';

type ProgressBarProps = { label: string; value: number; max: number };

export function ProgressBar({ label, value, max }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const indicatorWidth = useAnimatedStyle(() => ({
    width: withTiming(`${(100 * value) / max}%` as const, standardTiming),
  }));
  return (
    <Progress.Root aria-label={label} value={value} max={max} style={styles.track}>
      <Animated.View style={[styles.indicator, indicatorWidth]} />
    </Progress.Root>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  indicator: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accentText },
}));
