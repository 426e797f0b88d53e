import { useMemo, useState, type ReactNode } from 'react';
import { usePressGuard } from '@/lib/hooks/usePressGuard';
import { findMatch } from '@/lib/session/matches';
import { findBlockingMatches } from '@/lib/session/matchTransitions';
import { getPlayerLabels } from '@/lib/session/players';
import type { MatchPosition, Schedule } from '@/lib/session/types';
import { commitEnd, commitStart } from '@/store/matchCommands';
import { useScheduleStore } from '@/store/useScheduleStore';
import { BlockedStartSheet } from './BlockedStartSheet';
import type { MatchActions } from './MatchActions';
import { ScoreSheet } from './ScoreSheet';

/** Rows change height on Start and End, so the second press of a double tap can land on another match. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns Start, End and score entry, which keep their identity, and the sheets that they open. */
export function useMatchActions(schedule: Schedule): { actions: MatchActions; matchSheets: ReactNode } {
  const guardPress = usePressGuard(DOUBLE_TAP_INTERVAL_MS);
  const [blockedPositions, setBlockedPositions] = useState<readonly MatchPosition[]>();
  const [scorePosition, setScorePosition] = useState<MatchPosition>();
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
          if (keepScores && positions.length === 1) setScorePosition(positions[0]);
        }),
      editScore: setScorePosition,
    }),
    [guardPress, keepScores],
  );

  const scoredMatch = scorePosition && findMatch(schedule, scorePosition);
  // Undo of End closes the score entry.
  if (scorePosition && scoredMatch?.state !== 'done') setScorePosition(undefined);

  const matchSheets = (
    <>
      {blockedPositions && (
        <BlockedStartSheet
          schedule={schedule}
          positions={blockedPositions}
          onCancel={() => setBlockedPositions(undefined)}
          onConfirm={() =>
            guardPress(() => {
              commitStart(blockedPositions);
              setBlockedPositions(undefined);
            })
          }
        />
      )}
      {scorePosition && scoredMatch?.state === 'done' && (
        <ScoreSheet
          match={scoredMatch}
          roundIndex={scorePosition.roundIndex}
          labels={getPlayerLabels(schedule.players)}
          onClose={() => setScorePosition(undefined)}
        />
      )}
    </>
  );
  return { actions, matchSheets };
}
