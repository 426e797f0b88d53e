import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/lib/format/formatDuration';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Match } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';
import { getPositionNumbers } from './describeMatch';
import type { MatchActions } from './MatchActions';

type MatchButtonProps = {
  match: Match;
  roundIndex: number;
  keepScores: boolean;
  /** Gives Start a filled background. */
  isProminent: boolean;
  /** Absent for a schedule that is read only. */
  actions?: MatchActions;
  style?: StyleProp<ViewStyle>;
};

/**
 * Start, End, or the result of a finished match. Every state is the same Button element, so that its
 * double-tap guard keeps Start from being followed by End.
 */
export function MatchButton({
  match,
  roundIndex,
  keepScores,
  isProminent,
  actions,
  style,
}: MatchButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const position = { roundIndex, courtIndex: match.courtIndex };
  const numbers = getPositionNumbers(position);

  if (match.state !== 'done') {
    if (!actions) return null;
    const isPending = match.state === 'pending';
    return (
      <Button
        isCompact
        variant={isPending && !isProminent ? 'plain' : 'secondary'}
        icon={isPending ? 'play' : 'stop'}
        label={t(isPending ? 'schedule.start' : 'schedule.end')}
        accessibilityLabel={t(isPending ? 'schedule.startLabel' : 'schedule.endLabel', numbers)}
        onPress={() => (isPending ? actions.start([position]) : actions.end([position]))}
        style={style}
      />
    );
  }

  const score = match.score && `${match.score.teamA}–${match.score.teamB}`;
  if (keepScores && actions) {
    return (
      <Button
        isCompact
        variant="secondary"
        icon={score ? 'checkmark' : undefined}
        label={score ?? t('schedule.score')}
        accessibilityLabel={
          score ? t('schedule.editScoreLabel', { ...numbers, score }) : t('schedule.addScoreLabel', numbers)
        }
        onPress={() => actions.editScore(position)}
        style={style}
      />
    );
  }
  return (
    <View style={[styles.result, style]}>
      <Icon name="checkmark" size={14} />
      <Text variant="name" maxFontSizeMultiplier={1.3}>
        {score ?? formatDuration(match.endedAt - match.startedAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
