import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import type { PlayerKey } from '@/lib/session/types';
import type { ColorName } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { useGridSettings } from './GridContext';

type PlayerNameProps = { playerKey: PlayerKey; label: string; fontSize: number; color: ColorName };

/** A name that highlights its player when tapped. Screen readers do that through the cell's actions. */
export function PlayerName({ playerKey, label, fontSize, color }: PlayerNameProps): ReactElement {
  const styles = useStyles();
  const { highlightedKey, onPressPlayer } = useGridSettings();
  const isHighlighted = playerKey === highlightedKey;
  return (
    <Text
      variant="name"
      color={isHighlighted ? 'background' : color}
      numberOfLines={1}
      accessible={false}
      allowFontScaling={false}
      onPress={() => onPressPlayer(playerKey)}
      style={[styles.name, { fontSize, lineHeight: 1.3 * fontSize }, isHighlighted && styles.highlighted]}
    >
      {label}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  name: { maxWidth: '100%', flexShrink: 1, textAlign: 'center' },
  highlighted: {
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: colors.text,
    paddingHorizontal: 2,
    marginHorizontal: -1,
  },
}));
