import { describe, expect, test } from 'vitest';
import { createSampleResponse, type SampleForecastOptions } from '@/dev/sampleForecast';
import { MINUTE_MS } from '@/lib/durations';
import { translators } from '@/lib/i18n/translators';
import { isForecastFresh } from '@/lib/weather/forecast';
import { formatForecastAge } from '@/lib/weather/formatForecastAge';
import { formatTemperature } from '@/lib/weather/formatTemperature';
import { getWeatherCondition } from '@/lib/weather/getWeatherCondition';
import { getRainOutlook, selectNextHourSlots } from '@/lib/weather/nextHour';
import { parseForecastResponse } from '@/lib/weather/parseForecastResponse';
import { formatUtcOffset, getPlaceTime, selectUpcomingDays } from '@/lib/weather/placeTime';

const HOUR_MS = 60 * MINUTE_MS;
const COORDINATES = { latitude: 35.44, longitude: 139.64 };
const NOW = parseTime('10:05');

function parseTime(utcTime: string) {
  return Date.parse(`2027-01-03T${utcTime}Z`);
}

function createForecast(options: SampleForecastOptions = {}, time = NOW) {
  return parseForecastResponse(
    createSampleResponse(time, { utcOffsetSeconds: 0, ...options }),
    COORDINATES,
    time,
  );
}

describe('parseForecastResponse', () => {
  // In Tokyo: slots that end at 10:00 and 10:15 on 1 June 2025, and the midnight that starts that day.
  const body = {
    utc_offset_seconds: 32_400,
    minutely_15: { time: [1_748_739_600, 1_748_740_500], precipitation: [0.4] },
    daily: {
      time: [1_748_703_600],
      temperature_2m_max: [24.1],
      temperature_2m_min: [15.3],
      precipitation_probability_max: [null],
      weather_code: [61],
    },
  };
  const forecast = parseForecastResponse(body, COORDINATES, NOW);

  test('a value belongs to the 15 minutes before its timestamp', () => {
    expect(forecast.slots[0]).toEqual({
      startTime: Date.parse('2025-06-01T09:45+09:00'),
      precipitationMm: 0.4,
    });
  });

  test('a timestamp without a value is unknown', () => {
    expect(forecast.slots[1].precipitationMm).toBeNull();
  });

  test('a day has the date at the place and keeps its nulls', () => {
    expect(forecast.days).toEqual([
      { date: '2025-06-01', maxCelsius: 24.1, minCelsius: 15.3, precipitationPercent: null, weatherCode: 61 },
    ]);
  });

  test('a midnight shifted by daylight saving time keeps its date', () => {
    const time = ['2027-03-27T00:00+01:00', '2027-03-29T00:00+02:00'].map((text) => Date.parse(text) / 1000);

    const { days } = createForecast({ utcOffsetSeconds: 3600, daily: { time } });

    expect(days.map((day) => day.date)).toEqual(['2027-03-27', '2027-03-29']);
  });
});

describe('the next hour', () => {
  test.each([
    [[0], { kind: 'dry' }],
    [[0, 0, 0, 0, 0, 0, 0.2], { kind: 'dry', laterRainTime: parseTime('11:30') }],
    [[0, 0, 0.3, 0.9], { kind: 'rainFrom', time: parseTime('10:30'), intensity: 'lightThenSteady' }],
    [[0, 0, 0, 0, 0.1], { kind: 'rainFrom', time: parseTime('11:00'), intensity: 'light' }],
    [[3, 1, 0], { kind: 'rainUntil', time: parseTime('10:30'), intensity: 'heavy' }],
    [[1], { kind: 'rainAllHour', intensity: 'steady' }],
    [[0.2, 0, 2, 0], { kind: 'rainNow', intensity: 'turningHeavy' }],
    [[0.2, null], { kind: 'rainNow', intensity: 'light' }],
    [[0, null, 0], { kind: 'dryUntil', time: parseTime('10:15') }],
    [[null, 0], { kind: 'unknown' }],
  ])('precipitation %j gives %j', (precipitation, expected) => {
    expect(getRainOutlook(createForecast({ precipitation }), NOW)).toEqual(expected);
  });

  test('an older cache starts at the slot in progress', () => {
    const slots = selectNextHourSlots(
      createForecast({ precipitation: [5, 4, 3, 2, 1, 0] }),
      parseTime('10:45'),
    );

    expect(slots.map((slot) => slot.precipitationMm)).toEqual([2, 1, 0, 0, 0]);
  });

  test('a cache whose slots have all passed is unknown, not dry', () => {
    expect(getRainOutlook(createForecast({ precipitation: [0] }), NOW + 4 * HOUR_MS)).toEqual({
      kind: 'unknown',
    });
  });
});

describe('time at the place', () => {
  test.each([
    [9, '19:05', 'UTC+9'],
    [5.5, '15:35', 'UTC+5:30'],
    [5.75, '15:50', 'UTC+5:45'],
    [-3.5, '06:35', 'UTC−3:30'],
    [14, '00:05', 'UTC+14'],
  ])('10:05 UTC at offset %f h is %s, %s', (offsetHours, expectedTime, expectedOffset) => {
    const forecast = createForecast({ utcOffsetSeconds: offsetHours * 3600 });

    expect(getPlaceTime(forecast, NOW).format('HH:mm')).toBe(expectedTime);
    expect(formatUtcOffset(forecast)).toBe(expectedOffset);
  });

  test.each([
    ['18:29', '2027-01-03'],
    ['18:30', '2027-01-04'],
  ])('at %s UTC the first day in India is %s', (utcTime, expectedDate) => {
    const forecast = createForecast({ utcOffsetSeconds: 19_800 });

    expect(selectUpcomingDays(forecast, parseTime(utcTime))[0].date).toBe(expectedDate);
  });
});

describe('cache age', () => {
  test.each([
    [0, true],
    [14.9, true],
    [15, false],
    [-120, false],
  ])('freshness at an age of %f minutes is %s', (ageMinutes, expected) => {
    expect(isForecastFresh(createForecast(), NOW + ageMinutes * MINUTE_MS)).toBe(expected);
  });

  test.each([
    [0.5, 'just now'],
    [59, '59 min ago'],
    [150, '2 h ago'],
    [1440, '1 day ago'],
  ])('an age of %f minutes reads "%s"', (ageMinutes, expected) => {
    expect(formatForecastAge(NOW, NOW + ageMinutes * MINUTE_MS, translators.en)).toBe(expected);
  });

  test('a clock set back gives the date of the fetch', () => {
    const fetchedAt = new Date(2027, 0, 3, 12).getTime();

    expect(formatForecastAge(fetchedAt, fetchedAt - HOUR_MS, translators.en)).toBe('Sun 3 Jan');
  });
});

test('every WMO code that Open-Meteo documents has a condition', () => {
  const codes = [
    0, 1, 2, 3, 45, 48, 51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 71, 73, 75, 77, 80, 81, 82, 85, 86, 95, 96,
    99,
  ];

  expect(codes.filter((code) => getWeatherCondition(code) === 'unknown')).toEqual([]);
});

test.each([null, 42])('weather code %s is unknown', (code) => {
  expect(getWeatherCondition(code)).toBe('unknown');
});

test.each([
  [17.4, 'celsius', '17°'],
  [-0.4, 'celsius', '0°'],
  [-3, 'celsius', '−3°'],
  [20, 'fahrenheit', '68°'],
] as const)('%f °C in %s reads %s', (celsius, unit, expected) => {
  expect(formatTemperature(celsius, unit)).toBe(expected);
});
