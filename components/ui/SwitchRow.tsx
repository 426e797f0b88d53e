import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { standardTiming } from '@/lib/theme/motion';
import { radii } from '@/lib/theme/tokens';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

type SwitchRowProps = Omit<RowProps, 'children'> & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, so that it can be hit with one hand. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, standardTiming) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 52, height: 32, padding: 3, borderRadius: radii.full, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: radii.full, backgroundColor: colors.switchThumb },
  thumbOn: { backgroundColor: colors.onAccent },
}));
