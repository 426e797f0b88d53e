import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';

type NextBarProps = {
  title: string;
  /** States the reason while Next is disabled. */
  description: string;
  isDisabled: boolean;
  onNext: () => void;
};

export function NextBar({ title, description, isDisabled, onNext }: NextBarProps): ReactElement {
  const { t, language } = useTranslation();
  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" style={styles.texts}>
        {/* The number font has no Japanese glyphs, and its fallback is not bold. */}
        {language === 'ja' ? (
          <Text variant="heading">{title}</Text>
        ) : (
          <Text variant="number" style={styles.title}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={isDisabled ? 'warning' : 'textSecondary'} maxFontSizeMultiplier={1.5}>
          {description}
        </Text>
      </View>
      <Button label={t('common.next')} isDisabled={isDisabled} onPress={onNext} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  title: { fontSize: 24 },
  button: { minWidth: '38%' },
});
