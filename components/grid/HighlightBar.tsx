import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { PlayerTally } from '@/lib/session/getTally';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';

type HighlightBarProps = { tally: PlayerTally; onClear: () => void };

export function HighlightBar({ tally: { player, games, rests }, onClear }: HighlightBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View accessible style={styles.texts}>
        <Text variant="nameStrong" style={styles.name}>
          {player.label}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('schedule.highlightSummary', { games: games.planned, rests: rests.planned })}
        </Text>
      </View>
      <IconButton icon="close" label={t('schedule.clearHighlight')} onPress={onClear} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  name: { fontSize: 19 },
}));
