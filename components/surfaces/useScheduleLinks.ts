import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { useServices } from '@/lib/services/ServicesContext';
import { SCHEDULE_URL } from '@/lib/surfaces/links';

/** Opens Schedule directly above Home when a notification, a widget or the Live Activity is pressed. */
export function useScheduleLinks(): void {
  const { notifier } = useServices();
  const pathname = usePathname();
  const openSchedule = useEffectEvent(() => {
    if (pathname === '/schedule') return;
    router.dismissTo('/');
    router.navigate('/schedule');
  });

  useEffect(() => notifier.addPressListener(() => openSchedule()), [notifier]);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url === SCHEDULE_URL) openSchedule();
    });
    return () => subscription.remove();
  }, []);
}
