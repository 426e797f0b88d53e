import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { GRID_GAP, GRID_MARGIN, ROUND_COLUMN_WIDTH } from '@/lib/layout/getGridLayout';
import type { Round } from '@/lib/session/types';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii } from '@/lib/theme/tokens';
import { useGridSettings } from './GridContext';
import { MatchCell } from './MatchCell';
import { RestingCell } from './RestingCell';

const ROUND_HIT_SLOP = { left: GRID_MARGIN, right: GRID_GAP };

type RoundRowProps = {
  round: Round;
  roundIndex: number;
  isCurrent: boolean;
  /** One entry per match of round. */
  warningFlags: readonly boolean[];
};

function arePropsEqual(
  { warningFlags, ...props }: RoundRowProps,
  { warningFlags: nextFlags, ...nextProps }: RoundRowProps,
): boolean {
  return shallow(props, nextProps) && shallow(warningFlags, nextFlags);
}

export const RoundRow = memo(function RoundRow({
  round,
  roundIndex,
  isCurrent,
  warningFlags,
}: RoundRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { layout, onPressRound } = useGridSettings();
  const roundNumber = (
    <Text
      variant="number"
      color={isCurrent ? 'accentText' : 'textSecondary'}
      allowFontScaling={false}
      style={styles.number}
    >
      {roundIndex + 1}
    </Text>
  );
  return (
    <View style={[styles.row, isCurrent && styles.current]}>
      {onPressRound ? (
        <Touchable
          aria-label={t('players.swapRoundLabel', { round: roundIndex + 1 })}
          hitSlop={ROUND_HIT_SLOP}
          onPress={() => onPressRound(roundIndex)}
          style={styles.roundColumn}
        >
          {roundNumber}
        </Touchable>
      ) : (
        <View style={styles.roundColumn}>{roundNumber}</View>
      )}
      {Array.from({ length: layout.courtCount }, (_, courtIndex) => {
        const matchIndex = round.matches.findIndex((match) => match.courtIndex === courtIndex);
        return (
          <View key={courtIndex} style={[styles.courtColumn, matchIndex === -1 && styles.unusedCourt]}>
            {matchIndex !== -1 && (
              <MatchCell
                match={round.matches[matchIndex]}
                roundIndex={roundIndex}
                isCurrent={isCurrent}
                hasWarning={warningFlags[matchIndex]}
              />
            )}
          </View>
        );
      })}
      <RestingCell round={round} roundIndex={roundIndex} isCurrent={isCurrent} />
    </View>
  );
}, arePropsEqual);

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: GRID_GAP,
    marginHorizontal: GRID_MARGIN,
    paddingVertical: 3,
    paddingRight: GRID_GAP,
    borderRadius: radii.lg,
  },
  current: { paddingVertical: 6, backgroundColor: colors.accentSoft },
  roundColumn: {
    width: ROUND_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: GRID_GAP,
  },
  number: { fontSize: 18 },
  courtColumn: { flex: 1 },
  unusedCourt: {
    borderRadius: radii.md,
    outlineWidth: 1,
    outlineOffset: -1,
    outlineStyle: 'dashed',
    outlineColor: colors.border,
  },
}));
