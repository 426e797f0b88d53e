import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { NumberRow } from '@/components/ui/NumberRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { parseWholeNumber } from '@/lib/format/parseWholeNumber';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MAX_SCORE, setScore } from '@/lib/session/matchTransitions';
import type { PlayerLabels } from '@/lib/session/players';
import type { DoneMatch, Score } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';
import { commitTransition } from '@/store/commitSchedule';
import { formatTeam } from './describeMatch';

type ScoreSheetProps = { match: DoneMatch; roundIndex: number; labels: PlayerLabels; onClose: () => void };

export function ScoreSheet({ match, roundIndex, labels, onClose }: ScoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const [teamAText, setTeamAText] = useState(String(match.score?.teamA ?? 0));
  const [teamBText, setTeamBText] = useState(String(match.score?.teamB ?? 0));
  const teamA = parseWholeNumber(teamAText, 0, MAX_SCORE);
  const teamB = parseWholeNumber(teamBText, 0, MAX_SCORE);
  const enteredScore = teamA === undefined || teamB === undefined ? undefined : { teamA, teamB };

  function saveScore(score: Score | undefined): void {
    const position = { roundIndex, courtIndex: match.courtIndex };
    commitTransition(
      (schedule) => setScore(schedule, position, score),
      t(score ? 'schedule.scoreSaved' : 'schedule.scoreRemoved'),
    );
    onClose();
  }

  return (
    <Sheet
      title={t('schedule.score')}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t(match.score ? 'schedule.removeScore' : 'schedule.skipScore')}
            onPress={match.score ? () => saveScore(undefined) : onClose}
            style={styles.button}
          />
          <Button
            label={t('common.save')}
            isDisabled={!enteredScore}
            onPress={() => saveScore(enteredScore)}
            style={styles.button}
          />
        </View>
      }
    >
      <Text variant="label" color="textSecondary">
        {t('common.round', { number: roundIndex + 1 })} ·{' '}
        {t('common.court', { number: match.courtIndex + 1 })}
      </Text>
      <RowGroup>
        <NumberRow
          label={formatTeam(match.teamA, labels)}
          text={teamAText}
          onChangeText={setTeamAText}
          min={0}
          max={MAX_SCORE}
        />
        <NumberRow
          label={formatTeam(match.teamB, labels)}
          text={teamBText}
          onChangeText={setTeamBText}
          min={0}
          max={MAX_SCORE}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
