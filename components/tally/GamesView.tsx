import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { formatAbsences } from '@/lib/format/formatAbsences';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getTally, type ActivityCount, type PlayerTally } from '@/lib/session/getTally';
import { hasPlayBegun, isFinished } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';
import { ActivityLegend } from './ActivityLegend';
import { ActivityMark } from './ActivityMark';
import { PlayerTable, type PlayerTableRow } from './PlayerTable';

const COLUMN_WIDTH = 60;

type GamesViewProps = { schedule: Schedule };

/** Each player's games and rests, round by round. During play a count reads "started/planned". */
export function GamesView({ schedule }: GamesViewProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const isInProgress = hasPlayBegun(schedule) && !isFinished(schedule);

  function describeCount(count: ActivityCount): string | number {
    return isInProgress ? t('tally.soFarValue', count) : count.planned;
  }

  function createRow(tally: PlayerTally): PlayerTableRow {
    const { player, activities, games, rests } = tally;
    return {
      key: player.key,
      name: player.label,
      figures: [games, rests].map(({ started, planned }) =>
        isInProgress ? { value: started, suffix: ` / ${planned}` } : { value: planned },
      ),
      detail: (
        <View style={styles.activities}>
          {activities.map((activity, roundIndex) => (
            <ActivityMark key={roundIndex} {...activity} />
          ))}
        </View>
      ),
      note: formatAbsences(tally, translator),
      accessibilityLabel: t('tally.tallyLabel', {
        name: player.label,
        games: describeCount(games),
        rests: describeCount(rests),
      }),
    };
  }

  return (
    <>
      <ActivityLegend />
      <Card style={styles.card}>
        <PlayerTable
          columns={[t('tally.games'), t('tally.rests')].map((heading) => ({ heading, width: COLUMN_WIDTH }))}
          rows={getTally(schedule).map(createRow)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  activities: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 3 },
});
