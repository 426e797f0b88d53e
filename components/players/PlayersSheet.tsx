import type { ReactElement } from 'react';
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
import { ArrivalField } from './ArrivalField';
import { getPlayerName } from './describeChange';
import { PlayerRow } from './PlayerRow';
import { SessionSizeRows } from './SessionSizeRows';
import { useSessionChanges } from './useSessionChanges';

type PlayersSheetProps = { schedule: Schedule; onClose: () => void };

/** Arrivals, departures, sit-outs, courts and rounds during a session. */
export function PlayersSheet({ schedule, onClose }: PlayersSheetProps): ReactElement {
  const { t } = useTranslation();
  const { requestChange, refusalMessage, courtOfferSheet } = useSessionChanges(schedule);
  const nextRoundIndex = findFirstUnstartedRound(schedule);
  const sitOutKeys = listPendingSitOuts(schedule);
  const activePlayers = listActivePlayers(schedule);
  const departedPlayers = schedule.players.filter((player) => player.hasLeft);

  const renderPlayers = (title: string, players: readonly PlayerRef[]): ReactElement => (
    <Section title={title}>
      <RowGroup>
        {players.map((player) => (
          <PlayerRow
            key={player.key}
            player={player}
            name={getPlayerName(t, schedule, player)}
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
        onClose={onClose}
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
          <ArrivalField schedule={schedule} requestChange={requestChange} />
        ) : (
          <Button
            icon="person-add"
            label={t('players.addNumber', { number: getNextPlayerNumber(schedule) })}
            onPress={() =>
              requestChange({
                kind: 'addPlayer',
                player: createNumberedPlayer(getNextPlayerNumber(schedule)),
              })
            }
          />
        )}
        <SessionSizeRows schedule={schedule} requestChange={requestChange} />
        {renderPlayers(t('players.presentSection', { count: activePlayers.length }), activePlayers)}
        {departedPlayers.length > 0 && renderPlayers(t('players.leftSection'), departedPlayers)}
      </Sheet>
      {courtOfferSheet}
    </>
  );
}
