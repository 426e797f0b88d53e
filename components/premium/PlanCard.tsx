import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Plan } from '@/lib/premium/types';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/tokens';

type PlanCardProps = {
  /** undefined while it loads. */
  plan: Plan | undefined;
};

export function PlanCard({ plan }: PlanCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!plan) {
    return (
      <Card accessible aria-busy aria-label={t('premium.loadingPlan')} style={styles.placeholder}>
        <Skeleton height={40} width="50%" />
        <Skeleton height={12} />
        <Skeleton height={12} width="70%" />
      </Card>
    );
  }
  return (
    <Card accessible style={styles.card}>
      <View style={styles.priceLine}>
        <Text variant="number" style={styles.price}>
          {plan.price}
        </Text>
        <Text variant="bodyStrong">
          {t(plan.period === 'month' ? 'premium.perMonth' : 'premium.perYear')}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {plan.terms}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: { gap: spacing.md },
  card: { gap: spacing.xs, borderColor: colors.accentText },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  price: { fontSize: 40 },
}));
