import type { Translator } from '@/lib/i18n/translators';
import { findPlayerMatch, listMatchPlayers, listRunningMatches } from '@/lib/session/matches';
import { findFirstUnstartedRound, isRoundStarted } from '@/lib/session/progress';
import type { SessionChange } from '@/lib/session/SessionChange';
import type { PlayerKey, Schedule } from '@/lib/session/types';
import { getPlayerName } from '@/lib/setup/getPlayerName';

function getNameByKey(translator: Translator, schedule: Schedule, key: PlayerKey): string {
  const player = schedule.players.find((item) => item.key === key);
  return player ? getPlayerName(player.label, schedule.mode, translator) : key;
}

/** Returns the player who has the slot in after that key had in a started round of before. */
function findReplacement(before: Schedule, after: Schedule, key: PlayerKey): PlayerKey | undefined {
  for (const [roundIndex, round] of before.rounds.entries()) {
    const match = findPlayerMatch(round, key);
    if (!isRoundStarted(round) || match?.state !== 'pending') continue;
    const newMatch = after.rounds[roundIndex].matches.find((item) => item.courtIndex === match.courtIndex);
    if (newMatch) return listMatchPlayers(newMatch)[listMatchPlayers(match).indexOf(key)];
  }
  return undefined;
}

function describeDeparture(
  translator: Translator,
  before: Schedule,
  after: Schedule,
  key: PlayerKey,
): string {
  const { t } = translator;
  const name = getNameByKey(translator, after, key);
  const runningMatch = listRunningMatches(after).find((match) => listMatchPlayers(match).includes(key));
  if (runningMatch) return t('players.departedAfterMatch', { name, court: runningMatch.courtIndex + 1 });
  const replacement = findReplacement(before, after, key);
  if (!replacement) return t('players.departed', { name });
  return t('players.departedAndReplaced', { name, other: getNameByKey(translator, after, replacement) });
}

function describeSitOut(translator: Translator, after: Schedule, key: PlayerKey): string {
  const { t } = translator;
  const name = getNameByKey(translator, after, key);
  const partner = after.fixedPairs.find((pair) => pair.includes(key))?.find((item) => item !== key);
  const round = after.rounds[findFirstUnstartedRound(after) ?? 0];
  if (!partner || !findPlayerMatch(round, partner)) return t('players.satOut', { name });
  return t('players.satOutAndSplit', { name, other: getNameByKey(translator, after, partner) });
}

/** Returns the text of the toast that confirms change, which turned before into after. */
export function describeChange(
  translator: Translator,
  change: SessionChange,
  before: Schedule,
  after: Schedule,
): string {
  const { t } = translator;
  switch (change.kind) {
    case 'addPlayer': {
      const hasNextRound = findFirstUnstartedRound(after) !== undefined;
      const name = getPlayerName(change.player.label, after.mode, translator);
      return t(hasNextRound ? 'players.arrived' : 'players.arrivedTooLate', { name });
    }
    case 'removePlayer':
      return describeDeparture(translator, before, after, change.key);
    case 'sitOut':
      return describeSitOut(translator, after, change.key);
    case 'cancelSitOut':
      return t('players.sitOutCancelled', { name: getNameByKey(translator, after, change.key) });
    case 'setCourtCount':
      return t('players.courtsChanged', { count: change.courtCount });
    case 'addRound':
      return t('players.roundAdded');
    case 'removeRound':
      return t('players.roundRemoved');
  }
}
