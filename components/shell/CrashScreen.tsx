import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useTranslation } from '@/lib/i18n/LanguageContext';

type CrashScreenProps = { onRestart: () => void };

export function CrashScreen({ onRestart }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
