import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/ThemeContext';
import { radii, spacing } from '@/lib/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type ChipTone = 'neutral' | 'accent' | 'secondary' | 'warning';

const PALETTES: Record<ChipTone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'surfaceRaised', foreground: 'text' },
  accent: { background: 'accentSoft', foreground: 'accentText' },
  secondary: { background: 'secondarySoft', foreground: 'secondaryAccent' },
  warning: { background: 'warningSoft', foreground: 'warning' },
};

type ChipProps = { label: string; icon?: IconName; tone?: ChipTone };

export function Chip({ label, icon, tone = 'neutral' }: ChipProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = PALETTES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
