import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { AppMarkShapes } from './AppMark';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useColors } from '@/lib/theme/ThemeContext';
import { radii, spacing } from '@/lib/theme/tokens';

/** A doubles court of 78 × 36 ft around the origin, at 4 units per foot. */
const COURT_LINES = 'M-156 -72H156V72H-156ZM-156 -54H156M-156 54H156M-84 -54V54M84 -54V54M-84 0H84M0 -78V78';
const PLAYER_RADIUS = 9;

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
      <View style={[StyleSheet.absoluteFill, styles.inset]}>
        <Svg width="100%" height="100%" viewBox="-160 -80 320 160">
          <Path d={COURT_LINES} fill="none" stroke={colors.courtLine} strokeWidth={2} />
          <Circle cx={-122} cy={28} r={PLAYER_RADIUS} fill={colors.accentText} />
          <Circle cx={-60} cy={-28} r={PLAYER_RADIUS} fill={colors.accentText} />
          <Circle cx={122} cy={-28} r={PLAYER_RADIUS} fill={colors.secondaryAccent} />
          <Circle cx={60} cy={28} r={PLAYER_RADIUS} fill={colors.secondaryAccent} />
          <G transform="scale(0.68)">
            <AppMarkShapes />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radii.md, backgroundColor: colors.secondarySoft },
  inset: { padding: spacing.sm },
}));
