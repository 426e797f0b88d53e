import { createDevWeatherServices, type WeatherSimulation } from '@/dev/devWeatherServices';
import { createSampleWeather, SAMPLE_PLACE } from '@/dev/sampleForecast';
import { createPlace } from '@/lib/weather/place';
import type { WeatherState } from '@/store/useWeatherStore';
import type { Scenario } from './Scenario';

const DISTANT_PLACE = createPlace(
  'manual',
  { latitude: 8.49, longitude: 76.95 },
  { name: 'Thiruvananthapuram' },
);

function createScenario(
  name: string,
  simulation: Partial<WeatherSimulation>,
  createWeather?: () => WeatherState,
): Scenario {
  return {
    name: `weather-${name}`,
    route: '/weather',
    createStoredValues: () => (createWeather ? { weather: createWeather() } : {}),
    createServices: () => ({ weather: createDevWeatherServices(simulation) }),
  };
}

function createEmptyCache(): WeatherState {
  return { place: SAMPLE_PLACE, forecast: null };
}

export const weatherScenarios: Scenario[] = [
  createScenario('rain', {}),
  createScenario('dry', {}, () => createSampleWeather(3, { precipitation: [0] })),
  createScenario(
    'storm',
    { forecast: { precipitation: [12.4, 4.2, 0.6, 0], utcOffsetSeconds: 19_800 } },
    () => ({
      place: DISTANT_PLACE,
      forecast: null,
    }),
  ),
  createScenario(
    'missing-values',
    {
      forecast: {
        precipitation: [0, 0, null],
        daily: {
          temperature_2m_max: [2, -1, null, -11, 0, 4, 6],
          temperature_2m_min: [-3, -8, null, -24, -9, -2, 1],
          precipitation_probability_max: [100, 70, null, 10, 55, 40, 65],
          weather_code: [73, 66, null, 45, 51, 80, 85],
        },
      },
    },
    createEmptyCache,
  ),
  createScenario('asking', { promptDelayMs: Infinity }),
  createScenario('locating', { positionDelayMs: Infinity }),
  createScenario('location-denied', { promptResult: 'askable' }),
  createScenario('location-blocked', { permission: 'blocked' }),
  createScenario('location-disabled', { isLocationEnabled: false }),
  createScenario('last-position', { isLocationEnabled: false }, () =>
    createSampleWeather(3, {}, { ...SAMPLE_PLACE, source: 'device' }),
  ),
  createScenario('timeout', { responseDelayMs: Infinity }, createEmptyCache),
  createScenario('updating', { responseDelayMs: 7000 }, () => createSampleWeather(20)),
  createScenario('offline-cached', { isOnline: false }, () => createSampleWeather(42)),
  createScenario('offline-old-cache', { isOnline: false }, () => createSampleWeather(50 * 60)),
  createScenario('offline', { isOnline: false }, createEmptyCache),
  createScenario('rate-limited', { responseStatus: 429 }, createEmptyCache),
  createScenario('server-error', { responseStatus: 503 }, createEmptyCache),
];
