import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RoundActivity } from '@/lib/session/getTally';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

type ActivityMarkProps = RoundActivity;

/** A block for a game, a dash for a rest and a gap for an absence. A block is hollow until its game starts. */
export function ActivityMark({ kind, hasStarted }: ActivityMarkProps): ReactElement {
  const styles = useStyles();
  if (kind === 'game') return <View style={[styles.mark, styles.game, hasStarted && styles.startedGame]} />;
  return <View style={[styles.mark, kind === 'rest' && styles.rest]} />;
}

const useStyles = createThemedStyles((colors) => ({
  mark: { flex: 1, borderRadius: 3, borderWidth: 1, borderColor: 'transparent' },
  game: { height: 10, borderColor: colors.outline },
  startedGame: { borderColor: colors.accentText, backgroundColor: colors.accentText },
  rest: { height: 3, borderColor: colors.secondaryAccent, backgroundColor: colors.secondaryAccent },
}));
