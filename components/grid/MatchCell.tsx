import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeMatch, getPositionNumbers } from '@/components/match/describeMatch';
import { FadeWhenDone } from '@/components/match/FadeWhenDone';
import { MatchButton } from '@/components/match/MatchButton';
import { MatchTimer } from '@/components/match/MatchTimer';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { CELL_PADDING, VERSUS_WIDTH } from '@/lib/layout/getGridLayout';
import { listMatchPlayers } from '@/lib/session/matches';
import type { Match } from '@/lib/session/types';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';
import { useGridSettings } from './GridContext';
import { TeamNames } from './TeamNames';

/** Grows the 24-point warning badge to a 44-point target. */
const WARNING_HIT_SLOP = 10;

type MatchCellProps = { match: Match; roundIndex: number; isCurrent: boolean; hasWarning: boolean };

export function MatchCell({ match, roundIndex, isCurrent, hasWarning }: MatchCellProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { layout, timerMinutes, keepScores, highlightedKey, actions, onPressPlayer, onPressWarning } =
    useGridSettings();
  const position = { roundIndex, courtIndex: match.courtIndex };
  const playerKeys = listMatchPlayers(match);
  const hasTeamColors = isCurrent || match.state === 'running';
  const isHighlighted = highlightedKey !== undefined && playerKeys.includes(highlightedKey);

  return (
    <FadeWhenDone match={match} testID={`match-${roundIndex}-${match.courtIndex}`} style={styles.cell}>
      {isHighlighted && <View style={styles.highlight} />}
      <View
        accessible
        aria-label={describeMatch(t, match, roundIndex, layout.labels)}
        accessibilityActions={playerKeys.map((key) => ({
          name: key,
          label: t('schedule.highlightAction', { name: layout.labels[key] }),
        }))}
        onAccessibilityAction={(event) => onPressPlayer(event.nativeEvent.actionName)}
        style={[styles.teams, layout.areTeamsSideBySide && styles.sideBySide]}
      >
        <TeamNames team={match.teamA} color={hasTeamColors ? 'accentText' : 'text'} />
        <Text variant="captionStrong" color="textSecondary" allowFontScaling={false} style={styles.versus}>
          {t('common.versus')}
        </Text>
        <TeamNames team={match.teamB} color={hasTeamColors ? 'secondaryAccent' : 'text'} />
      </View>
      <View style={styles.controls}>
        {hasWarning && (
          <Touchable
            aria-label={t('schedule.warningLabel', getPositionNumbers(position))}
            hitSlop={WARNING_HIT_SLOP}
            onPress={() => onPressWarning(position)}
            style={styles.warning}
          >
            <Icon name="warning" size={14} color="warning" />
          </Touchable>
        )}
        {match.state === 'running' && (
          <MatchTimer match={match} timerMinutes={timerMinutes} fontSize={layout.timerFontSize} />
        )}
        <MatchButton
          match={match}
          roundIndex={roundIndex}
          keepScores={keepScores}
          isProminent={isCurrent}
          actions={actions}
          style={styles.button}
        />
      </View>
    </FadeWhenDone>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    padding: CELL_PADDING,
    paddingTop: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
  teams: { paddingBottom: spacing.xs },
  sideBySide: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  versus: { width: VERSUS_WIDTH, alignSelf: 'center', textAlign: 'center', fontSize: 10, lineHeight: 12 },
  controls: { marginTop: 'auto', padding: 2 },
  warning: {
    width: 32,
    height: 24,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 2,
    borderRadius: radii.full,
    backgroundColor: colors.warningSoft,
  },
  button: { paddingHorizontal: 0 },
}));
