import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';
import { getTypeStyle } from '@/lib/theme/typography';
import { AppMark } from './AppMark';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppMark size={30} />
      <Text variant="title" role="heading" numberOfLines={1} style={styles.wordmark}>
        {t('common.appName')}
      </Text>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  // The name is in Latin letters in every language, so it keeps the Latin title face.
  wordmark: { ...getTypeStyle('title', 'en'), fontWeight: 'normal', flex: 1 },
});
