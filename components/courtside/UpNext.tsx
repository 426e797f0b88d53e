import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatTeam } from '@/components/match/describeMatch';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { PlayerLabels } from '@/lib/session/players';
import type { Round } from '@/lib/session/types';

type UpNextProps = { round: Round; labels: PlayerLabels };

/** The matches of the next round, for which a single court leaves room. */
export function UpNext({ round, labels }: UpNextProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('schedule.upNext')}>
      {round.matches.map(({ courtIndex, teamA, teamB }) => (
        <Card key={courtIndex} accessible>
          <Text variant="nameStrong" isCentered style={styles.team}>
            {formatTeam(teamA, labels)}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {t('common.versus')}
          </Text>
          <Text variant="nameStrong" isCentered style={styles.team}>
            {formatTeam(teamB, labels)}
          </Text>
        </Card>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  team: { fontSize: 30 },
});
