import type { Language } from '@/lib/i18n/languages';
import type { Coordinates } from './coordinates';

export const FIELD_SEPARATOR = '|';

/** A name, and its Japanese form where the list has one. */
export type LocalName = { name: string; japaneseName?: string };

/** The bundled list. Each city has one index into the first five columns, in descending population order. */
export type CityList = {
  /** "Munich" or "Munich|ミュンヘン". */
  names: string[];
  /** Normalized names, the main one first, each between separators: "|munich|munchen|ミュンヘン|". */
  searchKeys: string[];
  /** In hundredths of a degree. */
  latitudes: number[];
  longitudes: number[];
  regionIndexes: number[];
  /** The GeoNames code and the names: "US.IL|Illinois" or "JP.19|Kanagawa|神奈川県". */
  regions: string[];
  countries: Record<string, Record<Language, string>>;
};

export type City = LocalName & {
  id: number;
  coordinates: Coordinates;
  region: LocalName & { code: string };
  country: Record<Language, string> & { code: string };
};

export function getCity(cityList: CityList, index: number): City {
  const [name, japaneseName] = cityList.names[index].split(FIELD_SEPARATOR);
  const [fullRegionCode, regionName, japaneseRegionName] =
    cityList.regions[cityList.regionIndexes[index]].split(FIELD_SEPARATOR);
  const [countryCode, regionCode] = fullRegionCode.split('.');
  return {
    id: index,
    name,
    japaneseName,
    coordinates: { latitude: cityList.latitudes[index] / 100, longitude: cityList.longitudes[index] / 100 },
    region: { code: regionCode, name: regionName, japaneseName: japaneseRegionName },
    country: { code: countryCode, ...cityList.countries[countryCode] },
  };
}

export function selectLocalName({ name, japaneseName }: LocalName, language: Language): string {
  return language === 'ja' ? (japaneseName ?? name) : name;
}
