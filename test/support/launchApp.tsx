import { cleanup, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/components/shell/AppProviders';
import { writeStoredValues, type StoredValues } from '@/dev/storedValues';
import { useToastStore } from '@/store/useToastStore';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { advanceTime } from './userActions';

// Test data is planned with the real generator, which needs real timers; renderRouter installs fake ones.
afterEach(() => {
  // Unmounting first keeps the timers that it starts fake, so that none outlives the test.
  cleanup();
  jest.useRealTimers();
});

type LaunchOptions = { route?: string; stored?: StoredValues; services?: FakeServices };

/** Renders the whole app on fake services and fake timers, and waits for its first screen. */
export async function launchApp({
  route = '/',
  stored = {},
  services = createFakeServices(),
}: LaunchOptions = {}) {
  await writeStoredValues(services.storage, stored);
  useToastStore.setState(useToastStore.getInitialState());
  renderRouter('app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  await advanceTime(100);
  return services;
}

/** Unmounts the app and launches it again on the same services. */
export async function restartApp(services: FakeServices, route = '/') {
  screen.unmount();
  await launchApp({ services, route });
}
