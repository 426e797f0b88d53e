import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { getGridLayout } from '@/lib/layout/getGridLayout';
import { getTally } from '@/lib/session/getTally';
import { countCourtsInUse } from '@/lib/session/matches';
import type { MatchPosition, PlayerKey, Schedule } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';
import { GridContext, type GridSettings } from './GridContext';
import { HighlightBar } from './HighlightBar';
import { ProgressRow } from './ProgressRow';
import { RoundList } from './RoundList';
import { WarningSheet } from './WarningSheet';

type GridScreenProps = Pick<GridSettings, 'actions' | 'onPressRound'> & {
  schedule: Schedule;
  header: ReactNode;
  /** The buttons of the bottom bar. */
  buttons: ReactNode;
  /** Follows the progress bar. */
  progressAccessory?: ReactNode;
  /** Stands above the grid. */
  banner?: ReactNode;
};

/** The screen that the current schedule and an earlier one share: progress, the grid and highlighting. */
export function GridScreen({
  schedule,
  header,
  buttons,
  progressAccessory,
  banner,
  actions,
  onPressRound,
}: GridScreenProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [highlightedKey, setHighlightedKey] = useState<PlayerKey>();
  const [warningPosition, setWarningPosition] = useState<MatchPosition>();
  const { players, mode, timerMinutes, keepScores } = schedule;
  const courtCount = countCourtsInUse(schedule);
  const highlightedTally =
    highlightedKey && getTally(schedule).find(({ player }) => player.key === highlightedKey);

  const layout = useMemo(
    () => getGridLayout({ players, mode, courtCount, windowWidth, fontScale }),
    [players, mode, courtCount, windowWidth, fontScale],
  );
  const settings = useMemo<GridSettings>(
    () => ({
      layout,
      timerMinutes,
      keepScores,
      highlightedKey,
      actions,
      onPressRound,
      onPressPlayer: (key) => setHighlightedKey(key === highlightedKey ? undefined : key),
      onPressWarning: setWarningPosition,
    }),
    [layout, timerMinutes, keepScores, highlightedKey, actions, onPressRound],
  );

  return (
    <>
      <Screen hasOwnScroll header={header} footer={<View style={styles.buttons}>{buttons}</View>}>
        {highlightedTally ? (
          <HighlightBar tally={highlightedTally} onClear={() => setHighlightedKey(undefined)} />
        ) : (
          <ProgressRow schedule={schedule}>{progressAccessory}</ProgressRow>
        )}
        <View style={styles.banner}>{banner}</View>
        <GridContext value={settings}>
          <RoundList schedule={schedule} />
        </GridContext>
      </Screen>
      {warningPosition && (
        <WarningSheet
          schedule={schedule}
          position={warningPosition}
          onClose={() => setWarningPosition(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: 2 },
});
