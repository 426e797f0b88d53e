import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { LocationPermission, WeatherServices } from '@/lib/services/WeatherServices';
import type { Coordinates } from '@/lib/weather/coordinates';
import { createSampleResponse, type SampleForecastOptions } from './sampleForecast';

/** What the simulated device and server do. A delay of Infinity never ends. */
export type WeatherSimulation = {
  permission: LocationPermission;
  /** The permission after the user answers the system prompt. */
  promptResult: LocationPermission;
  promptDelayMs: number;
  isLocationEnabled: boolean;
  position: Coordinates;
  positionDelayMs: number;
  isOnline: boolean;
  responseStatus: number;
  responseDelayMs: number;
  forecast: SampleForecastOptions;
};

export type SimulatedWeatherServices = WeatherServices & {
  /** The query parameters of each request. */
  requests: Record<string, unknown>[];
  updateSimulation: (changes: Partial<WeatherSimulation>) => void;
};

const DEFAULT_SIMULATION: WeatherSimulation = {
  permission: 'askable',
  promptResult: 'granted',
  promptDelayMs: 0,
  isLocationEnabled: true,
  position: { latitude: 35.44371, longitude: 139.63803 },
  positionDelayMs: 100,
  isOnline: true,
  responseStatus: 200,
  responseDelayMs: 200,
  forecast: {},
};

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    if (delayMs !== Infinity) setTimeout(resolve, delayMs);
  });
}

/** Uses no network: an axios adapter answers with generated forecasts, so the app's own client code runs. */
export function createDevWeatherServices(options: Partial<WeatherSimulation> = {}): SimulatedWeatherServices {
  const simulation = { ...DEFAULT_SIMULATION, ...options };
  const requests: Record<string, unknown>[] = [];
  const listeners = new Set<(isOnline: boolean) => void>();

  async function answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    requests.push(config.params);
    const { responseDelayMs, responseStatus: status, forecast } = simulation;
    const timeoutMs = config.timeout || Infinity;
    await waitForDelay(Math.min(responseDelayMs, timeoutMs));
    if (responseDelayMs > timeoutMs) throw new AxiosError(`timeout of ${timeoutMs}ms`, AxiosError.ETIMEDOUT);
    const response = { status, statusText: '', headers: {}, config, data: undefined };
    if (status !== 200) throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
    return { ...response, data: createSampleResponse(Date.now(), forecast) };
  }

  return {
    httpClient: axios.create({ adapter: answerRequest }),
    locator: {
      getPermission: async () => simulation.permission,
      async requestPermission() {
        await waitForDelay(simulation.promptDelayMs);
        if (simulation.permission === 'askable') simulation.permission = simulation.promptResult;
        return simulation.permission;
      },
      isEnabled: async () => simulation.isLocationEnabled,
      async getPosition() {
        await waitForDelay(simulation.positionDelayMs);
        return simulation.position;
      },
    },
    connectivity: {
      isOnline: async () => simulation.isOnline,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    requests,
    updateSimulation(changes) {
      Object.assign(simulation, changes);
      if ('isOnline' in changes) listeners.forEach((listener) => listener(simulation.isOnline));
    },
  };
}
