import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CourtIllustration } from '@/components/home/CourtIllustration';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';

const BENEFIT_KEYS = ['premium.benefitNoBanners', 'premium.benefitOffline', 'premium.benefitCancel'] as const;

export function PremiumHero(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <CourtIllustration style={styles.illustration} />
      <Text variant="display">{t('premium.headline')}</Text>
      {BENEFIT_KEYS.map((key) => (
        <View key={key} style={styles.benefit}>
          <Icon name="checkmark-circle" size={22} color="accentText" />
          <Text style={styles.benefitText}>{t(key)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.xs },
  illustration: { flexGrow: 1, minHeight: 88, marginBottom: spacing.xs },
  benefit: { flexDirection: 'row', gap: spacing.sm },
  benefitText: { flex: 1 },
});
