import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useColors } from '@/lib/theme/ThemeContext';
import { radii } from '@/lib/theme/tokens';

type SkeletonProps = { height: number; width?: DimensionValue };

export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactElement {
  const backgroundColor = useColors().surfaceRaised;
  return <View aria-hidden style={{ width, height, backgroundColor, borderRadius: radii.sm }} />;
}
