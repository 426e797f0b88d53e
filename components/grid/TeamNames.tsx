import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { PlayerKey, PlayerPair } from '@/lib/session/types';
import type { ColorName } from '@/lib/theme/colors';
import { useGridSettings } from './GridContext';
import { PlayerName } from './PlayerName';

type TeamNamesProps = { team: PlayerPair; color: ColorName };

export function TeamNames({ team, color }: TeamNamesProps): ReactElement {
  const { cellLabels, nameFontSize, areNamesStacked, areTeamsSideBySide } = useGridSettings().layout;
  const renderName = (key: PlayerKey): ReactElement => (
    <PlayerName playerKey={key} label={cellLabels[key]} fontSize={nameFontSize} color={color} />
  );
  return (
    <View style={[styles.team, !areNamesStacked && styles.inline, areTeamsSideBySide && styles.half]}>
      {renderName(team[0])}
      {!areNamesStacked && (
        <Text variant="name" color={color} allowFontScaling={false} style={{ fontSize: nameFontSize }}>
          ·
        </Text>
      )}
      {renderName(team[1])}
    </View>
  );
}

const styles = StyleSheet.create({
  team: { alignItems: 'center', justifyContent: 'center' },
  inline: { flexDirection: 'row' },
  half: { flex: 1 },
});
