import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/tokens';

type RestingNamesProps = {
  title: string;
  labels: readonly string[];
  color: ColorName;
};

/** Each name is its own text, so that a line never breaks inside one. */
export function RestingNames({ title, labels, color }: RestingNamesProps): ReactElement {
  const { t } = useTranslation();
  const names = labels.length > 0 ? labels : [t('schedule.nobody')];
  return (
    <View accessible aria-label={`${title}: ${names.join(t('common.listSeparator'))}`} style={styles.column}>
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
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
