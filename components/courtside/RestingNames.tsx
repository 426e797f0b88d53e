import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNames } from '@/components/match/describeMatch';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { PlayerLabels } from '@/lib/session/players';
import type { Round } from '@/lib/session/types';
import type { ColorName } from '@/lib/theme/colors';

type RestingNamesProps = { title: string; round: Round; labels: PlayerLabels; color: ColorName };

export function RestingNames({ title, round, labels, color }: RestingNamesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.column}>
      <Text variant="label" color="textSecondary">
        {title}
      </Text>
      <Text variant="nameStrong" color={color}>
        {formatNames(t, round.resting, labels)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
