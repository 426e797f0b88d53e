import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useColors } from '@/lib/theme/ThemeContext';
import { radii } from '@/lib/theme/tokens';
import { AppMarkShapes } from './AppMark';

/** A doubles court of 78 × 36 ft around the origin, at 4 units per foot. */
const COURT_LINES = 'M-156 -72H156V72H-156ZM-156 -54H156M-156 54H156M-84 -54V54M84 -54V54M-84 0H84M0 -84V84';
const PLAYER_RADIUS = 7;

type CourtIllustrationProps = {
  /** Must give the illustration a height. */
  style: StyleProp<ViewStyle>;
};

/** A court from above, with two pairs and the app mark as the ball. */
export function CourtIllustration({ style }: CourtIllustrationProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-116 -62 232 124">
          <G transform="rotate(-24)">
            <Path d={COURT_LINES} fill="none" stroke={colors.courtLine} strokeWidth={1.5} />
            <Circle cx={-100} cy={-22} r={PLAYER_RADIUS} fill={colors.accentText} />
            <Circle cx={-62} cy={20} r={PLAYER_RADIUS} fill={colors.accentText} />
            <Circle cx={100} cy={22} r={PLAYER_RADIUS} fill={colors.secondaryAccent} />
            <Circle cx={62} cy={-20} r={PLAYER_RADIUS} fill={colors.secondaryAccent} />
          </G>
          <G transform="scale(0.76)">
            <AppMarkShapes />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.secondarySoft },
}));
