import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Statistic } from '@/components/ui/Statistic';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format/formatDate';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { countPlayingMinutes } from '@/lib/session/countPlayingMinutes';
import { getStandings } from '@/lib/session/getStandings';
import { countParticipants } from '@/lib/session/getTally';
import { getProgress } from '@/lib/session/progress';
import type { Schedule } from '@/lib/session/types';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';
import { SummaryStandings } from './SummaryStandings';

type SessionSummaryProps = { schedule: Schedule };

/** The card of a finished session. */
export function SessionSummary({ schedule }: SessionSummaryProps): ReactElement {
  const styles = useStyles();
  const { t, language } = useTranslation();
  const { doneCount } = getProgress(schedule);
  const minuteCount = countPlayingMinutes(schedule);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.badge}>
          <Icon name={schedule.keepScores ? 'trophy' : 'flag'} size={22} color="onAccent" />
        </View>
        <View style={styles.titles}>
          <Text variant="heading" role="heading">
            {t('tally.summaryTitle')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDate(schedule.createdAt, language, 'long')}
          </Text>
        </View>
      </View>
      <View style={styles.statistics}>
        <Statistic value={String(doneCount)} label={t('tally.matchUnit', { count: doneCount })} />
        <Statistic value={String(countParticipants(schedule))} label={t('tally.playerUnit')} />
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

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  titles: { flex: 1 },
  statistics: { flexDirection: 'row', gap: spacing.sm },
}));
