import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Standing } from '@/lib/session/getStandings';
import { StandingsTable } from './StandingsTable';

const LAST_LEADING_RANK = 3;

type SummaryStandingsProps = { standings: readonly Standing[] };

/** The first three ranks, with a button for the rest. */
export function SummaryStandings({ standings }: SummaryStandingsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (standings.length === 0) {
    return (
      <Text variant="caption" color="textSecondary" isCentered>
        {t('tally.summaryNoScores')}
      </Text>
    );
  }
  const leaders = standings.filter(({ rank }) => rank <= LAST_LEADING_RANK);
  return (
    <View>
      <StandingsTable standings={isExpanded ? standings : leaders} />
      {leaders.length < standings.length && (
        <TextButton
          label={isExpanded ? t('tally.showLeaders') : t('tally.showAll', { count: standings.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
