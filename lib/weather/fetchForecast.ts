import { AxiosError, isAxiosError, type AxiosInstance } from 'axios';
import { roundCoordinates, type Coordinates } from './coordinates';
import type { Forecast } from './forecast';
import { ForecastError, type ForecastFailure } from './ForecastError';
import { parseForecastResponse } from './parseForecastResponse';

const REQUEST_TIMEOUT_MS = 8000;

const FORECAST_PARAMETERS = {
  minutely_15: 'precipitation',
  past_minutely_15: 2,
  forecast_minutely_15: 12,
  daily: 'temperature_2m_max,temperature_2m_min,precipitation_probability_max,weather_code',
  forecast_days: 7,
  timezone: 'auto',
  timeformat: 'unixtime',
};

function classifyError({ code, response }: AxiosError): ForecastFailure {
  if (code === AxiosError.ETIMEDOUT) return 'timeout';
  if (!response) return 'network';
  if (response.status === 429) return 'rateLimited';
  return response.status >= 400 && response.status < 500 ? 'rejected' : 'server';
}

/** Requests the forecast for position, rounded to 2 decimals. Rejects with a ForecastError. */
export async function fetchForecast(
  httpClient: AxiosInstance,
  position: Coordinates,
  signal?: AbortSignal,
): Promise<Forecast> {
  const coordinates = roundCoordinates(position);
  try {
    const response = await httpClient.get<unknown>('/v1/forecast', {
      params: { ...coordinates, ...FORECAST_PARAMETERS },
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: (status) => status === 200,
      signal,
    });
    return parseForecastResponse(response.data, coordinates, Date.now());
  } catch (error) {
    throw isAxiosError(error) ? new ForecastError(classifyError(error), error.message) : error;
  }
}
