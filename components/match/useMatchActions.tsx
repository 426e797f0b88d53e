import { useMemo, useState, type ReactNode } from 'react';
import { usePressGuard } from '@/lib/hooks/usePressGuard';
import { findMatch } from '@/lib/session/matches';
import { findBlockingMatches } from '@/lib/session/matchTransitions';
import { getPlayerLabels } from '@/lib/session/players';
import type { MatchPosition, Schedule } from '@/lib/session/types';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/theme/tokens';
import { commitEnd, commitStart } from '@/store/matchCommands';
import { useScheduleStore } from '@/store/useScheduleStore';
import { BlockedStartSheet } from './BlockedStartSheet';
import type { MatchActions } from './MatchActions';
import { ScoreSheet } from './ScoreSheet';

/** Returns Start, End and score entry, which keep their identity, and the sheets that they open. */
export function useMatchActions(schedule: Schedule): { actions: MatchActions; matchSheets: ReactNode } {
  // Rows change height on Start and End, so the second press of a double tap can land on another match.
  const guardPress = usePressGuard(DOUBLE_TAP_INTERVAL_MS);
  const [blockedPositions, setBlockedPositions] = useState<readonly MatchPosition[]>();
  const [scoreQueue, setScoreQueue] = useState<readonly MatchPosition[]>([]);
  const { keepScores } = schedule;

  const actions = useMemo<MatchActions>(
    () => ({
      start: (positions) =>
        guardPress(() => {
          const current = useScheduleStore.getState().schedule;
          if (current && findBlockingMatches(current, positions).length > 0) setBlockedPositions(positions);
          else commitStart(positions);
        }),
      end: (positions) =>
        guardPress(() => {
          commitEnd(positions);
          if (keepScores) setScoreQueue(positions);
        }),
      editScore: (position) => setScoreQueue([position]),
    }),
    [guardPress, keepScores],
  );

  function endAndStart(positions: readonly MatchPosition[]): void {
    commitStart(positions);
    setBlockedPositions(undefined);
    if (keepScores) setScoreQueue(findBlockingMatches(schedule, positions));
  }

  const scorePosition = scoreQueue.at(0);
  const scoredMatch = scorePosition && findMatch(schedule, scorePosition);
  // Undo of End closes the score entry.
  if (scorePosition && scoredMatch?.state !== 'done') setScoreQueue([]);

  const matchSheets = (
    <>
      {blockedPositions && (
        <BlockedStartSheet
          schedule={schedule}
          positions={blockedPositions}
          onCancel={() => setBlockedPositions(undefined)}
          onConfirm={() => endAndStart(blockedPositions)}
        />
      )}
      {scorePosition && scoredMatch?.state === 'done' && (
        <ScoreSheet
          key={`${scorePosition.roundIndex}-${scorePosition.courtIndex}`}
          match={scoredMatch}
          roundIndex={scorePosition.roundIndex}
          labels={getPlayerLabels(schedule.players)}
          onClose={() => setScoreQueue(scoreQueue.slice(1))}
        />
      )}
    </>
  );
  return { actions, matchSheets };
}
