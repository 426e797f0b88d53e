import type { Translator } from '@/lib/i18n/translators';
import { selectLocalName, type City, type CityList } from './cityList';
import { formatCoordinates } from './coordinates';
import { parseCoordinates, type CoordinateProblem } from './parseCoordinates';
import { createPlace, type Place } from './place';
import { searchCities } from './searchCities';

type PlaceOption = { id: string; title: string; description: string; place: Place };

export type PlaceSearchResult = { options: PlaceOption[]; problem?: CoordinateProblem };

function createCityOptions(cities: readonly City[], { t, language }: Translator): PlaceOption[] {
  const titles = cities.map((city) => selectLocalName(city, language));
  const areas = cities.map(({ region, country }) =>
    [selectLocalName(region, language), country[language]].filter(Boolean).join(t('common.listSeparator')),
  );
  return cities.map((city, index) => {
    const isAmbiguous = cities.some(
      (_, otherIndex) =>
        otherIndex !== index && titles[otherIndex] === titles[index] && areas[otherIndex] === areas[index],
    );
    return {
      id: String(city.id),
      title: titles[index],
      description: isAmbiguous ? `${areas[index]} · ${formatCoordinates(city.coordinates)}` : areas[index],
      place: createPlace('manual', city.coordinates, city),
    };
  });
}

/** Reads query as coordinates or else as a city name. */
export function searchPlaces(cityList: CityList, query: string, translator: Translator): PlaceSearchResult {
  const parsed = parseCoordinates(query);
  if (parsed.kind === 'problem') return { options: [], problem: parsed.problem };
  if (parsed.kind === 'text')
    return { options: createCityOptions(searchCities(cityList, query), translator) };
  const place = createPlace('manual', parsed.coordinates);
  const title = formatCoordinates(place.coordinates);
  return {
    options: [{ id: 'coordinates', title, description: translator.t('weather.useCoordinates'), place }],
  };
}
