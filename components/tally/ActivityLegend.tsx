import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { MessageKey } from '@/lib/i18n/catalog';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { RoundActivity } from '@/lib/session/getTally';
import { spacing } from '@/lib/theme/tokens';
import { ActivityMark } from './ActivityMark';

const ENTRIES: { labelKey: MessageKey; activity: RoundActivity }[] = [
  { labelKey: 'tally.playedLegend', activity: { kind: 'game', hasStarted: true } },
  { labelKey: 'tally.plannedLegend', activity: { kind: 'game', hasStarted: false } },
  { labelKey: 'tally.restLegend', activity: { kind: 'rest', hasStarted: false } },
];

export function ActivityLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {ENTRIES.map(({ labelKey, activity }) => (
        <View key={labelKey} style={styles.entry}>
          <View style={styles.sample}>
            <ActivityMark {...activity} />
          </View>
          <Text variant="caption" color="textSecondary">
            {t(labelKey)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sample: { width: 16, flexDirection: 'row' },
});
