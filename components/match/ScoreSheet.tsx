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

const TEAMS = ['teamA', 'teamB'] as const;

type ScoreSheetProps = { match: DoneMatch; roundIndex: number; labels: PlayerLabels; onClose: () => void };

export function ScoreSheet({ match, roundIndex, labels, onClose }: ScoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const [editedTexts, setEditedTexts] = useState<Record<keyof Score, string>>();
  const texts = editedTexts ?? {
    teamA: String(match.score?.teamA ?? 0),
    teamB: String(match.score?.teamB ?? 0),
  };
  const teamA = parseWholeNumber(texts.teamA, 0, MAX_SCORE);
  const teamB = parseWholeNumber(texts.teamB, 0, MAX_SCORE);
  const editedScore =
    editedTexts && teamA !== undefined && teamB !== undefined ? { teamA, teamB } : undefined;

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
      // A tap beside the sheet also dismisses the keypad, so it keeps what was typed.
      onClose={editedScore ? () => saveScore(editedScore) : onClose}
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
            isDisabled={!editedScore}
            onPress={() => saveScore(editedScore)}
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
        {TEAMS.map((team) => (
          <NumberRow
            key={team}
            label={formatTeam(match[team], labels)}
            text={texts[team]}
            onChangeText={(text) => setEditedTexts({ ...texts, [team]: text })}
            min={0}
            max={MAX_SCORE}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
