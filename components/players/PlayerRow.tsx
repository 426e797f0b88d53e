import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { PlayerRef } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';
import type { RequestChange } from './useSessionChanges';

type PlayerRowProps = {
  player: PlayerRef;
  name: string;
  isSittingOut: boolean;
  requestChange: RequestChange;
};

export function PlayerRow({ player, name, isSittingOut, requestChange }: PlayerRowProps): ReactElement {
  const { t } = useTranslation();
  const { key } = player;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={player.hasLeft ? 'textSecondary' : 'text'}>
          {name}
        </Text>
        {isSittingOut && (
          <Text variant="caption" color="warning">
            {t('players.sittingOut')}
          </Text>
        )}
      </View>
      {player.hasLeft ? (
        <Button
          isCompact
          variant="secondary"
          icon="arrow-undo"
          label={t('players.bringBack')}
          accessibilityLabel={t('players.bringBackLabel', { name })}
          onPress={() => requestChange({ kind: 'addPlayer', player })}
        />
      ) : (
        <View style={styles.buttons}>
          <Button
            isCompact
            variant="secondary"
            icon={isSittingOut ? 'play' : 'pause'}
            label={t(isSittingOut ? 'players.cancelSitOut' : 'players.sitOut')}
            accessibilityLabel={t(isSittingOut ? 'players.cancelSitOutLabel' : 'players.sitOutLabel', {
              name,
            })}
            onPress={() => requestChange({ kind: isSittingOut ? 'cancelSitOut' : 'sitOut', key })}
            style={styles.button}
          />
          <Button
            isCompact
            variant="secondary"
            icon="exit-outline"
            label={t('players.leave')}
            accessibilityLabel={t('players.leaveLabel', { name })}
            onPress={() => requestChange({ kind: 'removePlayer', key })}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    marginRight: -10,
  },
  texts: { flex: 1, minWidth: 100 },
  buttons: { flexDirection: 'row', gap: 6 },
  button: { paddingHorizontal: 10 },
});
