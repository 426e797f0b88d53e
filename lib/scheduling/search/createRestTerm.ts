import type { History } from '@/lib/scheduling/history';
import {
  countRounds,
  createRoundWeigher,
  getAdjacentRounds,
  getFirstRound,
  getLastRound,
  getRoundsAfter,
  getRoundsBefore,
  type RoundSet,
} from '@/lib/scheduling/roundSet';
import { PENALTIES } from './costs';
import type { Lineup, RestTerm } from './lineup';

/** Replaces PENALTIES.consecutiveRest when the two groups are mixed. */
const MIXING_REST_COST = 8;
/** For each other consecutive rest of the same player, so that consecutive rests are shared. */
const SHARING_COST = 6;

// These three are small against PAIRING_COSTS: they choose among schedules of about equal cost.
const THIRD_REST_COST = 0.5;
const SPACING_COST = 2;
const RESTING_TOGETHER_COST = 0.03;

/** Returns the term for consecutive rests, unevenly spaced rests and players who often rest together. */
export function createRestTerm({ restRounds }: History, roundWeights: readonly number[]): RestTerm {
  const sumWeights = createRoundWeigher(roundWeights);

  /** Returns the cost of the runs of two and three rounds in rests. The weights postpone a run. */
  function measureRuns(rests: RoundSet, mixesGroups: boolean): number {
    const secondRests = rests & (rests << 1);
    const count = countRounds(secondRests);
    return (
      (mixesGroups ? MIXING_REST_COST : PENALTIES.consecutiveRest) * sumWeights(secondRests) +
      (SHARING_COST * count * (count - 1)) / 2 +
      THIRD_REST_COST * countRounds(secondRests & (secondRests << 1))
    );
  }

  function countSharedRests({ players, firstRestSlot }: Lineup, player: number, rests: RoundSet): number {
    let count = 0;
    for (let slot = firstRestSlot; slot < players.length; slot++) {
      if (players[slot] !== player) count += countRounds(rests & restRounds[players[slot]]);
    }
    return count;
  }

  return (lineup, player) => {
    const { roundIndex, mixesGroups } = lineup;
    const round = 1 << roundIndex;
    const otherRests = restRounds[player] & ~round;
    const cost =
      SPACING_COST * measureSpacing(otherRests, roundIndex) +
      RESTING_TOGETHER_COST * countSharedRests(lineup, player, otherRests);
    if ((otherRests & getAdjacentRounds(roundIndex)) === 0) return cost;
    return cost + measureRuns(otherRests | round, mixesGroups) - measureRuns(otherRests, mixesGroups);
  };
}

/** Returns what a rest in roundIndex adds to the sum of 1 / interval, which is lowest for equal intervals. */
function measureSpacing(otherRests: RoundSet, roundIndex: number): number {
  const earlierRests = otherRests & getRoundsBefore(roundIndex);
  const laterRests = otherRests & getRoundsAfter(roundIndex);
  const intervalBefore = earlierRests === 0 ? Infinity : roundIndex - getLastRound(earlierRests);
  const intervalAfter = laterRests === 0 ? Infinity : getFirstRound(laterRests) - roundIndex;
  return 1 / intervalBefore + 1 / intervalAfter - 1 / (intervalBefore + intervalAfter);
}
