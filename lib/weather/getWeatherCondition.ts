/** The WMO weather interpretation codes that Open-Meteo documents. */
const CONDITION_CODES = {
  clear: [0],
  mainlyClear: [1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  freezingRain: [56, 57, 66, 67],
  rain: [61, 63, 65],
  snow: [71, 73, 75, 77, 85, 86],
  showers: [80, 81, 82],
  thunderstorm: [95, 96, 99],
};

type KnownCondition = keyof typeof CONDITION_CODES;

export type WeatherCondition = KnownCondition | 'unknown';

export function getWeatherCondition(weatherCode: number | null): WeatherCondition {
  if (weatherCode === null) return 'unknown';
  const conditions = Object.keys(CONDITION_CODES) as KnownCondition[];
  return conditions.find((condition) => CONDITION_CODES[condition].includes(weatherCode)) ?? 'unknown';
}
