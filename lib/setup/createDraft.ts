import { listAttendees } from '@/lib/roster/members';
import type { Roster } from '@/lib/roster/types';
import { findNearestCourtCount, isSplitSize } from '@/lib/scheduling/sizes';
import { createNumberedPlayer } from '@/lib/session/players';
import type { PlayerPair, PlayerRef, ScheduleDraft } from '@/lib/session/types';
import type { SetupValues } from './types';

function listPlayers({ mode, playerCount, numberedTraits }: SetupValues, roster: Roster): PlayerRef[] {
  if (mode === 'name') {
    return listAttendees(roster).map(({ id, name, gender, level }) => ({
      key: id,
      label: name,
      gender,
      level,
    }));
  }
  return Array.from({ length: playerCount }, (_, index) => {
    const player = createNumberedPlayer(index + 1);
    return { ...player, ...numberedTraits[player.key] };
  });
}

/** Applies the remembered values to today's players. Returns undefined when no court count fits them. */
export function createDraft(values: SetupValues, roster: Roster): ScheduleDraft | undefined {
  const { playerCount, numberedTraits, ...settings } = values;
  const players = listPlayers(values, roster);
  const courtCount = findNearestCourtCount(players.length, values.courtCount);
  if (courtCount === undefined) return undefined;
  const isPairPresent = (pair: PlayerPair): boolean =>
    pair.every((key) => players.some((player) => player.key === key));
  return {
    ...settings,
    players,
    courtCount,
    mixGroups: values.mixGroups && isSplitSize(players.length, courtCount),
    fixedPairs: values.fixedPairs.filter(isPairPresent),
    separatedPairs: values.separatedPairs.filter(isPairPresent),
  };
}
