import { findMinBy, listIndexes, sumBy } from '@/lib/scheduling/arrays';
import { shuffleItems, type Random } from '@/lib/scheduling/random';
import type { Team } from '@/lib/scheduling/types';

export type RestCandidate = {
  player: number;
  restCount: number;
  restsInAdjacentRound: boolean;
  preference: 'rest' | 'none' | 'play';
};

/** A single player, or a fixed pair, which plays and rests as one. */
type Unit = RestCandidate[];

type Units = { pairs: Unit[]; singles: Unit[] };

export type RestChoice = {
  /** The pairs come first, so that each fills one team. */
  playing: number[];
  resting: number[];
  /** The fixed pairs that stay together in this round. */
  pairs: Team[];
};

const PREFERENCE_RANKS = { rest: -1e6, none: 0, play: 1e6 };

/** The lowest rank rests first. */
function rankPlayer({ preference, restsInAdjacentRound, restCount }: RestCandidate): number {
  return PREFERENCE_RANKS[preference] + (restsInAdjacentRound ? 1e3 : 0) + restCount;
}

/** Decides between resting a pair and resting two singles, where equal play outweighs a consecutive rest. */
function rankForEqualPlay({ preference, restsInAdjacentRound, restCount }: RestCandidate): number {
  return PREFERENCE_RANKS[preference] + restCount + (restsInAdjacentRound ? 1 / 64 : 0);
}

function sortUnits(units: Unit[]): Unit[] {
  return units.sort((a, b) => sumBy(a, rankPlayer) - sumBy(b, rankPlayer));
}

function getMeanRestCount(units: readonly Unit[], addedRestCount: number): number {
  const members = units.flat();
  return (sumBy(members, ({ restCount }) => restCount) + addedRestCount) / members.length;
}

function listPlayers(units: readonly Unit[]): number[] {
  return units.flat().map(({ player }) => player);
}

/** Chooses restingCount of the candidates to rest. The order of candidates breaks ties between players. */
export function chooseResters(
  candidates: readonly RestCandidate[],
  restingCount: number,
  fixedPairs: readonly Team[],
  random: Random,
): RestChoice {
  const units = groupIntoUnits(candidates, restingCount, fixedPairs);
  const { pairs, singles } = units;
  const choices = listRestingPairCounts(units, restingCount, random).map((pairCount) => [
    ...pairs.slice(0, pairCount),
    ...singles.slice(0, restingCount - 2 * pairCount),
  ]);
  const restingUnits = findMinBy(choices, (choice) => sumBy(choice.flat(), rankForEqualPlay));
  return {
    playing: listPlayers([...pairs, ...singles].filter((unit) => !restingUnits.includes(unit))),
    resting: listPlayers(restingUnits),
    pairs: pairs.map(([a, b]) => [a.player, b.player]),
  };
}

/** Returns the numbers of pairs that can rest, in the order that breaks ties between them. */
function listRestingPairCounts({ pairs, singles }: Units, restingCount: number, random: Random): number[] {
  const pairCounts = listIndexes(pairs.length + 1).filter(
    (pairCount) => 2 * pairCount <= restingCount && restingCount - 2 * pairCount <= singles.length,
  );
  if (restingCount === 2) return shuffleItems(random, pairCounts);
  // Where several pairs can rest at once, they keep pace with the singles, so that they do not all play at once.
  const measureImbalance = (pairCount: number): number =>
    Math.abs(
      getMeanRestCount(pairs, 2 * pairCount) - getMeanRestCount(singles, restingCount - 2 * pairCount),
    );
  return pairCounts.sort((a, b) => measureImbalance(a) - measureImbalance(b) || b - a);
}

/** Returns the pairs and the singles among candidates, each in the order in which they are due to rest. */
function groupIntoUnits(
  candidates: readonly RestCandidate[],
  restingCount: number,
  fixedPairs: readonly Team[],
): Units {
  const pairs: Unit[] = [];
  const singles: Unit[] = [];
  for (const candidate of candidates) {
    const fixedPair = fixedPairs.find((pair) => pair.includes(candidate.player));
    const unit = fixedPair ? candidates.filter(({ player }) => fixedPair.includes(player)) : [candidate];
    if (unit[0] === candidate) (unit.length === 2 ? pairs : singles).push(unit);
  }
  sortUnits(pairs);

  // A lone single has no partner, so the pair that is next to rest splits whenever the single is due to play.
  if (singles.length === 1) {
    const singleRank = rankPlayer(singles[0][0]);
    const isDueToPlay =
      candidates.filter((candidate) => rankPlayer(candidate) < singleRank).length >= restingCount;
    if (isDueToPlay) singles.push(...pairs.splice(0, 1)[0].map((candidate) => [candidate]));
  }
  return { pairs, singles: sortUnits(singles) };
}
