import { screen } from '@testing-library/react-native';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { launchApp } from '@/test/support/launchApp';
import { press } from '@/test/support/userActions';

test('an unknown link offers the way Home', async () => {
  await launchApp({ route: '/no-such-screen' });
  await press('Go to Home');
  expect(screen).toHavePathname('/');
});

test('unreadable storage shows the crash screen until a restart succeeds', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const services = createFakeServices();
  services.storage.isReadable = false;
  await launchApp({ services });
  services.storage.isReadable = true;
  await press('Restart');
  expect(screen).toHavePathname('/');
});
