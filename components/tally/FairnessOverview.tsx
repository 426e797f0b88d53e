import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Statistic } from '@/components/ui/Statistic';
import { Text } from '@/components/ui/Text';
import { formatCountRange } from '@/lib/format/formatCountRange';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getMaxMeetingCount, type Meetings } from '@/lib/session/countMeetings';
import { getLongestRestRun, listFullAttendanceTallies, type PlayerTally } from '@/lib/session/getTally';
import { spacing } from '@/lib/theme/tokens';

type FairnessOverviewProps = { tallies: readonly PlayerTally[]; meetings: Meetings };

/** The range of games and rests, and the worst case for rests, partners and opponents. */
export function FairnessOverview({ tallies, meetings }: FairnessOverviewProps): ReactElement {
  const { t } = useTranslation();
  const comparableTallies = listFullAttendanceTallies(tallies);
  const longestRestRun = getLongestRestRun(tallies);
  const facts: { icon: IconName; text: string }[] = [
    {
      icon: 'cafe-outline',
      text: longestRestRun === 0 ? t('tally.noRests') : t('tally.maxRestRun', { count: longestRestRun }),
    },
    {
      icon: 'people-outline',
      text: t('tally.maxPartnerCount', { count: getMaxMeetingCount(meetings.partners) }),
    },
    {
      icon: 'swap-horizontal',
      text: t('tally.maxOpponentCount', { count: getMaxMeetingCount(meetings.opponents) }),
    },
  ];
  return (
    <Card style={styles.card}>
      {comparableTallies.length > 0 && (
        <>
          <Text variant="label" color="textSecondary" role="heading">
            {t(comparableTallies.length === tallies.length ? 'tally.everyone' : 'tally.fullAttendance')}
          </Text>
          <View style={styles.line}>
            <Statistic
              value={formatCountRange(comparableTallies.map(({ games }) => games.planned))}
              label={t('tally.games')}
            />
            <Statistic
              value={formatCountRange(comparableTallies.map(({ rests }) => rests.planned))}
              label={t('tally.rests')}
            />
          </View>
          <Divider />
        </>
      )}
      {facts.map(({ icon, text }) => (
        <View key={icon} style={styles.line}>
          <Icon name={icon} size={18} color="accentText" />
          <Text variant="caption" style={styles.fact}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  fact: { flex: 1 },
});
