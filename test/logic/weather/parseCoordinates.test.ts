import fc from 'fast-check';
import { expect, test } from 'vitest';
import { coordinatesSchema, formatCoordinates, roundCoordinates } from '@/lib/weather/coordinates';
import { parseCoordinates } from '@/lib/weather/parseCoordinates';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };

function parseAndRound(text: string) {
  const result = parseCoordinates(text);
  return result.kind === 'coordinates' ? roundCoordinates(result.coordinates) : result;
}

test.each([
  '35.68, 139.69',
  '35.68,139.69',
  '  35.68\t139.69\n',
  '35,68; 139,69',
  '35,68 139,69',
  '35,68,139,69',
  '35.68°N 139.69°E',
  '35.68° n, 139.69° e',
  '35,68ºN 139,69ºE',
  '35.68N139.69E',
  'N35.68 E139.69',
  '139.69°E 35.68°N',
  '(35.6812362, 139.6917064)',
  '+35.68 / +139.69',
  `35°40'48.0"N 139°41'24.0"E`,
  '35°40′48″N 139°41′24″E',
  "N 35° 40.8' E 139° 41.4'",
  '３５．６８、１３９．６９',
  '北緯35度40分48秒 東経139度41分24秒',
  '緯度: 35.68 経度: 139.69',
  'Latitude: 35.68, Longitude: 139.69',
  'lat=35.68 lng=139.69',
  '\u202a35.68, 139.69\u202c',
  'geo:35.68,139.69?z=15',
  'https://www.google.com/maps/place/Tokyo/@35.68,139.69,15z/data=!3m1',
  'https://maps.apple.com/?ll=35.68,139.69&q=Court',
])('%j is 35.68, 139.69', (text) => {
  expect(parseAndRound(text)).toEqual({ latitude: 35.68, longitude: 139.69 });
});

test.each(['-34.60, -58.38', '−34,60; −58,38', '34.60°S 58.38°W', '34,60 S 58,38 O', '-34.60°S -58.38°W'])(
  '%j is south and west',
  (text) => {
    expect(parseAndRound(text)).toEqual({ latitude: -34.6, longitude: -58.38 });
  },
);

test.each([
  ['90.01, 0', 'latitudeRange'],
  ['139.69, 35.68', 'latitudeRange'],
  ['0, -180.01', 'longitudeRange'],
  [`35°61'N 139°E`, 'latitudeRange'],
  ['35.68', 'incomplete'],
  ['35.68, ', 'incomplete'],
  ['-', 'incomplete'],
  ['35N 36N', 'incomplete'],
  ['1.5, 2.5, 3.5', 'incomplete'],
])('%j has the problem %s', (text, problem) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'problem', problem });
});

test.each(['', 'Tokyo', 'Essen', 'Sens', 'Lyon 03', '6th of October', '横浜'])('%j is text', (text) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'text' });
});

test.each(['1', '1,', ' ', '°', 'N 1 ', '横', '/@1'])('10 million repeats of %j are too long', (unit) => {
  expect(parseCoordinates(unit.repeat(10_000_000))).toEqual({ kind: 'problem', problem: 'tooLong' });
});

test('any coordinates survive each notation', () => {
  const hundredths = fc.record({
    latitude: fc.integer({ min: -9000, max: 9000 }),
    longitude: fc.integer({ min: -18_000, max: 18_000 }),
  });
  fc.assert(
    fc.property(hundredths, ({ latitude, longitude }) => {
      const expected = { latitude: latitude / 100, longitude: longitude / 100 };
      const decimalPointText = `${expected.latitude}, ${expected.longitude}`;
      const decimalCommaText = decimalPointText.replace(',', ';').replaceAll('.', ',');
      for (const text of [decimalPointText, decimalCommaText, formatCoordinates(expected)]) {
        expect(parseAndRound(text)).toEqual(expected);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('generated text never throws or gives coordinates out of range', () => {
  const token = fc.oneof(
    fc.nat(400).map(String),
    fc.constantFrom('.', ',', ', ', ';', ' ', '°', "'", '"', '-', 'N', 'S', 'E', 'W', 'geo:', 'lat', 'lon'),
  );
  const text = fc.oneof(
    fc.string({ unit: token, maxLength: 9 }),
    fc.string({ unit: 'binary', size: 'medium' }),
  );
  fc.assert(
    fc.property(text, (value) => {
      const result = parseCoordinates(value);
      return result.kind !== 'coordinates' || coordinatesSchema.safeParse(result.coordinates).success;
    }),
    { ...PROPERTY_OPTIONS, numRuns: 20_000 },
  );
});
