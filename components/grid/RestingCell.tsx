import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNames } from '@/components/match/describeMatch';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Round } from '@/lib/session/types';
import { ENDED_OPACITY, spacing } from '@/lib/theme/tokens';
import { useGridSettings } from './GridContext';
import { PlayerName } from './PlayerName';

type RestingCellProps = { round: Round; roundIndex: number; isCurrent: boolean };

export function RestingCell({ round, roundIndex, isCurrent }: RestingCellProps): ReactElement {
  const { t } = useTranslation();
  const { labels, restLabels, restFontSize, restWidth, restColumnCount } = useGridSettings().layout;
  const isDone = round.matches.every((match) => match.state === 'done');
  return (
    <View
      accessible
      aria-label={t('schedule.restingLabel', {
        round: roundIndex + 1,
        names: formatNames(t, round.resting, labels),
      })}
      style={[styles.cell, { width: restWidth }, isDone && styles.done]}
    >
      {round.resting.map((key, index) => (
        <View key={index} style={[styles.slot, { width: `${100 / restColumnCount}%` }]}>
          <PlayerName
            playerKey={key}
            label={restLabels[key]}
            fontSize={restFontSize}
            color={isCurrent || isDone ? 'text' : 'textSecondary'}
          />
        </View>
      ))}
      {round.resting.length === 0 && <Text color="textSecondary">–</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  slot: { alignItems: 'center' },
  done: { opacity: ENDED_OPACITY },
});
