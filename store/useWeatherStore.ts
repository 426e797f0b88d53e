import { z } from 'zod';
import { create } from 'zustand';
import { areCoordinatesEqual, getDistanceKm, type Coordinates } from '@/lib/weather/coordinates';
import { findNearestCity } from '@/lib/weather/findNearestCity';
import { forecastSchema, type Forecast } from '@/lib/weather/forecast';
import { loadCityList } from '@/lib/weather/loadCityList';
import { createPlace, placeSchema, type Place } from '@/lib/weather/place';
import { persistStore } from './persistStore';

/** An approximate position varies by about 2 km between readings of a phone that has not moved. */
const MIN_MOVE_DISTANCE_KM = 3;

const weatherSchema = z.object({ place: placeSchema.nullable(), forecast: forecastSchema.nullable() });

export type WeatherState = z.infer<typeof weatherSchema>;

export const useWeatherStore = create<WeatherState>(() => ({ place: null, forecast: null }));

export const persistedWeather = persistStore('weather', useWeatherStore, weatherSchema);

/** Returns the cached forecast only when it belongs to the current place. */
export function selectPlaceForecast({ place, forecast }: WeatherState): Forecast | null {
  return place && forecast && areCoordinatesEqual(place.coordinates, forecast.coordinates) ? forecast : null;
}

export function setPlace(place: Place): void {
  useWeatherStore.setState({ place });
}

/** Keeps the current device place, and with it the cache, when position is within 3 km of it. */
export function setDevicePosition(position: Coordinates): void {
  const { place } = useWeatherStore.getState();
  if (place?.source === 'device' && getDistanceKm(place.coordinates, position) < MIN_MOVE_DISTANCE_KM) return;
  setPlace(createPlace('device', position, findNearestCity(loadCityList(), position)));
}

/** Ignores a forecast that arrives after its place was changed or cleared. */
export function saveForecast(forecast: Forecast): void {
  const { place } = useWeatherStore.getState();
  if (selectPlaceForecast({ place, forecast })) useWeatherStore.setState({ forecast });
}
