import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import axios from 'axios';
import * as Location from 'expo-location';
import { MINUTE_MS } from '@/lib/durations';
import type { LocationPermission, WeatherServices } from '@/lib/services/WeatherServices';
import type { Coordinates } from '@/lib/weather/coordinates';

const OPEN_METEO_URL = 'https://api.open-meteo.com';
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

function convertPermission({ granted, canAskAgain }: Location.PermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

async function getPosition(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
    }));
  return { latitude: coords.latitude, longitude: coords.longitude };
}

/** An unknown state counts as online, so that the request decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createDeviceWeatherServices(): WeatherServices {
  // By default NetInfo polls a Google URL on iOS. The forecast request must be the app's only traffic.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    httpClient: axios.create({ baseURL: OPEN_METEO_URL }),
    locator: {
      getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
      requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
      isEnabled: Location.hasServicesEnabledAsync,
      getPosition,
    },
    connectivity: {
      isOnline: async () => isConnected(await NetInfo.fetch()),
      subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
    },
  };
}
