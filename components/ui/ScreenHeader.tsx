import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { spacing } from '@/lib/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

type ScreenHeaderProps = {
  title: string;
  /** Follows the title in the secondary color. */
  titleSuffix?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  /** Trailing controls. */
  children?: ReactNode;
};

function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, titleSuffix, leading, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {leading ?? <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />}
      <Text variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
        {title}
        {titleSuffix !== undefined && (
          <Text variant="title" color="textSecondary" adjustsFontSizeToFit>{` ${titleSuffix}`}</Text>
        )}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
