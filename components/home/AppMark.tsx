import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { APP_MARK_PATH, APP_MARK_RADIUS } from '@/lib/theme/appMark';
import { useColors } from '@/lib/theme/ThemeContext';

const VIEW_BOX = [-APP_MARK_RADIUS, -APP_MARK_RADIUS, 2 * APP_MARK_RADIUS, 2 * APP_MARK_RADIUS].join(' ');

/** The mark around the origin, for use inside an Svg. */
export function AppMarkShapes(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Circle r={APP_MARK_RADIUS - 1} fill={colors.onAccent} />
      <Path d={APP_MARK_PATH} fill={colors.accent} />
    </>
  );
}

type AppMarkProps = { size: number };

export function AppMark({ size }: AppMarkProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <AppMarkShapes />
    </Svg>
  );
}
