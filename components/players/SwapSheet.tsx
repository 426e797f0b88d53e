import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATE_MESSAGE_KEYS } from '@/components/match/describeMatch';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getPlayerLabels } from '@/lib/session/players';
import { listFreePlayers, listSwappablePlayers, swapPlayers } from '@/lib/session/swapPlayers';
import type { PlayerKey, Schedule } from '@/lib/session/types';
import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/tokens';
import { commitTransition } from '@/store/commitSchedule';
import { SwapOption } from './SwapOption';

type SwapSheetProps = { schedule: Schedule; initialRoundIndex: number; onClose: () => void };

/** Swaps two players of one round, or puts a free player into a running match. */
export function SwapSheet({ schedule, initialRoundIndex, onClose }: SwapSheetProps): ReactElement {
  const { t } = useTranslation();
  const [requestedRoundIndex, setRoundIndex] = useState(initialRoundIndex);
  const [selectedKey, setSelectedKey] = useState<PlayerKey>();
  // Undo can remove the round while the sheet is open.
  const lastRoundIndex = schedule.rounds.length - 1;
  const roundIndex = Math.min(requestedRoundIndex, lastRoundIndex);
  const round = schedule.rounds[roundIndex];
  const labels = getPlayerLabels(schedule.players);
  const freeKeys = listFreePlayers(schedule, round);
  const swappableKeys = listSwappablePlayers(schedule, roundIndex, selectedKey);

  function showRound(index: number): void {
    setRoundIndex(index);
    setSelectedKey(undefined);
  }

  function selectPlayer(key: PlayerKey): void {
    if (selectedKey === undefined) return setSelectedKey(key);
    if (selectedKey === key) return setSelectedKey(undefined);
    const message = t('players.swapped', { a: labels[selectedKey], b: labels[key] });
    commitTransition((current) => swapPlayers(current, roundIndex, [selectedKey, key]), message);
    onClose();
  }

  function getInstruction(): string {
    if (selectedKey !== undefined) return t('players.swapChooseSecond', { name: labels[selectedKey] });
    return t(swappableKeys.length > 0 ? 'players.swapChooseFirst' : 'players.swapImpossible');
  }

  const renderColumn = (keys: readonly PlayerKey[], color: ColorName): ReactElement => (
    <View style={styles.column}>
      {keys.map((key) => (
        <SwapOption
          key={key}
          label={labels[key]}
          color={color}
          isSelected={key === selectedKey}
          isDisabled={key !== selectedKey && !swappableKeys.includes(key)}
          onPress={() => selectPlayer(key)}
        />
      ))}
    </View>
  );

  return (
    <Sheet
      isFullHeight
      title={t('players.swap')}
      onClose={onClose}
      toolbar={
        <>
          <View style={styles.pager}>
            <IconButton
              isFilled
              icon="chevron-back"
              label={t('players.previousRound')}
              isDisabled={roundIndex === 0}
              onPress={() => showRound(roundIndex - 1)}
            />
            <Text variant="heading">{t('common.round', { number: roundIndex + 1 })}</Text>
            <IconButton
              isFilled
              icon="chevron-forward"
              label={t('players.nextRound')}
              isDisabled={roundIndex === lastRoundIndex}
              onPress={() => showRound(roundIndex + 1)}
            />
          </View>
          <Text variant="caption" color="textSecondary" isCentered aria-live="polite">
            {getInstruction()}
          </Text>
        </>
      }
    >
      {round.matches.map(({ courtIndex, state, teamA, teamB }) => (
        <Section
          key={courtIndex}
          title={`${t('common.court', { number: courtIndex + 1 })} · ${t(STATE_MESSAGE_KEYS[state])}`}
        >
          <View style={styles.columns}>
            {renderColumn(teamA, 'accentText')}
            <Text variant="caption" color="textSecondary" style={styles.versus}>
              {t('common.versus')}
            </Text>
            {renderColumn(teamB, 'secondaryAccent')}
          </View>
        </Section>
      ))}
      {freeKeys.length > 0 && (
        <Section title={t('schedule.resting')}>
          <View style={styles.columns}>
            {renderColumn(
              freeKeys.filter((_, index) => index % 2 === 0),
              'text',
            )}
            {renderColumn(
              freeKeys.filter((_, index) => index % 2 === 1),
              'text',
            )}
          </View>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  versus: { alignSelf: 'center' },
});
