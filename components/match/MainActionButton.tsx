import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { listRunningMatches } from '@/lib/session/matches';
import { listNextPendingMatches } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import type { MatchActions } from './MatchActions';

type MainActionButtonProps = {
  schedule: Schedule;
  actions: MatchActions;
  finishedAction: { label: string; onPress: () => void };
};

/** Start all while a match is pending, then End all, then finishedAction. */
export function MainActionButton({ schedule, actions, finishedAction }: MainActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const pendingPositions = listNextPendingMatches(schedule);
  if (pendingPositions.length > 0) {
    const round = pendingPositions[0].roundIndex + 1;
    return (
      <Button
        icon="play"
        label={t('schedule.startAll')}
        detail={t('common.round', { number: round })}
        accessibilityLabel={t('schedule.startAllLabel', { round })}
        onPress={() => actions.start(pendingPositions)}
        style={styles.button}
      />
    );
  }
  const runningMatches = listRunningMatches(schedule);
  if (runningMatches.length > 0) {
    return (
      <Button
        icon="stop"
        label={t('schedule.endAll')}
        onPress={() => actions.end(runningMatches)}
        style={styles.button}
      />
    );
  }
  return <Button {...finishedAction} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
