import { act, render, screen } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { Linking, Platform } from 'react-native';
import { WeatherButton } from '@/components/weather/WeatherButton';
import type { WeatherSimulation } from '@/dev/devWeatherServices';
import { createSampleWeather, SAMPLE_PLACE } from '@/dev/sampleForecast';
import { MINUTE_MS } from '@/lib/durations';
import { clearStores } from '@/store/clearStores';
import { useWeatherStore, type WeatherState } from '@/store/useWeatherStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { launchApp, restartApp } from '@/test/support/launchApp';
import { returnToForeground } from '@/test/support/returnToForeground';
import { advanceTime, enterText, getControl, press } from '@/test/support/userActions';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: jest.fn(),
  useLocales: jest.fn(),
}));

/** 10:05 on a Sunday in Yokohama. */
const START_TIME = Date.parse('2027-01-03T10:05+09:00');
const JAPAN = { utcOffsetSeconds: 9 * 3600 };
const EMPTY_CACHE = { place: SAMPLE_PLACE, forecast: null };
const DEVICE_PLACE = { ...SAMPLE_PLACE, source: 'device' as const };
const MADRID = { latitude: 40.4168, longitude: -3.7038 };
const SEARCH_FIELD = 'City or coordinates';

function setDeviceFormats(temperatureUnit: 'celsius' | 'fahrenheit', uses24hourClock: boolean) {
  jest
    .mocked(Localization.useLocales)
    .mockReturnValue([{ ...Localization.getLocales()[0], temperatureUnit }]);
  jest.mocked(Localization.useCalendars).mockReturnValue([{ uses24hourClock } as Localization.Calendar]);
}

async function openWeather(simulation: Partial<WeatherSimulation> = {}, weather?: WeatherState) {
  const services = createFakeServices();
  services.weather.updateSimulation({ forecast: JAPAN, ...simulation });
  await launchApp({ route: '/weather', services, stored: weather ? { weather } : {} });
  await advanceTime(100);
  return services;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START_TIME });
  setDeviceFormats('celsius', true);
});

describe('the forecast', () => {
  test('the first visit shows the next hour and 7 days at the device position', async () => {
    await openWeather();

    expect(getControl('Change place, now Yokohama')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Rain from 10:30' })).toBeOnTheScreen();
    expect(screen.getByLabelText('10:45: 0.9 mm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today: Rain. Chance of rain 60%. Low 11°, high 17°.')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/Chance of rain/)).toHaveLength(7);
  });

  test("the temperature unit and the clock format are the device's", async () => {
    setDeviceFormats('fahrenheit', false);

    await openWeather();

    expect(screen.getByText('Rain from 10:30 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Today.*Low 52°, high 63°/)).toBeOnTheScreen();
  });

  test("times and days are the place's own", async () => {
    await openWeather({ forecast: { utcOffsetSeconds: -3.5 * 3600 } });

    expect(screen.getByText('Rain from 22:00')).toBeOnTheScreen();
    expect(screen.getByText('Local time, UTC−3:30')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sunday: Overcast/)).toBeOnTheScreen();
  });

  test('a null is shown as unknown', async () => {
    await openWeather({
      forecast: { precipitation: [null], daily: { precipitation_probability_max: [null] } },
    });

    expect(screen.getByLabelText('Now: Unknown')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Today.*Chance of rain Unknown/)).toBeOnTheScreen();
    expect(screen.queryByText(/Dry/)).toBeNull();
  });

  test('the credit links to Open-Meteo', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await openWeather();

    await press('Weather data by Open-Meteo.com');

    expect(Linking.openURL).toHaveBeenCalledWith('https://open-meteo.com/');
  });
});

