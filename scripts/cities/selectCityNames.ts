// The dump does not tag alternate names with a language, so they are selected by script.
import type { GeoNamesCity } from './readGeoNamesCities';

const MIN_POPULATION_FOR_EXONYMS = 150_000;
const CAPITAL_FEATURE_CODES = ['PPLC', 'PPLA'];
const KANJI_COUNTRY_CODES = ['JP', 'CN', 'TW', 'HK', 'MO'];

/** Excludes airport codes (all capitals), machine transliterations (all lowercase) and long official names. */
const WESTERN_NAME = /^[A-ZÀ-Þ][a-zß-ÿ]+(?: [A-Za-zÀ-ÿ][a-zß-ÿ]+){0,2}$/;
const KATAKANA_NAME = /^[ァ-ヶー・]+$/;
const JAPANESE_NAME = /^[ぁ-ゖァ-ヶー・々\p{Script=Han}]+$/u;
const KANJI = /\p{Script=Han}/u;

/** Large cities for which the dump offers a wrong or former Japanese name first. */
const JAPANESE_NAME_CORRECTIONS = new Map([
  ['CN Guangzhou', '広州'],
  ['JP Chōfu', '調布'],
  ['JP Ibaraki', '茨木'],
  ['VN Ho Chi Minh City', 'ホーチミン'],
]);

/** The characters of Shift JIS, which tell a Japanese spelling (横浜) from a Chinese one (横滨). */
const JAPANESE_CHARACTERS = new Set(
  Array.from({ length: 0xeb00 - 0x8100 }, (_, index) => {
    const code = 0x8100 + index;
    return new TextDecoder('shift_jis').decode(Uint8Array.of(code >> 8, code & 0xff));
  }),
);

function selectJapaneseNames({ alternateNames, countryCode }: GeoNamesCity): string[] {
  const pattern = KANJI_COUNTRY_CODES.includes(countryCode) ? JAPANESE_NAME : KATAKANA_NAME;
  return alternateNames.filter(
    (name) => pattern.test(name) && [...name].every((character) => JAPANESE_CHARACTERS.has(character)),
  );
}

/** Prefers the municipal name without its suffix (横浜市 gives 横浜), then a name in kanji. */
export function selectJapaneseName(city: GeoNamesCity): string | undefined {
  const names = selectJapaneseNames(city);
  return (
    JAPANESE_NAME_CORRECTIONS.get(`${city.countryCode} ${city.name}`) ??
    names.find((name) => names.includes(`${name}市`)) ??
    names.find((name) => name.endsWith('市')) ??
    names.find((name) => KANJI.test(name)) ??
    names[0]
  );
}

/** Returns every name that finds city, its main name first. */
export function selectSearchNames(city: GeoNamesCity): string[] {
  const hasExonyms =
    city.population >= MIN_POPULATION_FOR_EXONYMS || CAPITAL_FEATURE_CODES.includes(city.featureCode);
  const exonyms = hasExonyms ? city.alternateNames.filter((name) => WESTERN_NAME.test(name)) : [];
  return [city.name, ...exonyms, selectJapaneseName(city) ?? city.name, ...selectJapaneseNames(city)];
}
