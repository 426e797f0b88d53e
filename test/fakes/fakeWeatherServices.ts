import type { WeatherServices } from '@/lib/services/WeatherServices';

export function createFakeWeatherServices(): WeatherServices {
  return {};
}
