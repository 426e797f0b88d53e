import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SummaryStandings } from './SummaryStandings';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { Statistic } from '@/components/ui/Statistic';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format/formatDate';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { countPlayingMinutes } from '@/lib/session/countPlayingMinutes';
import { getStandings } from '@/lib/session/getStandings';
import { getTally } from '@/lib/session/getTally';
import { getProgress } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import { spacing } from '@/lib/theme/tokens';

type SessionSummaryProps = { schedule: Schedule };

/** The card of a finished session. */
export function SessionSummary({ schedule }: SessionSummaryProps): ReactElement {
  const { t, language } = useTranslation();
  const { doneCount } = getProgress(schedule);
  const minuteCount = countPlayingMinutes(schedule);
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <Text variant="label" color="textSecondary" style={styles.date}>
            {formatDate(schedule.createdAt, language, 'short')}
          </Text>
          <Chip label={t('tally.finished')} icon="checkmark" tone="accent" />
        </View>
        <Text variant="title" role="heading">
          {t('tally.summaryTitle')}
        </Text>
      </View>
      <View style={styles.statistics}>
        <Statistic value={String(doneCount)} label={t('tally.matchUnit', { count: doneCount })} />
        <Statistic value={String(getTally(schedule).length)} label={t('tally.playerUnit')} />
        <Statistic value={String(minuteCount)} label={t('tally.minuteUnit', { count: minuteCount })} />
      </View>
      {schedule.keepScores && (
        <>
          <Divider />
          <SummaryStandings standings={getStandings(schedule)} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
  statistics: { flexDirection: 'row', gap: spacing.sm },
});
