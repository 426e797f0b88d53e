import { listIndexes } from '@/lib/scheduling/arrays';
import { findPerfectRoundCount } from '@/lib/scheduling/findPerfectRoundCount';
import { createRandom, pickInteger, shuffleItems, type Random } from '@/lib/scheduling/random';
import { MAX_ROUND_COUNT } from '@/lib/scheduling/sizes';
import { encodeTable, type TableSize } from '@/lib/scheduling/tableFormat';
import type { PlannedRound } from '@/lib/scheduling/types';
import { constructWhistDesign } from './constructWhistDesign';
import { createPlainRequest } from './createPlainRequest';
import { findBrokenRules } from './findBrokenRules';
import { measurePrefixQualities } from './measureQuality';
import { listRoundPlayers, relabelPlayers } from './relabelPlayers';
import { runSearch } from './runSearch';
import { scoreQuality, scoreTable } from './scoreTable';

const SHARED_SETTINGS = { lookaheadSize: 0, startTemperature: 2 };
const ONE_COURT_EFFORT = {
  runCount: 4,
  maxRunCount: 4,
  sweepCount: 180,
  swapsPerSweep: 4,
  tradesPerSweep: 4,
};
const MULTIPLE_COURT_EFFORT = {
  runCount: 1,
  maxRunCount: 1,
  sweepCount: 750,
  swapsPerSweep: 34,
  tradesPerSweep: 6,
};
const RUNS_PER_TABLE_AND_PASS = 8;
const WHIST_CANDIDATES_PER_PASS = 200;

/**
 * Returns the encoded tables of size, shortest first. It keeps the best schedule for every round count.
 * Each pass cuts kept schedules short and lets the search continue them with a large budget.
 */
export function buildSizeTables(size: TableSize, seed: number, passCount: number): string[] {
  const random = createRandom(seed);
  const bestTables = listIndexes(MAX_ROUND_COUNT).map(() => ({
    rounds: [] as PlannedRound[],
    score: Infinity,
  }));

  /** Lets every prefix of rounds compete for the table of its length. */
  function offerSchedule(rounds: readonly PlannedRound[]): void {
    measurePrefixQualities(rounds).forEach((quality, index) => {
      if (scoreQuality(quality) >= bestTables[index].score) return;
      const prefix = rounds.slice(0, index + 1);
      const score = scoreTable(prefix, quality, size);
      if (score < bestTables[index].score && findBrokenRules(prefix, size).length === 0) {
        bestTables[index] = { rounds: prefix, score };
      }
    });
  }

  /** Returns fewer than roundCount rounds from the start of a kept schedule of a similar length. */
  function pickOpeningRounds(roundCount: number): PlannedRound[] {
    const maxOpenCount = size.courtCount === 1 ? 15 : 6;
    const length = Math.max(0, roundCount - pickInteger(random, 1, maxOpenCount + 1));
    const sources = bestTables.slice(0, roundCount + 2).filter(({ rounds }) => rounds.length >= length);
    return shuffleItems(random, sources).at(0)?.rounds.slice(0, length) ?? [];
  }

  const perfectRoundCount = findPerfectRoundCount(size.playerCount, size.courtCount);
  const whistDesign = perfectRoundCount && constructWhistDesign(size, perfectRoundCount, random);

  for (let pass = 0; pass < passCount; pass++) {
    for (let count = 0; whistDesign && count < WHIST_CANDIDATES_PER_PASS; count++) {
      offerSchedule(repeatDesign(whistDesign, random));
    }
    for (let roundCount = 1; roundCount <= MAX_ROUND_COUNT; roundCount++) {
      for (let run = 0; run < RUNS_PER_TABLE_AND_PASS; run++) {
        offerSchedule(continueSchedule(pickOpeningRounds(roundCount), roundCount, size, random));
      }
    }
  }

  const tables = bestTables.map(({ rounds }, index) => {
    if (rounds.length === 0)
      throw new Error(`no valid table of ${index + 1} rounds for ${JSON.stringify(size)}`);
    return encodeTable(relabelPlayers(rounds, listRoundPlayers(rounds[0])));
  });
  return tables.filter((table, index) => !tables.at(index + 1)?.startsWith(table));
}

/** Searches the rounds that follow fixedRounds, in blocks of a random size. */
function continueSchedule(
  fixedRounds: readonly PlannedRound[],
  roundCount: number,
  size: TableSize,
  random: Random,
): PlannedRound[] {
  const request = createPlainRequest(size, roundCount, pickInteger(random, 0, 2 ** 31));
  const rounds = request.rounds.map((round, index) =>
    index < fixedRounds.length ? { kind: 'fixed' as const, ...fixedRounds[index] } : round,
  );
  const effort = size.courtCount === 1 ? ONE_COURT_EFFORT : MULTIPLE_COURT_EFFORT;
  const blockSize = pickInteger(random, 2, roundCount - fixedRounds.length + 3);
  return runSearch({ ...request, rounds }, { ...SHARED_SETTINGS, ...effort, blockSize });
}

/** Returns MAX_ROUND_COUNT rounds of copies of design, each with its rounds and players in a random order. */
function repeatDesign(design: readonly PlannedRound[], random: Random): PlannedRound[] {
  return listIndexes(Math.ceil(MAX_ROUND_COUNT / design.length))
    .flatMap(() =>
      relabelPlayers(shuffleItems(random, design), shuffleItems(random, listRoundPlayers(design[0]))),
    )
    .slice(0, MAX_ROUND_COUNT);
}
