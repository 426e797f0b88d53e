import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { showToast } from '@/store/useToastStore';

type CreditLinkProps = { label: string; url: string };

export function CreditLink({ label, url }: CreditLinkProps): ReactElement {
  const { t } = useTranslation();

  function openLink(): void {
    Linking.openURL(url).catch(() => showToast({ message: t('weather.linkFailed', { url }), isError: true }));
  }

  return (
    <Touchable role="link" aria-label={label} onPress={openLink} style={styles.link}>
      <Text variant="caption" color="textSecondary" isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, alignSelf: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
