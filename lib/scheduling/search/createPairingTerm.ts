import { PAIRING_COSTS, PENALTIES } from './costs';
import type { MatchTerm } from './lineup';
import { findGroupRounds, findMatchRounds, type History } from '@/lib/scheduling/history';
import { getAdjacentRounds, getFirstRound, type RoundSet } from '@/lib/scheduling/roundSet';

/**
 * Returns the term for the pairing cost and the two hard constraints. It compares a match with all other
 * rounds of history, earlier and later. A repetition counts with the weight of the later of its two rounds.
 */
export function createPairingTerm(history: History, roundWeights: readonly number[]): MatchTerm {
  const { partnerRounds, opponentRounds } = history;

  function weighRepetitions(rounds: RoundSet, roundIndex: number): number {
    const round = 1 << roundIndex;
    let weight = 0;
    for (let remaining = rounds & ~round; remaining !== 0; remaining &= remaining - 1) {
      const otherRound = remaining & -remaining;
      weight += roundWeights[otherRound < round ? roundIndex : getFirstRound(otherRound)];
    }
    return weight;
  }

  function measureTeam(a: number, b: number, roundIndex: number): number {
    const rounds = partnerRounds[a][b];
    if (rounds === 0) return 0;
    const adjacentRounds = rounds & getAdjacentRounds(roundIndex);
    const penalty =
      adjacentRounds === 0 ? 0 : PENALTIES.previousPartner * weighRepetitions(adjacentRounds, roundIndex);
    return penalty + PAIRING_COSTS.partner * weighRepetitions(rounds, roundIndex);
  }

  return ({ roundIndex, fixedPartners }, a, b, c, d) => {
    const otherRounds = ~(1 << roundIndex);
    let cost =
      PAIRING_COSTS.opponent *
      (weighRepetitions(opponentRounds[a][c], roundIndex) +
        weighRepetitions(opponentRounds[a][d], roundIndex) +
        weighRepetitions(opponentRounds[b][c], roundIndex) +
        weighRepetitions(opponentRounds[b][d], roundIndex));
    if (fixedPartners[a] !== b) cost += measureTeam(a, b, roundIndex);
    if (fixedPartners[c] !== d) cost += measureTeam(c, d, roundIndex);

    const groupRounds = findGroupRounds(history, a, b, c, d) & otherRounds;
    if (groupRounds === 0) return cost;
    cost += PAIRING_COSTS.group * weighRepetitions(groupRounds, roundIndex);

    // One more occurrence adds one repeated match, however many occurrences there are.
    const matchRounds = findMatchRounds(history, a, b, c, d) & otherRounds;
    return cost + PENALTIES.repeatedMatch * weighRepetitions(matchRounds & -matchRounds, roundIndex);
  };
}
