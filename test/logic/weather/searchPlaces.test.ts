import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Language } from '@/lib/i18n/languages';
import { translators } from '@/lib/i18n/translators';
import { getCity, type CityList } from '@/lib/weather/cityList';
import { findNearestCity } from '@/lib/weather/findNearestCity';
import { normalizeCityName } from '@/lib/weather/normalizeCityName';
import { placeSchema } from '@/lib/weather/place';
import { searchPlaces } from '@/lib/weather/searchPlaces';

const cityList: CityList = JSON.parse(readFileSync('assets/data/cities.json', 'utf8'));

function searchLabels(query: string, language: Language = 'en') {
  const { options } = searchPlaces(cityList, query, translators[language]);
  return options.map(({ title, description }) => `${title}: ${description}`);
}

test.each([
  ['sao paulo', 'São Paulo: São Paulo, Brazil'],
  ['Munchen', 'Munich: Bavaria, Germany'],
  ['横浜', 'Yokohama: Kanagawa, Japan'],
  ['よこはま', 'Yokohama: Kanagawa, Japan'],
  ['ﾖｺﾊﾏ', 'Yokohama: Kanagawa, Japan'],
  ['Tokio', 'Tokyo: Tokyo, Japan'],
  ['Londres', 'London: England, United Kingdom'],
  ['madr', 'Madrid: Madrid, Spain'],
  ['st louis', 'St. Louis: Missouri, United States'],
  ['Yokohma', 'Yokohama: Kanagawa, Japan'],
  ['Lodnon', 'London: England, United Kingdom'],
  ['Springfield, Illinois', 'Springfield: Illinois, United States'],
  ['paris tx', 'Paris: Texas, United States'],
  ['Portland, Maine, USA', 'Portland: Maine, United States'],
  ['valencia españa', 'Valencia: Valencia, Spain'],
])('%j first finds %s', (query, expected) => {
  expect(searchLabels(query)[0]).toBe(expected);
});

test('a whole name ranks above a larger city that starts with it', () => {
  expect(searchLabels('Bath')[0]).toBe('Bath: England, United Kingdom');
});

test('Japanese results name the city and the prefecture in Japanese', () => {
  expect(searchLabels('府中', 'ja')[0]).toBe('府中: 東京都、日本');
});

test.each(['Springfield', 'San Pedro', 'Brandon', 'Santa Cruz', 'Kawasaki'])(
  'every result for %s has a different label',
  (query) => {
    const labels = searchLabels(query);

    expect(labels.length).toBeGreaterThan(1);
    expect(new Set(labels).size).toBe(labels.length);
  },
);

test('cities of the same name and region are told apart by coordinates', () => {
  const twinList: CityList = {
    ...cityList,
    names: ['Twin', 'Twin'],
    searchKeys: ['|twin|', '|twin|'],
    latitudes: [100, 200],
    longitudes: [300, 400],
    regionIndexes: [0, 0],
    regions: ['ES.29|Madrid'],
  };

  const { options } = searchPlaces(twinList, 'twin', translators.en);

  expect(options.map((option) => option.description)).toEqual([
    'Madrid, Spain · 1.00°N 3.00°E',
    'Madrid, Spain · 2.00°N 4.00°E',
  ]);
});

test.each(['Qwxzv', '|', '.*', 'constructor toString', '🎾'])('%j finds nothing', (query) => {
  expect(searchLabels(query)).toEqual([]);
});

test('generated queries give only places that can be stored', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) =>
      searchPlaces(cityList, query, translators.en).options.every(
        ({ place }) => placeSchema.safeParse(place).success,
      ),
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('the bundled keys were built with the current normalization', () => {
  const staleNames = cityList.names.filter(
    (_, index) =>
      !cityList.searchKeys[index].startsWith(`|${normalizeCityName(getCity(cityList, index).name)}|`),
  );

  expect(cityList.names.length).toBeGreaterThan(25_000);
  expect(staleNames).toEqual([]);
});

test('a position in a city is named after it', () => {
  expect(findNearestCity(cityList, { latitude: 35.44, longitude: 139.64 })?.name).toBe('Yokohama');
});

test('a position at sea has no nearest city', () => {
  expect(findNearestCity(cityList, { latitude: 0, longitude: -30 })).toBeUndefined();
});
