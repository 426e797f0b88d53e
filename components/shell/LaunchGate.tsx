import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '@/lib/services/ServicesContext';
import { fontSources } from '@/lib/theme/fonts';
import { hydrateStores } from '@/store/hydrateStores';
import { CrashScreen } from './CrashScreen';

type LaunchGateProps = { children: ReactNode };

/** Holds back children until the fonts and the stored data have loaded. */
export function LaunchGate({ children }: LaunchGateProps): ReactNode {
  const { storage } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...Ionicons.font });
  const [hydration, setHydration] = useState<'pending' | 'done' | 'failed'>('pending');
  const isLoading = hydration === 'pending' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (hydration !== 'pending') return;
    hydrateStores(storage).then(
      () => setHydration('done'),
      (error: unknown) => {
        console.error('hydrateStores failed', error);
        setHydration('failed');
      },
    );
  }, [hydration, storage]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return hydration === 'failed' ? <CrashScreen onRestart={() => setHydration('pending')} /> : children;
}
