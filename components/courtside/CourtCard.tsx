import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeMatch } from '@/components/match/describeMatch';
import { FadeWhenDone } from '@/components/match/FadeWhenDone';
import type { MatchActions } from '@/components/match/MatchActions';
import { MatchButton } from '@/components/match/MatchButton';
import { MatchTimer } from '@/components/match/MatchTimer';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { CourtsideLayout } from '@/lib/layout/getCourtsideLayout';
import type { Positioned } from '@/lib/session/matches';
import { getPlayerLabels } from '@/lib/session/players';
import { getCurrentRoundIndex } from '@/lib/session/progress';
import type { Match, PlayerPair, Schedule } from '@/lib/session/types';
import type { ColorName } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';
import { CourtLines } from './CourtLines';

type CourtCardProps = {
  schedule: Schedule;
  match: Positioned<Match>;
  layout: CourtsideLayout;
  actions: MatchActions;
};

export function CourtCard({ schedule, match, layout, actions }: CourtCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { roundIndex, courtIndex } = match;
  const nameSize = { fontSize: layout.nameFontSize, lineHeight: 1.2 * layout.nameFontSize };

  const renderTeam = (team: PlayerPair, color: ColorName): ReactElement => (
    <View style={[styles.team, !layout.areNamesStacked && styles.inlineTeam]}>
      {team.map((key) => (
        <Text
          key={key}
          variant="nameStrong"
          color={color}
          isCentered
          numberOfLines={1}

          allowFontScaling={false}
          style={nameSize}
        >
          {layout.labels[key]}
        </Text>
      ))}
    </View>
  );

  return (
    <FadeWhenDone match={match} style={styles.container}>
      <Card style={styles.card}>
        <View style={[styles.header, { minHeight: 1.15 * layout.timerFontSize }]}>
          <View style={styles.title}>
            <Text variant="label" maxFontSizeMultiplier={1.3} color="textSecondary">
              {t('common.court', { number: courtIndex + 1 })}
            </Text>
            {roundIndex !== getCurrentRoundIndex(schedule) && (
              <Text variant="label" maxFontSizeMultiplier={1.3} color="accentText">
                {t('common.round', { number: roundIndex + 1 })}
              </Text>
            )}
          </View>
          {match.state === 'running' && (
            <MatchTimer match={match} timerMinutes={schedule.timerMinutes} fontSize={layout.timerFontSize} />
          )}
          {match.state === 'done' && (
            <Text variant="heading" allowFontScaling={false}>
              {t('schedule.done')}
            </Text>
          )}
          <MatchButton
            match={match}
            roundIndex={roundIndex}
            keepScores={schedule.keepScores}
            isProminent
            actions={actions}
            style={styles.button}
          />
        </View>
        <View
          accessible
          aria-label={describeMatch(t, match, roundIndex, getPlayerLabels(schedule.players))}
          style={styles.court}
        >
          <CourtLines />
          {renderTeam(match.teamA, 'accentText')}
          {renderTeam(match.teamB, 'secondaryAccent')}
        </View>
      </Card>
    </FadeWhenDone>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, maxHeight: 320 },
  card: { flexGrow: 1, gap: spacing.xs, padding: 9, paddingTop: 5 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, paddingLeft: spacing.xs },
  button: { minWidth: 76 },
  court: { flexGrow: 1, flexDirection: 'row', borderRadius: radii.sm, backgroundColor: colors.secondarySoft },
  team: { flex: 1, justifyContent: 'space-evenly', padding: spacing.sm },
  inlineTeam: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0 },
}));
