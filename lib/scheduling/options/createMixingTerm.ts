import type { History } from '@/lib/scheduling/history';
import type { MatchTerm } from '@/lib/scheduling/search/lineup';

const REPEATED_MEETING_COST = 5;

/** Returns the term that favors players who have not shared a court yet, while two groups are being mixed. */
export function createMixingTerm({ partnerRounds, opponentRounds }: History): MatchTerm {
  return ({ mixesGroups, roundIndex }, a, b, c, d) => {
    if (!mixesGroups) return 0;
    const measurePair = (playerA: number, playerB: number): number =>
      ((partnerRounds[playerA][playerB] | opponentRounds[playerA][playerB]) & ~(1 << roundIndex)) === 0
        ? 0
        : REPEATED_MEETING_COST;
    return (
      measurePair(a, b) +
      measurePair(a, c) +
      measurePair(a, d) +
      measurePair(b, c) +
      measurePair(b, d) +
      measurePair(c, d)
    );
  };
}
