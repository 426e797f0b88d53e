import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import { createDeviceWeatherServices } from '@/lib/services/device/createDeviceWeatherServices';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const POSITION = {
  coords: { latitude: 35.4437, longitude: 139.638, altitude: 12 },
} as Location.LocationObject;

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expected) => {
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await createDeviceWeatherServices().locator.requestPermission()).toBe(expected);
});

test('a recent position is used without a new reading', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(POSITION);

  const position = await createDeviceWeatherServices().locator.getPosition();

  expect(position).toEqual({ latitude: 35.4437, longitude: 139.638 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a new reading asks for low accuracy', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(POSITION);

  await createDeviceWeatherServices().locator.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: Location.Accuracy.Low }),
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', async (isConnected, expected) => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected } as Awaited<ReturnType<typeof NetInfo.fetch>>);

  expect(await createDeviceWeatherServices().connectivity.isOnline()).toBe(expected);
});

test("NetInfo's reachability requests are switched off", () => {
  createDeviceWeatherServices();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
