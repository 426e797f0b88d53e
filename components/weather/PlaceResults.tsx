import { type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Place } from '@/lib/weather/place';
import type { PlaceSearchResult } from '@/lib/weather/searchPlaces';

type PlaceResultsProps = { result: PlaceSearchResult; onSelect: (place: Place) => void };

export function PlaceResults({ result: { options, problem }, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();

  // Coordinates are incomplete while they are typed, so that is a hint and not an error.
  if (problem === 'incomplete') {
    return (
      <Text variant="caption" color="textSecondary">
        {t('weather.incomplete')}
      </Text>
    );
  }
  if (problem) return <FieldError message={t(`weather.${problem}`)} />;
  if (options.length === 0) {
    return <EmptyState icon="search" title={t('weather.noCityTitle')} message={t('weather.noCityMessage')} />;
  }
  return (
    <RowGroup>
      {options.map(({ id, title, description, place }) => (
        <Touchable key={id} aria-label={`${title}, ${description}`} onPress={() => onSelect(place)}>
          <Row icon="location-outline" title={title} description={description} />
        </Touchable>
      ))}
    </RowGroup>
  );
}
