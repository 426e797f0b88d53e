import { findGroupRounds, findMatchRounds, type History } from '@/lib/scheduling/history';
import { createRoundWeigher, getAdjacentRounds } from '@/lib/scheduling/roundSet';
import { PAIRING_COSTS, PENALTIES } from './costs';
import type { MatchTerm } from './lineup';

/**
 * Returns the term for the pairing cost and the two hard constraints of a match in roundIndex. It compares
 * the match with all other rounds, earlier and later. A repetition has the weight of its later round.
 */
export function createPairingTerm(
  history: History,
  roundWeights: readonly number[],
  roundIndex: number,
): MatchTerm {
  const { partnerRounds, opponentRounds } = history;
  const otherRounds = ~(1 << roundIndex);
  const adjacentRounds = getAdjacentRounds(roundIndex);
  const sumWeights = createRoundWeigher(
    roundWeights.map((_, otherIndex) =>
      otherIndex === roundIndex ? 0 : roundWeights[Math.max(roundIndex, otherIndex)],
    ),
  );

  return ({ fixedPartners }, a, b, c, d) => {
    const teamRoundsA = fixedPartners[a] === b ? 0 : partnerRounds[a][b];
    const teamRoundsB = fixedPartners[c] === d ? 0 : partnerRounds[c][d];
    const opponentsA = opponentRounds[a];
    const opponentsB = opponentRounds[b];
    let cost =
      PAIRING_COSTS.partner * (sumWeights(teamRoundsA) + sumWeights(teamRoundsB)) +
      PAIRING_COSTS.opponent *
        (sumWeights(opponentsA[c]) +
          sumWeights(opponentsA[d]) +
          sumWeights(opponentsB[c]) +
          sumWeights(opponentsB[d]));

    if (((teamRoundsA | teamRoundsB) & adjacentRounds) !== 0) {
      cost +=
        PENALTIES.previousPartner *
        (sumWeights(teamRoundsA & adjacentRounds) + sumWeights(teamRoundsB & adjacentRounds));
    }
    const groupRounds = findGroupRounds(history, a, b, c, d) & otherRounds;
    if (groupRounds !== 0) {
      // A match adds one repetition however often it occurs elsewhere, so only its first other round counts.
      const matchRounds = findMatchRounds(history, a, b, c, d) & otherRounds;
      cost +=
        PAIRING_COSTS.group * sumWeights(groupRounds) +
        PENALTIES.repeatedMatch * sumWeights(matchRounds & -matchRounds);
    }
    return cost;
  };
}
