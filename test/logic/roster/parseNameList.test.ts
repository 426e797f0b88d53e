import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { JAPANESE_NAMES, LONG_NAMES, SHORT_NAMES } from '@/dev/sampleNames';
import { normalizeName } from '@/lib/roster/names';
import { isSingleName, MAX_LIST_LENGTH, parseNameList, type LineLayout } from '@/lib/roster/parseNameList';

const EXPECTED_NAMES = ['Aiko', 'Ben', 'Carla'];

function parseLikelyNames(text: string, layout?: LineLayout) {
  return parseNameList(text, layout).entries.flatMap((entry) => (entry.isLikelyName ? entry.name : []));
}

function parseUnlikelyNames(text: string) {
  return parseNameList(text).entries.flatMap((entry) => (entry.isLikelyName ? [] : entry.name));
}

describe('lists', () => {
  test.each(['\n', '\r\n', '\r', '\u2028', '\u0085', '\n\n \n', ', ', '、', '，', ';', '；', '\t'])(
    'splits at %j',
    (separator) => {
      expect(parseLikelyNames(EXPECTED_NAMES.join(separator))).toEqual(EXPECTED_NAMES);
    },
  );

  test.each([
    '1. Aiko\n2.Ben\n10) Carla',
    '(1) Aiko\n#2 Ben\n3 - Carla',
    '1.- Aiko\n2º Ben\n3 Carla',
    '１．Aiko\n２、Ben\n③Carla',
    '1Aiko\n2Ben\n3Carla',
    '1️⃣ Aiko\n2️⃣ Ben\n🔟 Carla',
    '- Aiko\n• Ben\n・Carla',
    '- [x] Aiko\n✅ Ben\n* Carla',
    '1. Aiko 2. Ben 3. Carla',
    '@Aiko @Ben @Carla',
    '🎾 Aiko\n🏸Ben\n🏓 Carla',
    '1. Aiko\n2. Ben\n3. Carla\n4.\n5. ',
  ])('removes the markers of %j', (text) => {
    expect(parseNameList(text).entries.map((entry) => entry.name)).toEqual(EXPECTED_NAMES);
  });

  test('keeps the punctuation and digits inside names', () => {
    const names = [
      'Anne-Sophie',
      'J. R.',
      'O’Neil',
      'ジョン・スミス',
      'Ben 2',
      '2Pac',
      '1年 佐藤',
      'Sam (guest)',
      'Al "Ace" Li',
    ];
    expect(parseLikelyNames(names.join('\n'))).toEqual(names);
  });

  test('keeps an overlong name whole', () => {
    expect(parseLikelyNames(`Aiko\n${'x'.repeat(300)}`)).toEqual(['Aiko', 'x'.repeat(300)]);
  });

  test('lists a number as an unlikely name instead of dropping it', () => {
    expect(parseUnlikelyNames('Aiko\n7\n+34 600 123 456')).toEqual(['7', '+34 600 123 456']);
  });
});

describe('chat apps', () => {
  test('reads a WhatsApp list, which has word joiners after its numbers', () => {
    expect(parseLikelyNames(' 1.\u2060 \u2060Aiko\n 2.\u2060 \u2060Ben\n 3.\u2060 \u2060Carla')).toEqual(
      EXPECTED_NAMES,
    );
  });

  test('marks the title and the subheadings of a sign-up list as unlikely', () => {
    const text = 'Sunday doubles\n1. Aiko\n2. Ben\n\nReserves:\n3. Carla';
    expect(parseUnlikelyNames(text)).toEqual(['Sunday doubles', 'Reserves:']);
  });

  test('separates a label from the names after it', () => {
    expect(parseLikelyNames('Playing today: Aiko, Ben, Carla')).toEqual(EXPECTED_NAMES);
  });

  test.each([
    ['iOS', "[10/01/27, 18:02:11] Aiko: I'm in\n[10/01/27, 18:03:40] Ben: me too\n[10/1, 6:04 PM] Carla: 👍"],
    [
      'Android',
      "10/01/2027, 18:02 - Aiko: I'm in\n10/01/2027, 18:03 - Ben: yes\n1/10/27, 6:04 PM - Carla: ok",
    ],
  ])('reads the senders of messages copied from WhatsApp on %s', (_platform, text) => {
    expect(parseLikelyNames(text)).toEqual(EXPECTED_NAMES);
  });

  test('reads the list in a copied message instead of its sender', () => {
    expect(parseLikelyNames('[10/01/27, 18:02:11] Coach: 1. Aiko\n2. Ben\n3. Carla')).toEqual(EXPECTED_NAMES);
  });

  test('reads the senders of a LINE export with the firstCell layout', () => {
    const text = '2027/01/10(日)\n18:02\t佐藤\t参加します\n18:05\t鈴木\t行きます';
    expect(parseLikelyNames(text, 'firstCell')).toEqual(['佐藤', '鈴木']);
  });
});

