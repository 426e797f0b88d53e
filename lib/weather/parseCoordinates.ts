import { MAX_LATITUDE, MAX_LONGITUDE, type Coordinates } from './coordinates';

export type CoordinateProblem = 'incomplete' | 'latitudeRange' | 'longitudeRange' | 'tooLong';

export type CoordinateParseResult =
  | { kind: 'coordinates'; coordinates: Coordinates }
  | { kind: 'problem'; problem: CoordinateProblem }
  /** Not an attempt at coordinates; it may be a place name. */
  | { kind: 'text' };

const MAX_TEXT_LENGTH = 2000;
const MAX_PAIR_LENGTH = 120;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = `[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const SEPARATOR = '(?: ?[,;/] ?| )';
/** O is the Spanish west, oeste. */
const HEMISPHERE = '[NSEWO]';
const PAIR_PATTERNS = [
  new RegExp(`^(${ANGLE}(?: ${HEMISPHERE})?)${SEPARATOR}(${ANGLE}(?: ${HEMISPHERE})?)$`),
  new RegExp(`^(${HEMISPHERE} ${ANGLE})${SEPARATOR}(${HEMISPHERE} ${ANGLE})$`),
];
const COORDINATE_CHARACTERS = /^[\d .,;/°'"+NSEWO-]+$/;
/** The pair in a geo: URI or in a Google Maps or Apple Maps link. */
const LINK_PATTERN = /(?:^geo:|\/@|[?&](?:q|ll|query|coordinate)=)(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i;

const SYMBOL_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[−–ー]/g, '-'],
  [/、/g, ','],
  [/緯度/g, 'LAT'],
  [/経度/g, 'LON'],
  [/度/g, '°'],
  [/′′|''|[”秒]/g, '"'],
  [/[′’分]/g, "'"],
  [/北緯/g, 'N'],
  [/南緯/g, 'S'],
  [/東経/g, 'E'],
  [/西経/g, 'W'],
];

/** Reduces typed or pasted text to the characters of PAIR_PATTERNS, with single spaces. */
function normalizeText(text: string): string {
  // NFKC would turn these two degree signs into a letter and an accent.
  const upperText = text.replace(/[º˚]/g, '°').normalize('NFKC').toUpperCase();
  return SYMBOL_REPLACEMENTS.reduce((result, [pattern, symbol]) => result.replace(pattern, symbol), upperText)
    .replace(/[()[\]\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/^\s*LAT(?:ITUDE?)?\s*[:=]?(.*?)(?:LON(?:GITUDE?|G)?|LNG)\s*[:=]?/s, '$1 ')
    .replace(/[NSEWO]/g, ' $& ')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns NaN when the minutes or the seconds reach 60. */
function parseAngle(text: string): number {
  const [degrees, minutes = 0, seconds = 0] = (text.match(new RegExp(NUMBER, 'g')) ?? []).map((digits) =>
    Number(digits.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60) return NaN;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return /[SWO-]/.test(text) ? -magnitude : magnitude;
}

function parsePair(first: string, second: string): CoordinateParseResult {
  const isLongitudeFirst = /[EWO]/.test(first) || /[NS]/.test(second);
  const [latitudeText, longitudeText] = isLongitudeFirst ? [second, first] : [first, second];
  if (/[EWO]/.test(latitudeText) || /[NS]/.test(longitudeText))
    return { kind: 'problem', problem: 'incomplete' };
  const coordinates = { latitude: parseAngle(latitudeText), longitude: parseAngle(longitudeText) };
  if (!(Math.abs(coordinates.latitude) <= MAX_LATITUDE)) return { kind: 'problem', problem: 'latitudeRange' };
  if (!(Math.abs(coordinates.longitude) <= MAX_LONGITUDE))
    return { kind: 'problem', problem: 'longitudeRange' };
  return { kind: 'coordinates', coordinates };
}

/** Parses a latitude and a longitude in decimal degrees, in degrees, minutes and seconds, or in a map link. */
export function parseCoordinates(text: string): CoordinateParseResult {
  if (text.length > MAX_TEXT_LENGTH) return { kind: 'problem', problem: 'tooLong' };
  const pairText = LINK_PATTERN.exec(text.trim())?.slice(1).join(' ') ?? text.trim();
  if (pairText.length > MAX_PAIR_LENGTH) return { kind: 'problem', problem: 'tooLong' };
  const normalizedText = normalizeText(pairText);
  for (const pattern of PAIR_PATTERNS) {
    const match = pattern.exec(normalizedText);
    if (match) return parsePair(match[1], match[2]);
  }
  const isAttempt = COORDINATE_CHARACTERS.test(normalizedText) && /\d|^[+-]$/.test(normalizedText);
  return isAttempt ? { kind: 'problem', problem: 'incomplete' } : { kind: 'text' };
}
