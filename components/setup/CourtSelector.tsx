import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { COURT_RANGES, listValidCourtCounts, PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';

type CourtSelectorProps = { playerCount: number; value: number; onChange: (courtCount: number) => void };

export function CourtSelector({ playerCount, value, onChange }: CourtSelectorProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const validCourtCounts = listValidCourtCounts(playerCount);

  function describeRests(courtCount: number): string {
    const count = playerCount - PLAYERS_PER_COURT * courtCount;
    return count === 0 ? t('setup.nobodyRests') : t('setup.restingCount', { count });
  }

  return (
    <View role="radiogroup" aria-label={t('setup.courts')} style={styles.options}>
      {COURT_RANGES.map(({ courtCount, minPlayerCount, maxPlayerCount }) => {
        const isValid = validCourtCounts.includes(courtCount);
        const isSelected = courtCount === value;
        const numberColor = isValid ? 'text' : 'outline';
        const description = isValid
          ? describeRests(courtCount)
          : t('setup.playerRange', { min: minPlayerCount, max: maxPlayerCount });
        return (
          <Touchable
            key={courtCount}
            role="radio"
            aria-label={t('common.courtCount', { count: courtCount })}
            aria-checked={isSelected}
            accessibilityHint={description}
            disabled={!isValid}
            onPress={() => onChange(courtCount)}
            style={[styles.option, !isValid && styles.disabledOption, isSelected && styles.selectedOption]}
          >
            <Text variant="number" color={isSelected ? 'accentText' : numberColor}>
              {courtCount}
            </Text>
            <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
              {description}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabledOption: { borderStyle: 'dashed', backgroundColor: 'transparent' },
  selectedOption: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
}));
