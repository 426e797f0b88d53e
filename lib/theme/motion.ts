import { Easing, type WithTimingConfig } from 'react-native-reanimated';
import { durations } from './tokens';

// Reanimated skips these animations under the system's reduced-motion setting by default.

export const standardTiming: WithTimingConfig = {
  duration: durations.medium,
  easing: Easing.out(Easing.cubic),
};
