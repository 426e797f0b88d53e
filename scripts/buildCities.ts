// Usage: npm run build:cities -- <cities500.txt> <admin1.json>
// Writes the bundled city list from GeoNames data. docs/weather.md says where to get the two files.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Language } from '@/lib/i18n/languages';
import { FIELD_SEPARATOR, type CityList } from '@/lib/weather/cityList';
import { normalizeCityName } from '@/lib/weather/normalizeCityName';
import { JAPANESE_PREFECTURES } from './cities/japanesePrefectures';
import { readGeoNamesCities, type GeoNamesCity } from './cities/readGeoNamesCities';
import { selectJapaneseName, selectSearchNames } from './cities/selectCityNames';

const OUTPUT_PATH = join(__dirname, '../assets/data/cities.json');
const MIN_POPULATION = 15_000;
/** Historical, abandoned or destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];

const regionFileSchema = z.array(z.object({ code: z.string(), name: z.string() }));

function isCityIncluded({ population, featureCode }: GeoNamesCity): boolean {
  return (
    featureCode === 'PPLC' || (population >= MIN_POPULATION && !EXCLUDED_FEATURE_CODES.includes(featureCode))
  );
}

function joinFields(...fields: (string | undefined)[]): string {
  return fields.filter((field) => field !== undefined).join(FIELD_SEPARATOR);
}

function formatRegion({ countryCode, regionCode }: GeoNamesCity, regionNames: Map<string, string>): string {
  const code = `${countryCode}.${regionCode}`;
  const japaneseName = countryCode === 'JP' ? JAPANESE_PREFECTURES[Number(regionCode) - 1] : undefined;
  return joinFields(code, regionNames.get(code) ?? '', japaneseName);
}

function getCountryNames(countryCode: string): Record<Language, string> {
  const getName = (language: Language): string =>
    new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ?? countryCode;
  return { en: getName('en'), ja: getName('ja'), es: getName('es') };
}

function buildCityList(cities: GeoNamesCity[], regionNames: Map<string, string>): CityList {
  const cityRegions = cities.map((city) => formatRegion(city, regionNames));
  const regions = [...new Set(cityRegions)];
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))].sort();
  return {
    names: cities.map((city) => joinFields(city.name, selectJapaneseName(city))),
    searchKeys: cities.map((city) =>
      joinFields('', ...new Set(selectSearchNames(city).map(normalizeCityName)), ''),
    ),
    latitudes: cities.map((city) => Math.round(city.latitude * 100)),
    longitudes: cities.map((city) => Math.round(city.longitude * 100)),
    regionIndexes: cityRegions.map((region) => regions.indexOf(region)),
    regions,
    countries: Object.fromEntries(countryCodes.map((code) => [code, getCountryNames(code)])),
  };
}

const [dumpPath, regionPath] = process.argv.slice(2);
if (!dumpPath || !regionPath) throw new Error('usage: npm run build:cities -- <cities500.txt> <admin1.json>');

const regionRecords = regionFileSchema.parse(JSON.parse(readFileSync(regionPath, 'utf8')));
const includedCities = readGeoNamesCities(dumpPath)
  .filter(isCityIncluded)
  .sort((first, second) => second.population - first.population);
const json = JSON.stringify(
  buildCityList(includedCities, new Map(regionRecords.map(({ code, name }) => [code, name]))),
);
writeFileSync(OUTPUT_PATH, `${json}\n`);
console.log(`Wrote ${includedCities.length} cities, ${Buffer.byteLength(json)} bytes, to ${OUTPUT_PATH}`);
