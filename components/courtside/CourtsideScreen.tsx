import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MainActionButton } from '@/components/match/MainActionButton';
import { RoundHeader } from '@/components/match/RoundHeader';
import { useMatchActions } from '@/components/match/useMatchActions';
import { AlertBanner } from '@/components/surfaces/AlertBanner';
import { SessionSummary } from '@/components/tally/SessionSummary';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getCourtsideLayout } from '@/lib/layout/getCourtsideLayout';
import { getSessionStatus } from '@/lib/session/getSessionStatus';
import { listCourtMatches } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';
import { CourtCard } from './CourtCard';
import { RestingNames } from './RestingNames';
import { UpNext } from './UpNext';

type CourtsideScreenProps = { schedule: Schedule };

export function CourtsideScreen({ schedule }: CourtsideScreenProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { actions, matchSheets } = useMatchActions(schedule);
  const matches = listCourtMatches(schedule);
  const { players, mode } = schedule;
  const safeHeight = height - insets.top - insets.bottom;
  const layout = useMemo(
    () => getCourtsideLayout({ players, mode, courtCount: matches.length, width, height: safeHeight }),
    [players, mode, matches.length, width, safeHeight],
  );
  const status = getSessionStatus(schedule, layout.labels);
  const nextRound = schedule.rounds.at(status.roundIndex + 1);

  return (
    <>
      <Screen
        header={<RoundHeader schedule={schedule} />}
        footer={
          <MainActionButton
            schedule={schedule}
            actions={actions}
            finishedAction={{ label: t('common.done'), onPress: () => router.dismissTo('/schedule') }}
          />
        }
      >
        {status.isFinished ? (
          <SessionSummary schedule={schedule} />
        ) : (
          <View style={styles.courts}>
            <AlertBanner />
            {matches.map((match) => (
              <CourtCard
                key={match.courtIndex}
                schedule={schedule}
                match={match}
                layout={layout}
                actions={actions}
              />
            ))}
            <View style={styles.resting}>
              <RestingNames title={t('schedule.resting')} labels={status.restingLabels} color="text" />
              {nextRound && (
                <RestingNames
                  title={t('schedule.restingNext')}
                  labels={status.nextRestingLabels}
                  color="textSecondary"
                />
              )}
            </View>
            {nextRound && matches.length === 1 && <UpNext round={nextRound} labels={layout.labels} />}
          </View>
        )}
      </Screen>
      {matchSheets}
    </>
  );
}

const styles = StyleSheet.create({
  courts: { flexGrow: 1, gap: spacing.sm, marginBottom: -spacing.md },
  resting: { flexDirection: 'row', gap: spacing.lg, paddingTop: spacing.xs },
});
