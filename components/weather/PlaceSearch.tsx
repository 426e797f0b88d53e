import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { properNounProps } from '@/components/ui/properNounProps';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { loadCityList } from '@/lib/weather/loadCityList';
import type { Place } from '@/lib/weather/place';
import { searchPlaces } from '@/lib/weather/searchPlaces';
import { CreditLink } from './CreditLink';
import { PlaceResults } from './PlaceResults';

type PlaceSearchProps = {
  onSelect: (place: Place) => void;
  /** Shown under the field while it is empty. */
  children?: ReactNode;
};

export function PlaceSearch({ onSelect, children }: PlaceSearchProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const [text, setText] = useState('');
  // Deferred, so that a keystroke is drawn before the list is loaded or searched.
  const query = useDeferredValue(text).trim();
  const result = useMemo(
    () => (query === '' ? undefined : searchPlaces(loadCityList(), query, translator)),
    [query, translator],
  );

  function selectOnlyOption(): void {
    if (result?.options.length === 1) onSelect(result.options[0].place);
  }

  return (
    <>
      <TextField
        label={t('weather.searchLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={selectOnlyOption}
        isInvalid={result?.problem !== undefined && result.problem !== 'incomplete'}
        {...properNounProps}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {result ? (
        <PlaceResults result={result} onSelect={onSelect} />
      ) : (
        <>
          {children}
          <EmptyState icon="map-outline" title={t('weather.searchTitle')} message={t('weather.searchHint')} />
        </>
      )}
      <CreditLink label={t('weather.cityCredit')} url="https://www.geonames.org/" />
    </>
  );
}