describe('the cache', () => {
  test('acceptance check 9: offline, an earlier forecast shows with its age after a restart', async () => {
    const services = await openWeather({ forecast: { ...JAPAN, precipitation: [0] } });
    services.weather.updateSimulation({ isOnline: false, positionDelayMs: Infinity });
    jest.setSystemTime(Date.now() + 42 * MINUTE_MS);

    await restartApp(services, '/weather');
    await advanceTime(100);

    expect(screen.getByText(/^Forecast unavailable\. You're offline\..*\(42 min ago\)/)).toBeOnTheScreen();
    expect(screen.getByText('Dry for the next hour')).toBeOnTheScreen();
    expect(services.weather.requests).toHaveLength(1);
  });

  test('a cache younger than 15 minutes makes no request', async () => {
    const { weather } = await openWeather({}, createSampleWeather(14));

    expect(screen.getByText('Updated 14 min ago')).toBeOnTheScreen();
    expect(weather.requests).toEqual([]);
  });

  test('an open screen refreshes each time the cache expires', async () => {
    const { weather } = await openWeather();

    for (let minute = 0; minute < 35; minute++) await advanceTime(MINUTE_MS);

    expect(weather.requests).toHaveLength(3);
  });

  test('the forecast refreshes when the connection returns', async () => {
    const { weather } = await openWeather({ isOnline: false }, createSampleWeather(42));

    act(() => weather.updateSimulation({ isOnline: true }));
    await advanceTime(100);

    expect(screen.getByText('Updated just now')).toBeOnTheScreen();
    expect(screen.queryByText(/offline/)).toBeNull();
  });

  test('a cache from two days ago shows neither past slots nor past days', async () => {
    await openWeather({ isOnline: false }, createSampleWeather(48 * 60, JAPAN));

    expect(screen.getByText('Rain unknown')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/Chance of rain/)).toHaveLength(5);
  });

  test("one place's cache is not shown for another place", async () => {
    await openWeather({ isOnline: false }, createSampleWeather(1));

    await press(/^Change place/);
    await enterText(SEARCH_FIELD, 'Munchen');
    await press('Munich, Bavaria, Germany');

    expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Chance of rain/)).toBeNull();
  });

  test('a response that arrives after Clear all data is not stored', async () => {
    const { storage } = await openWeather({ responseDelayMs: 5000, permission: 'blocked' }, EMPTY_CACHE);

    await act(clearStores);
    await advanceTime(6000);

    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('failures', () => {
  test.each([
    [400, 1, /refused the request/],
    [429, 1, /is busy/],
    [503, 3, /has a problem/],
  ])('status %i is reported after %i requests', async (responseStatus, requestCount, message) => {
    const { weather } = await openWeather({ responseStatus }, EMPTY_CACHE);

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(weather.requests).toHaveLength(requestCount);
  });

  test('loading ends with a timeout after 8 s', async () => {
    await openWeather({ responseDelayMs: Infinity }, EMPTY_CACHE);

    await advanceTime(7500);
    expect(screen.getByText('Loading the forecast…')).toBeOnTheScreen();
    await advanceTime(600);
    expect(screen.getByText('The weather service took too long.')).toBeOnTheScreen();
  });

  test('Retry loads the forecast', async () => {
    const { weather } = await openWeather({ responseStatus: 429 }, EMPTY_CACHE);
    weather.updateSimulation({ responseStatus: 200 });

    await press('Retry');

    expect(screen.getByText('Rain from 10:30')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('acceptance check 10: denied permission offers manual place entry', async () => {
    await openWeather({ promptResult: 'blocked' });

    await enterText(SEARCH_FIELD, '横浜');
    await press('Yokohama, Kanagawa, Japan');

    expect(screen.getByText('Rain from 10:30')).toBeOnTheScreen();
  });

  test('the reason for the permission shows behind the system prompt', async () => {
    await openWeather({ promptDelayMs: Infinity });

    expect(screen.getByText('Where are you playing?')).toBeOnTheScreen();
  });

  test('Allow asks again after a denial', async () => {
    const { weather } = await openWeather({ promptResult: 'askable' });
    weather.updateSimulation({ promptResult: 'granted' });

    await press('Allow');

    expect(getControl('Change place, now Yokohama')).toBeOnTheScreen();
  });

  test('permission granted in system settings is used on return', async () => {
    const { weather } = await openWeather({ permission: 'blocked' });
    await press('Settings');
    weather.updateSimulation({ permission: 'granted' });

    await returnToForeground();
    await advanceTime(200);

    expect(Linking.openSettings).toHaveBeenCalled();
    expect(getControl('Change place, now Yokohama')).toBeOnTheScreen();
  });

  test('typed text survives a visit to another app', async () => {
    await openWeather({ permission: 'blocked' });
    await enterText(SEARCH_FIELD, '35.68, ');

    await returnToForeground();
    await advanceTime(200);

    expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('35.68, ');
  });

  test('location switched off offers manual place entry', async () => {
    await openWeather({ isLocationEnabled: false });

    expect(screen.getByText(/Location is switched off/)).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_FIELD)).toBeOnTheScreen();
  });

  test('a position that never arrives times out', async () => {
    await openWeather({ positionDelayMs: Infinity });
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.getByText("Your location couldn't be found.")).toBeOnTheScreen();
  });

  test('without a new position the last one is shown by name', async () => {
    await openWeather({ isLocationEnabled: false }, createSampleWeather(1, JAPAN, DEVICE_PLACE));

    expect(screen.getByText(/Showing Yokohama, where you last checked/)).toBeOnTheScreen();
  });

  test('a device that moved gets the forecast of its new position', async () => {
    const { weather } = await openWeather({ position: MADRID }, createSampleWeather(1, JAPAN, DEVICE_PLACE));

    expect(weather.requests).toEqual([expect.objectContaining({ latitude: 40.42, longitude: -3.7 })]);
  });

  test('a position 2 km from the last one keeps the cache', async () => {
    const position = { latitude: 35.458, longitude: 139.64 };

    const { weather } = await openWeather({ position }, createSampleWeather(1, JAPAN, DEVICE_PLACE));

    expect(weather.requests).toEqual([]);
  });

  test('a late position does not replace a place picked meanwhile', async () => {
    await openWeather({ positionDelayMs: 5000 });
    await press('Search for a place');
    await enterText(SEARCH_FIELD, 'Tokio');
    await press('Tokyo, Tokyo, Japan');

    await advanceTime(6000);

    expect(getControl('Change place, now Tokyo')).toBeOnTheScreen();
  });
});

describe('changing the place', () => {
  test('typed coordinates are remembered after a restart', async () => {
    const services = await openWeather();
    await press(/^Change place/);
    await enterText(SEARCH_FIELD, '35,681; 139,692');
    await press(/Use these coordinates/);

    await restartApp(services, '/weather');

    expect(getControl('Change place, now 35.68°N 139.69°E')).toBeOnTheScreen();
  });

  test('coordinates out of range get a message', async () => {
    await openWeather({ permission: 'blocked' });

    await enterText(SEARCH_FIELD, '35, 200');

    expect(screen.getByRole('alert')).toHaveTextContent('Longitude must be between −180 and 180.');
  });

  test('the search field keeps the suggestion strip on Android and turns autocorrect off on iOS', async () => {
    await openWeather({ permission: 'blocked' });
    const expected = Platform.OS === 'ios' ? false : undefined;
    expect(screen.getByLabelText(SEARCH_FIELD).props.autoCorrect).toBe(expected);
  });

  test('an unknown city suggests what to try', async () => {
    await openWeather({ permission: 'blocked' });

    await enterText(SEARCH_FIELD, 'Qwxzv');

    expect(screen.getByText('No city found')).toBeOnTheScreen();
  });

  test('Use my location replaces a picked place', async () => {
    await openWeather({ position: { latitude: 48.14, longitude: 11.58 } }, createSampleWeather(1));

    await press(/^Change place/);
    await press('Use my location');

    expect(screen).toHavePathname('/weather');
    expect(getControl('Change place, now Munich')).toBeOnTheScreen();
  });
});

test.each([
  [5, [0, 0, 0.3], 'Weather, rain in the next hour'],
  [5, [0], 'Weather'],
  [20, [1], 'Weather'],
])(
  'with a cache %i minutes old and precipitation %j the icon reads "%s"',
  async (age, precipitation, label) => {
    useWeatherStore.setState(createSampleWeather(age, { precipitation }));

    render(<WeatherButton />);
    await advanceTime(0);

    expect(getControl(label)).toBeOnTheScreen();
  },
);
