import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/lib/services/Services';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('./app', true, /\.tsx$/);

type AppRootProps = {
  services: Services;
  /** Drawn above the screens, inside the providers. */
  children?: ReactNode;
};

export function AppRoot({ services, children }: AppRootProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {children}
    </AppProviders>
  );
}
