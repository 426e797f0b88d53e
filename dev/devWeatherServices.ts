import type { WeatherServices } from '@/lib/services/WeatherServices';

export function createDevWeatherServices(): WeatherServices {
  return {};
}
