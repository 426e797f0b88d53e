import type { AxiosInstance } from 'axios';
import type { Coordinates } from '@/lib/weather/coordinates';

/** 'askable' means that a request shows the system prompt; 'blocked' that only system settings can grant it. */
export type LocationPermission = 'granted' | 'askable' | 'blocked';

export type Locator = {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Resolves to false when location is switched off for the whole device. */
  isEnabled: () => Promise<boolean>;
  /** May never settle; the caller sets the timeout. */
  getPosition: () => Promise<Coordinates>;
};

export type Connectivity = {
  isOnline: () => Promise<boolean>;
  /** Calls listener when the connection changes. Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};

export type WeatherServices = {
  /** Its baseURL is the origin of an Open-Meteo API. */
  httpClient: AxiosInstance;
  locator: Locator;
  connectivity: Connectivity;
};
