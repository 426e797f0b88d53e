import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';
import { CourtIllustration } from './CourtIllustration';

export function NoScheduleCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <CourtIllustration style={styles.illustration} />
      <Text variant="title" role="heading">
        {t('home.noScheduleTitle')}
      </Text>
      <Text color="textSecondary">{t('home.noScheduleMessage')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs },
  illustration: { flexGrow: 1, minHeight: 96, marginBottom: spacing.sm },
});
