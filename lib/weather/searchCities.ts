import Fuse from 'fuse.js';
import { FIELD_SEPARATOR, getCity, type City, type CityList } from './cityList';
import { normalizeCityName } from './normalizeCityName';

const MAX_RESULT_COUNT = 12;
const MAX_QUERY_LENGTH = 80;
const MAX_QUALIFIER_WORD_COUNT = 3;
const MIN_FUZZY_QUERY_LENGTH = 4;
const MAX_FUZZY_CANDIDATE_COUNT = 600;
const FUZZY_OPTIONS = { threshold: 0.35, distance: 20, ignoreFieldNorm: true };
const COUNTRY_ABBREVIATIONS = new Map([
  ['uk', 'united kingdom'],
  ['usa', 'united states'],
]);

function findIndexes({ searchKeys }: CityList, pattern: string, maxCount: number): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < searchKeys.length && indexes.length < maxCount; index++) {
    if (searchKeys[index].includes(pattern)) indexes.push(index);
  }
  return indexes;
}

function findExactMatches(cityList: CityList, key: string): number[] {
  return findIndexes(cityList, FIELD_SEPARATOR + key + FIELD_SEPARATOR, Infinity);
}

/** Ranks whole names first, then prefixes of a main name, of another name, and of a later word. */
function findNameMatches(cityList: CityList, key: string): number[] {
  const prefix = FIELD_SEPARATOR + key;
  const prefixMatches = findIndexes(cityList, prefix, Infinity);
  return [
    ...prefixMatches.filter((index) => cityList.searchKeys[index].includes(prefix + FIELD_SEPARATOR)),
    ...prefixMatches.filter((index) => cityList.searchKeys[index].startsWith(prefix)),
    ...prefixMatches,
    ...findIndexes(cityList, ` ${key}`, MAX_RESULT_COUNT),
  ];
}

function isCityIn({ region, country }: City, qualifier: string): boolean {
  const names = [...Object.values(region), ...Object.values(country), `${region.name} ${country.en}`];
  return names.some((name) => name !== undefined && normalizeCityName(name).startsWith(qualifier));
}

/** Reads the last words as a region or a country: "springfield illinois", "paris tx", "valencia espana". */
function findQualifiedMatches(cityList: CityList, key: string): number[] {
  const words = key.split(' ');
  for (let wordCount = 1; wordCount < words.length && wordCount <= MAX_QUALIFIER_WORD_COUNT; wordCount++) {
    const qualifier = words
      .slice(-wordCount)
      .map((word) => COUNTRY_ABBREVIATIONS.get(word) ?? word)
      .join(' ');
    const matches = findExactMatches(cityList, words.slice(0, -wordCount).join(' ')).filter((index) =>
      isCityIn(getCity(cityList, index), qualifier),
    );
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Fuse is too slow for the whole list, so it gets the largest cities with the same initial and a like length. */
function findFuzzyMatches(cityList: CityList, key: string): number[] {
  if (key.length < MIN_FUZZY_QUERY_LENGTH) return [];
  const initial = FIELD_SEPARATOR + key[0];
  const candidates: { index: number; name: string }[] = [];
  for (const index of findIndexes(cityList, initial, Infinity)) {
    const keys = cityList.searchKeys[index];
    const name = keys.slice(1, keys.indexOf(FIELD_SEPARATOR, 1));
    if (name[0] === key[0] && Math.abs(name.length - key.length) <= 1) candidates.push({ index, name });
    if (candidates.length === MAX_FUZZY_CANDIDATE_COUNT) break;
  }
  const names = candidates.map(({ name }) => name);
  return new Fuse(names, FUZZY_OPTIONS).search(key).map(({ refIndex }) => candidates[refIndex].index);
}

/** Returns the best matches for query, larger cities first among equally good ones. */
export function searchCities(cityList: CityList, query: string): City[] {
  if (query.trim().length > MAX_QUERY_LENGTH) return [];
  const key = normalizeCityName(query);
  if (key === '') return [];
  for (const findMatches of [findNameMatches, findQualifiedMatches, findFuzzyMatches]) {
    const indexes = [...new Set(findMatches(cityList, key))].slice(0, MAX_RESULT_COUNT);
    if (indexes.length > 0) return indexes.map((index) => getCity(cityList, index));
  }
  return [];
}
