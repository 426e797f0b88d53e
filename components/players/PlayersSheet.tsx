import { useRef, useState, type ReactElement } from 'react';
import { DiscardSheet } from '@/components/roster/DiscardSheet';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getNextPlayerNumber } from '@/lib/session/arrivals';
import { createNumberedPlayer, listActivePlayers } from '@/lib/session/players';
import { findFirstUnstartedRound, listPendingSitOuts } from '@/lib/session/progress';
import type { PlayerRef, Schedule } from '@/lib/session/types';
import { getPlayerName } from '@/lib/setup/getPlayerName';
import { useSetupStore } from '@/store/useSetupStore';
import { ArrivalField } from './ArrivalField';
import { PlayerRow } from './PlayerRow';
import { SessionSizeRows } from './SessionSizeRows';
import { useSessionChanges } from './useSessionChanges';

type PlayersSheetProps = { schedule: Schedule; onClose: () => void };

/** Arrivals, departures, sit-outs, courts and rounds during a session. */
export function PlayersSheet({ schedule, onClose }: PlayersSheetProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  // A ref, so that typing does not render the player list.
  const typedText = useRef('');
  const [unconfirmedText, setUnconfirmedText] = useState<string>();
  const { requestChange, refusalMessage, confirmationSheet } = useSessionChanges(schedule);
  const nextRoundIndex = findFirstUnstartedRound(schedule);
  const sitOutKeys = listPendingSitOuts(schedule);
  const activePlayers = listActivePlayers(schedule);
  const departedPlayers = schedule.players.filter((player) => player.hasLeft);

  function addPlayer(player: PlayerRef, onAdded?: () => void): void {
    requestChange({ kind: 'addPlayer', player, rememberedPairs: useSetupStore.getState() }, onAdded);
  }

  function addNextNumber(): void {
    const player = createNumberedPlayer(getNextPlayerNumber(schedule));
    addPlayer({ ...player, ...useSetupStore.getState().numberedTraits[player.key] });
  }

  function requestClose(): void {
    if (typedText.current.trim() === '') onClose();
    else setUnconfirmedText(typedText.current);
  }

  const renderPlayers = (title: string, players: readonly PlayerRef[]): ReactElement => (
    <Section title={title}>
      <RowGroup>
        {players.map((player) => (
          <PlayerRow
            key={player.key}
            player={player}
            name={getPlayerName(player.label, schedule.mode, translator)}
            isSittingOut={sitOutKeys.includes(player.key)}
            requestChange={requestChange}
          />
        ))}
      </RowGroup>
    </Section>
  );

  return (
    <>
      <Sheet
        isFullHeight
        title={t('players.title')}
        onClose={requestClose}
        toolbar={
          refusalMessage ? (
            <FieldError message={refusalMessage} />
          ) : (
            <Text variant="caption" color="textSecondary">
              {nextRoundIndex === undefined
                ? t('players.allStarted')
                : t('players.appliesFrom', { round: nextRoundIndex + 1 })}
            </Text>
          )
        }
      >
        {schedule.mode === 'name' ? (
          <ArrivalField
            schedule={schedule}
            onAdd={addPlayer}
            onChangeText={(text) => (typedText.current = text)}
          />
        ) : (
          <Button
            icon="person-add"
            label={t('players.addNumber', { number: getNextPlayerNumber(schedule) })}
            onPress={addNextNumber}
          />
        )}
        <SessionSizeRows schedule={schedule} requestChange={requestChange} />
        {renderPlayers(t('players.presentSection', { count: activePlayers.length }), activePlayers)}
        {departedPlayers.length > 0 && renderPlayers(t('players.leftSection'), departedPlayers)}
      </Sheet>
      {confirmationSheet}
      {unconfirmedText !== undefined && (
        <DiscardSheet
          text={unconfirmedText}
          onDiscard={onClose}
          onCancel={() => setUnconfirmedText(undefined)}
        />
      )}
    </>
  );
}
