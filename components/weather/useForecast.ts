import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/lib/services/ServicesContext';
import type { Coordinates } from '@/lib/weather/coordinates';
import { fetchForecast } from '@/lib/weather/fetchForecast';
import { isForecastFresh, type Forecast } from '@/lib/weather/forecast';
import { ForecastError, getForecastFailure, type ForecastFailure } from '@/lib/weather/ForecastError';
import { saveForecast, selectPlaceForecast, useWeatherStore } from '@/store/useWeatherStore';

const MAX_RETRY_COUNT = 2;
const RETRIED_FAILURES: readonly ForecastFailure[] = ['network', 'server'];

type ForecastStatus = {
  forecast: Forecast | null;
  failure?: ForecastFailure;
  isFetching: boolean;
  retryRequest: () => void;
};

/** Returns the stored forecast for the current place, at coordinates, and refreshes it when it is stale. */
export function useForecast(coordinates: Coordinates, now: number): ForecastStatus {
  const { httpClient, connectivity } = useServices().weather;
  const forecast = useWeatherStore(selectPlaceForecast);
  const isFocused = useIsFocused();
  const isFresh = forecast !== null && isForecastFresh(forecast, now);

  // The store is the only cache. The query holds no forecast, so none outlives Clear all data.
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['forecast', coordinates],
    async queryFn({ signal }) {
      if (!(await connectivity.isOnline())) throw new ForecastError('offline', 'the device is offline');
      saveForecast(await fetchForecast(httpClient, coordinates, signal));
      return null;
    },
    enabled: isFocused && !isFresh,
    gcTime: 0,
    networkMode: 'always',
    retry: (retryCount, cause) =>
      retryCount < MAX_RETRY_COUNT && RETRIED_FAILURES.includes(getForecastFailure(cause)),
  });
  const failure = error && !isFetching && !isFresh ? getForecastFailure(error) : undefined;

  useEffect(() => {
    if (failure !== 'offline') return;
    return connectivity.subscribe((isOnline) => {
      if (isOnline) void refetch();
    });
  }, [connectivity, failure, refetch]);

  return { forecast, failure, isFetching, retryRequest: () => void refetch() };
}
