import { annealLineups } from './annealLineups';
import { createPairingTerm } from './createPairingTerm';
import { createRestTerm } from './createRestTerm';
import { draftLineups } from './draftLineups';
import { readLineup, type Lineup } from './lineup';
import { createHistory, toggleRound } from '@/lib/scheduling/history';
import { createOptionTerms } from '@/lib/scheduling/options/createOptionTerms';
import type { Random } from '@/lib/scheduling/random';
import type { PlannedRound, ScheduleRequest } from '@/lib/scheduling/types';

export type SearchSettings = {
  attemptsPerRound: number;
  /** The number of rounds that are drafted before each annealing run. */
  blockSize: number;
  /** The number of rounds, counted back from the newest, that an annealing run may change. */
  windowSize: number;
  startTemperature: number;
  endTemperature: number;
};

export const PHONE_SETTINGS: SearchSettings = {
  attemptsPerRound: 2000,
  blockSize: 3,
  windowSize: 3,
  startTemperature: 3,
  endTemperature: 0.6,
};

/** The objective is the mean of the cost after each round plus this share of the final cost. */
export const FINAL_COST_WEIGHT = 0.4;

/** Fills the open rounds of request, block by block. Yields its progress, from 0 to 1. */
export function* searchSchedule(
  request: ScheduleRequest,
  random: Random,
  settings = PHONE_SETTINGS,
): Generator<number, PlannedRound[]> {
  const { rounds } = request;
  const { attemptsPerRound, blockSize, windowSize } = settings;
  const history = createHistory(request.playerCount);
  const plannedRounds: PlannedRound[] = [];
  rounds.forEach((round, roundIndex) => {
    if (round.kind === 'open') return;
    plannedRounds[roundIndex] = round;
    toggleRound(history, roundIndex, round);
  });

  // A cost that arises in a round is part of the cost after that round and after every later one.
  const roundWeights = rounds.map((_, roundIndex) => 1 - roundIndex / rounds.length + FINAL_COST_WEIGHT);
  const matchTerms = [createPairingTerm(history, roundWeights), ...createOptionTerms(request)];
  const model = { history, matchTerms, restTerm: createRestTerm(history) };

  const openRoundCount = rounds.filter(({ kind }) => kind === 'open').length;
  const lineups: Lineup[] = [];
  let attemptsMade = 0;
  for (const lineup of draftLineups(request, history, random)) {
    lineups.push(lineup);
    if (lineups.length % blockSize !== 0 && lineups.length < openRoundCount) continue;
    const window = lineups.slice(-windowSize);
    const cooling = {
      attemptCount: attemptsPerRound * lineups.length - attemptsMade,
      startTemperature: settings.startTemperature * roundWeights[window[0].roundIndex],
      endTemperature: settings.endTemperature * roundWeights[lineup.roundIndex],
    };
    for (const attemptCount of annealLineups(window, model, cooling, random)) {
      attemptsMade += attemptCount;
      yield attemptsMade / (attemptsPerRound * openRoundCount);
    }
  }

  for (const lineup of lineups) plannedRounds[lineup.roundIndex] = readLineup(lineup);
  return plannedRounds;
}
