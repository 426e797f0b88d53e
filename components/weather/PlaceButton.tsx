import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/tokens';
import { formatPlace, type Place } from '@/lib/weather/place';

type PlaceButtonProps = { place: Place | null };

export function PlaceButton({ place }: PlaceButtonProps): ReactElement {
  const { t, language } = useTranslation();
  const placeName = place && formatPlace(place, language);
  return (
    <Touchable
      aria-label={placeName ? t('weather.changePlace', { place: placeName }) : t('weather.searchInstead')}
      onPress={() => router.navigate('/place')}
      style={styles.button}
    >
      <Chip
        icon={place?.source === 'device' ? 'navigate' : 'location-outline'}
        label={placeName ?? t('weather.searchInstead')}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '50%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacing.md,
  },
});
