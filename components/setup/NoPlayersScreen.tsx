import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '@/lib/scheduling/sizes';

/** Replaces Setup and Pairing options when a link opens them without a valid number of attendees. */
export function NoPlayersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('setup.title')} />}>
      <EmptyState
        icon="people-outline"
        title={t('setup.noPlayersTitle')}
        message={t('setup.noPlayersMessage', { min: MIN_PLAYER_COUNT, max: MAX_PLAYER_COUNT })}
        action={{ label: t('setup.openRoster'), onPress: () => router.dismissTo('/roster') }}
      />
    </Screen>
  );
}
