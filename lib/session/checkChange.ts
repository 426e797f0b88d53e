import {
  findNearestCourtCount,
  listValidCourtCounts,
  MAX_PLAYER_COUNT,
  MAX_ROUND_COUNT,
  MAX_TOTAL_PLAYER_COUNT,
  MIN_PLAYER_COUNT,
} from '@/lib/scheduling/sizes';
import { countPlayableCourts } from './planRounds';
import { listActivePlayers } from './players';
import { findFirstUnstartedRound, listPendingSitOuts } from './progress';
import type { SessionChange } from './SessionChange';
import type { PlayerKey, Schedule } from './types';

export type Refusal =
  | 'tooFewPlayers'
  | 'tooFewWithSitOuts'
  | 'tooManyPlayers'
  | 'tooManyArrivals'
  | 'alreadyPresent'
  | 'courtsDoNotFit'
  | 'noUnstartedRound'
  | 'tooManyRounds'
  | 'lastRound';

export type ChangeCheck =
  | { kind: 'allowed' }
  | { kind: 'refused'; reason: Refusal }
  /** The change needs courtCount courts from now on, or in the round of a sit-out alone. */
  | { kind: 'changesCourts' | 'changesCourtsOnce'; courtCount: number; playerCount: number };

const ALLOWED: ChangeCheck = { kind: 'allowed' };

function refuseChange(reason: Refusal): ChangeCheck {
  return { kind: 'refused', reason };
}

function checkPlayerCount(schedule: Schedule, playerCount: number): ChangeCheck {
  const courtCount = findNearestCourtCount(playerCount, schedule.courtCount);
  if (courtCount === undefined)
    return refuseChange(playerCount > MAX_PLAYER_COUNT ? 'tooManyPlayers' : 'tooFewPlayers');
  return courtCount === schedule.courtCount ? ALLOWED : { kind: 'changesCourts', courtCount, playerCount };
}

function checkArrival(schedule: Schedule, key: PlayerKey): ChangeCheck {
  const knownPlayer = schedule.players.find((player) => player.key === key);
  if (knownPlayer && !knownPlayer.hasLeft) return refuseChange('alreadyPresent');
  if (!knownPlayer && schedule.players.length >= MAX_TOTAL_PLAYER_COUNT)
    return refuseChange('tooManyArrivals');
  return checkPlayerCount(schedule, listActivePlayers(schedule).length + 1);
}

function checkDeparture(schedule: Schedule, key: PlayerKey): ChangeCheck {
  const playerCount = listActivePlayers(schedule).filter((player) => player.key !== key).length;
  const sitOutCount = listPendingSitOuts(schedule).filter((item) => item !== key).length;
  if (playerCount >= MIN_PLAYER_COUNT && playerCount - sitOutCount < MIN_PLAYER_COUNT) {
    return refuseChange('tooFewWithSitOuts');
  }
  return checkPlayerCount(schedule, playerCount);
}

function checkSitOut(schedule: Schedule): ChangeCheck {
  if (findFirstUnstartedRound(schedule) === undefined) return refuseChange('noUnstartedRound');
  const sitOutCount = listPendingSitOuts(schedule).length + 1;
  const courtCount = countPlayableCourts(schedule, sitOutCount);
  if (courtCount === 0) return refuseChange('tooFewPlayers');
  if (courtCount === countPlayableCourts(schedule, sitOutCount - 1)) return ALLOWED;
  return {
    kind: 'changesCourtsOnce',
    courtCount,
    playerCount: listActivePlayers(schedule).length - sitOutCount,
  };
}

/** Says whether applyChange accepts change, and what the organizer has to confirm first. */
export function checkChange(schedule: Schedule, change: SessionChange): ChangeCheck {
  switch (change.kind) {
    case 'addPlayer':
      return checkArrival(schedule, change.player.key);
    case 'removePlayer':
      return checkDeparture(schedule, change.key);
    case 'sitOut':
      return checkSitOut(schedule);
    case 'cancelSitOut':
      return ALLOWED;
    case 'setCourtCount':
      return listValidCourtCounts(listActivePlayers(schedule).length).includes(change.courtCount)
        ? ALLOWED
        : refuseChange('courtsDoNotFit');
    case 'addRound':
      return schedule.rounds.length < MAX_ROUND_COUNT ? ALLOWED : refuseChange('tooManyRounds');
    case 'removeRound':
      if (findFirstUnstartedRound(schedule) === undefined) return refuseChange('noUnstartedRound');
      return schedule.rounds.length > 1 ? ALLOWED : refuseChange('lastRound');
  }
}
