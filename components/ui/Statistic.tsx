import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

type StatisticProps = { value: string; label: string };

/** A large figure above its label. Several in a row share the width evenly. */
export function Statistic({ value, label }: StatisticProps): ReactElement {
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.statistic}>
      <Text variant="number" isCentered numberOfLines={1} adjustsFontSizeToFit style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.4} color="textSecondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: { flex: 1 },
  value: { fontSize: 34 },
});
