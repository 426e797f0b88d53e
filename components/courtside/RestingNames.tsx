import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNames } from '@/components/match/describeMatch';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { PlayerLabels } from '@/lib/session/players';
import type { PlayerKey } from '@/lib/session/types';
import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/tokens';

type RestingNamesProps = {
  title: string;
  playerKeys: readonly PlayerKey[];
  labels: PlayerLabels;
  color: ColorName;
};

/** Each name is its own text, so that a line never breaks inside one. */
export function RestingNames({ title, playerKeys, labels, color }: RestingNamesProps): ReactElement {
  const { t } = useTranslation();
  const names = playerKeys.length > 0 ? playerKeys.map((key) => labels[key]) : [t('schedule.nobody')];
  return (
    <View accessible aria-label={`${title}: ${formatNames(t, playerKeys, labels)}`} style={styles.column}>
      <Text variant="label" color="textSecondary">
        {title}
      </Text>
      <View style={styles.names}>
        {names.map((name, index) => (
          <Text key={name} variant="nameStrong" color={color}>
            {index < names.length - 1 ? name + t('common.listSeparator').trim() : name}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  names: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
