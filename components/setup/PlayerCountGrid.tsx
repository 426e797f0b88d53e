import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '@/lib/scheduling/sizes';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';

const PLAYER_NUMBERS = Array.from({ length: MAX_PLAYER_COUNT }, (_, index) => index + 1);

type PlayerCountGridProps = { playerCount: number; onChange: (playerCount: number) => void };

/** Shows the players' numbers. Pressing one makes it the last. */
export function PlayerCountGrid({ playerCount, onChange }: PlayerCountGridProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {PLAYER_NUMBERS.map((number) => {
        const isIncluded = number <= playerCount;
        const isLast = number === playerCount;
        const numberColor = isIncluded ? 'accentText' : 'textSecondary';
        return (
          <Touchable
            key={number}
            role="radio"
            aria-label={t('common.playerCount', { count: number })}
            aria-checked={isLast}
            disabled={number < MIN_PLAYER_COUNT}
            onPress={() => onChange(number)}
            style={[styles.cell, isIncluded && styles.includedCell, isLast && styles.lastCell]}
          >
            <Text variant="nameStrong" color={isLast ? 'onAccent' : numberColor}>
              {number}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: {
    // Five cells fit a row.
    flexBasis: '17%',
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  includedCell: { borderColor: colors.accentSoft, backgroundColor: colors.accentSoft },
  lastCell: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
