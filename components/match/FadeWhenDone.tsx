import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Match } from '@/lib/session/types';
import { standardTiming } from '@/lib/theme/motion';
import { ENDED_OPACITY } from '@/lib/theme/tokens';

const RECENT_END_MS = 1000;

type FadeWhenDoneProps = ViewProps & { match: Match };

export function FadeWhenDone({ match, style, ...props }: FadeWhenDoneProps): ReactElement {
  const endedAt = match.state === 'done' ? match.endedAt : undefined;
  const targetOpacity = endedAt === undefined ? 1 : ENDED_OPACITY;
  const opacity = useSharedValue(targetOpacity);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // A list row that is recycled for an older match takes its opacity at once.
    const hasJustEnded = endedAt !== undefined && Date.now() - endedAt < RECENT_END_MS;
    opacity.set(hasJustEnded ? withTiming(targetOpacity, standardTiming) : targetOpacity);
  }, [endedAt, opacity, targetOpacity]);

  return <Animated.View style={[style, fade]} {...props} />;
}
