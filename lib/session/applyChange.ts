import { checkChange } from './checkChange';
import { fillVacatedSlots } from './fillVacatedSlots';
import { clearUnstartedRounds, createEmptyRound, planRounds, type PlanningContext } from './planRounds';
import { selectPairs } from './players';
import { findFirstUnstartedRound, isRoundStarted } from './progress';
import type { SessionChange } from './SessionChange';
import type { PairLists, PlayerKey, PlayerPair, PlayerRef, Schedule } from './types';

const NO_PAIRS: PairLists = { fixedPairs: [], separatedPairs: [] };

function setHasLeft(schedule: Schedule, key: PlayerKey, hasLeft: boolean): Schedule {
  return {
    ...schedule,
    players: schedule.players.map((player) => (player.key === key ? { ...player, hasLeft } : player)),
  };
}

function addPlayer(schedule: Schedule, player: PlayerRef, rememberedPairs = NO_PAIRS): Schedule {
  if (schedule.players.some(({ key }) => key === player.key)) return setHasLeft(schedule, player.key, false);
  const players = [...schedule.players, player];
  const { fixedPairs, separatedPairs } = selectPairs(rememberedPairs, players);
  const hasPlayer = (pair: PlayerPair): boolean => pair.includes(player.key);
  const pairedKeys = schedule.fixedPairs.flat();
  // A player can be in one fixed pair only.
  const newFixedPairs = fixedPairs
    .filter((pair) => hasPlayer(pair) && !pair.some((key) => pairedKeys.includes(key)))
    .slice(0, 1);
  return {
    ...schedule,
    players,
    fixedPairs: [...schedule.fixedPairs, ...newFixedPairs],
    separatedPairs: [...schedule.separatedPairs, ...separatedPairs.filter(hasPlayer)],
  };
}

/** Makes key sit out the round at sitOutRoundIndex and no other unstarted round. */
function setSitOut(schedule: Schedule, key: PlayerKey, sitOutRoundIndex: number | undefined): Schedule {
  const rounds = schedule.rounds.map((round, roundIndex) => {
    if (isRoundStarted(round)) return round;
    const otherKeys = round.sittingOut.filter((item) => item !== key);
    return { ...round, sittingOut: roundIndex === sitOutRoundIndex ? [...otherKeys, key] : otherKeys };
  });
  return { ...schedule, rounds };
}

/** Keeps the planned rounds when key already rests in the next one. */
function addSitOut(schedule: Schedule, key: PlayerKey): Schedule {
  const roundIndex = findFirstUnstartedRound(schedule);
  const result = setSitOut(schedule, key, roundIndex);
  const isResting = roundIndex !== undefined && schedule.rounds[roundIndex].resting.includes(key);
  return isResting ? result : clearUnstartedRounds(result);
}

function removeLastUnstartedRound(schedule: Schedule): Schedule {
  const removedIndex = schedule.rounds.map(isRoundStarted).lastIndexOf(false);
  return { ...schedule, rounds: schedule.rounds.filter((_, roundIndex) => roundIndex !== removedIndex) };
}

/** Returns schedule with change made and the rounds that need planning emptied. */
function editSchedule(schedule: Schedule, change: SessionChange): Schedule {
  switch (change.kind) {
    case 'addPlayer':
      return clearUnstartedRounds(addPlayer(schedule, change.player, change.rememberedPairs));
    case 'removePlayer':
      return clearUnstartedRounds(fillVacatedSlots(setHasLeft(schedule, change.key, true), change.key));
    case 'sitOut':
      return addSitOut(schedule, change.key);
    case 'cancelSitOut':
      return clearUnstartedRounds(setSitOut(schedule, change.key, undefined));
    case 'setCourtCount':
      return clearUnstartedRounds({ ...schedule, courtCount: change.courtCount });
    case 'addRound':
      return { ...schedule, rounds: [...schedule.rounds, createEmptyRound()] };
    case 'removeRound':
      return removeLastUnstartedRound(schedule);
  }
}

/** Makes change, with the court count that checkChange offers, and replans. Rejects a refused change. */
export async function applyChange(
  schedule: Schedule,
  change: SessionChange,
  context: PlanningContext,
): Promise<Schedule> {
  const check = checkChange(schedule, change);
  if (check.kind === 'refused') throw new RangeError(`change ${change.kind} is refused: ${check.reason}`);
  const courtCount = check.kind === 'changesCourts' ? check.courtCount : schedule.courtCount;
  return planRounds(editSchedule({ ...schedule, courtCount }, change), context);
}