describe('spreadsheets', () => {
  test('reads one column without its heading', () => {
    expect(parseLikelyNames('\uFEFFName\r\nAiko\r\nBen\r\nCarla\r\n')).toEqual(EXPECTED_NAMES);
  });

  test.each([
    'No.\tName\tClub\n1\tAiko\tNorth\n2\tBen\tSouth\n\t\t\n3\tCarla\t',
    'Club list\n\nNivel;Nombre\n3,5;Aiko\n4;Ben\n2,5;Carla',
    '"name","email"\n"Aiko","a@example.com"\n"Ben",""\n"Carla","c@example.com"',
    'Name,Fee\nAiko,5\nBen,5\nCarla,5\nTotal,15',
    '氏名\t性別\nAiko\t女\nBen\t男\nCarla\t女',
  ])('reads the name column of %j', (text) => {
    expect(parseLikelyNames(text)).toEqual(EXPECTED_NAMES);
  });

  test('joins the first and last name columns and reports their headings', () => {
    expect(parseNameList('First name\tLevel\tLast name\nAiko\t3\tSato')).toMatchObject({
      entries: [{ name: 'Aiko Sato' }],
      headings: ['First name', 'Last name'],
    });
  });

  test('unquotes cells that hold a separator, a quotation mark or a line break', () => {
    expect(parseLikelyNames('"Sato, Aiko"\n"Al ""Ace"""\n"Ben\nLee"')).toEqual([
      'Sato, Aiko',
      'Al "Ace"',
      'Ben Lee',
    ]);
  });

  test('marks phone numbers, dates and email addresses as unlikely', () => {
    expect(parseLikelyNames('Aiko\t090-1234-5678\nBen\t10/01/2027\nCarla\tc@example.com')).toEqual(
      EXPECTED_NAMES,
    );
  });

  test.each<[LineLayout, string[]]>([
    ['everyCell', ['Aiko', 'Sato', 'Ben', 'Lee']],
    ['firstCell', ['Aiko', 'Ben']],
    ['wholeLine', ['Aiko Sato', 'Ben Lee']],
  ])('applies the %s layout to columns without headings', (layout, expectedNames) => {
    expect(parseLikelyNames('Aiko\tSato\nBen\tLee', layout)).toEqual(expectedNames);
  });

  test('reports only several names on a line as ambiguous', () => {
    expect(
      ['Aiko\tSato\nBen\tLee', 'Aiko\t3\nBen\t4'].map((text) => parseNameList(text).isAmbiguous),
    ).toEqual([true, false]);
  });
});

describe('generated input', () => {
  const names = fc.shuffledSubarray([...SHORT_NAMES, ...LONG_NAMES, ...JAPANESE_NAMES], { minLength: 1 });
  const separator = fc.constantFrom('\n', '\r\n', '\n\n', ', ', '、', ';', '\t');
  const marker = fc.constantFrom('', '1. ', '12) ', '- ', '・', '①');
  const fragment = fc.constantFrom(
    '"',
    ',',
    '\t',
    '\n',
    ' ',
    '1',
    '.',
    ':',
    '[',
    ']',
    '@',
    'a',
    'Name',
    '\uD83C',
  );

  test('returns every name of a formatted list in order', () => {
    fc.assert(
      fc.property(names, separator, marker, (expectedNames, separatorText, markerText) => {
        const text = expectedNames.map((name) => markerText + name).join(separatorText);
        expect(parseLikelyNames(text)).toEqual(expectedNames);
      }),
      { seed: 1 },
    );
  });

  test('returns only normalized, non-empty names for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragment, maxLength: 60, size: 'max' })),
        (text) => {
          const parsedNames = parseNameList(text).entries.map((entry) => entry.name);
          expect(parsedNames).toEqual(parsedNames.map(normalizeName).filter(Boolean));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test.each(['a', '"', '",', '1', 'a@', '[1:11', ' '])(
    'keeps the last name after %j repeated to the limit',
    (unit) => {
      const text = `${unit.repeat(MAX_LIST_LENGTH / unit.length - 5)}\nAiko`;
      expect(parseLikelyNames(text).at(-1)).toBe('Aiko');
    },
  );
});

test.each([
  ['50 Cent', true],
  ['Aiko\n', true],
  ['', true],
  ['Aiko, Ben', false],
  ['1. Aiko 2. Ben', false],
])('isSingleName(%j) is %s', (text, expectedResult) => {
  expect(isSingleName(text)).toBe(expectedResult);
});
