import { MINUTE_MS } from '@/lib/durations';
import { parseForecastResponse, type ForecastResponse } from '@/lib/weather/parseForecastResponse';
import { createPlace, type Place } from '@/lib/weather/place';
import type { WeatherState } from '@/store/useWeatherStore';

const SLOT_SECONDS = 900;
const DAY_SECONDS = 86_400;
const PAST_SLOT_COUNT = 2;
const SLOT_COUNT = 14;

export type SampleForecastOptions = {
  /** Millimeters per slot, from the slot that contains the request time. Later slots repeat the last value. */
  precipitation?: (number | null)[];
  /** Defaults to the device's offset. */
  utcOffsetSeconds?: number;
  daily?: Partial<ForecastResponse['daily']>;
};

/** Returns the body that Open-Meteo would send for a request at time. */
export function createSampleResponse(time: number, options: SampleForecastOptions = {}): ForecastResponse {
  const {
    precipitation = [0, 0, 0.3, 0.9, 1.2],
    utcOffsetSeconds = -new Date(time).getTimezoneOffset() * 60,
    daily,
  } = options;
  const seconds = time / 1000;
  const slotStart = Math.floor(seconds / SLOT_SECONDS) * SLOT_SECONDS;
  const midnight = Math.floor((seconds + utcOffsetSeconds) / DAY_SECONDS) * DAY_SECONDS - utcOffsetSeconds;
  // A timestamp ends its slot, so the slot at offset 0 has the timestamp that follows slotStart.
  const slotOffsets = Array.from({ length: SLOT_COUNT }, (_, index) => index - PAST_SLOT_COUNT - 1);
  return {
    utc_offset_seconds: utcOffsetSeconds,
    minutely_15: {
      time: slotOffsets.map((offset) => slotStart + (offset + 1) * SLOT_SECONDS),
      precipitation: slotOffsets.map((offset) =>
        offset < 0 ? 0 : precipitation[Math.min(offset, precipitation.length - 1)],
      ),
    },
    daily: {
      time: Array.from({ length: 7 }, (_, index) => midnight + index * DAY_SECONDS),
      temperature_2m_max: [17.2, 15.1, 18.4, 21, 19.8, 14.3, 16],
      temperature_2m_min: [11.3, 9, 8.2, 10.1, 12.4, 11, 9.3],
      precipitation_probability_max: [60, 20, 0, 5, 15, 80, 25],
      weather_code: [61, 3, 0, 1, 2, 95, 2],
      ...daily,
    },
  };
}

export const SAMPLE_PLACE = createPlace(
  'manual',
  { latitude: 35.44, longitude: 139.64 },
  { name: 'Yokohama', japaneseName: '横浜' },
);

/** Returns the stored state of place with a forecast that was fetched ageMinutes ago. */
export function createSampleWeather(
  ageMinutes: number,
  options: SampleForecastOptions = {},
  place: Place = SAMPLE_PLACE,
): WeatherState {
  const fetchedAt = Date.now() - ageMinutes * MINUTE_MS;
  const response = createSampleResponse(fetchedAt, options);
  return { place, forecast: parseForecastResponse(response, place.coordinates, fetchedAt) };
}
