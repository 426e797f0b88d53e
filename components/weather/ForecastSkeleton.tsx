import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';

const DAY_COUNT = 7;

type ForecastSkeletonProps = { message: string };

export function ForecastSkeleton({ message }: ForecastSkeletonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card aria-busy style={styles.card}>
        <Text variant="label" color="textSecondary">
          {t('weather.nextHour')}
        </Text>
        <Skeleton height={28} width="65%" />
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {message}
        </Text>
        <Skeleton height={96} />
      </Card>
      <Section title={t('weather.dayCount', { count: DAY_COUNT })}>
        <RowGroup>
          {Array.from({ length: DAY_COUNT }, (_, index) => (
            <View key={index} style={styles.row}>
              <Skeleton height={16} width="30%" />
              <Skeleton height={16} width="55%" />
            </View>
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
