export const USED_PERMISSIONS = [
  'android.permission.INTERNET', // The forecast.
  'android.permission.ACCESS_NETWORK_STATE', // Showing the cached forecast at once when offline.
  'android.permission.ACCESS_COARSE_LOCATION', // The forecast's place.
  'android.permission.POST_NOTIFICATIONS', // Alerts and match clocks.
  'android.permission.SCHEDULE_EXACT_ALARM', // Alerts on time.
  'android.permission.RECEIVE_BOOT_COMPLETED', // Alerts after a reboot.
  'android.permission.VIBRATE', // Haptics and alerts.
  'android.permission.WAKE_LOCK', // Drawing the widget while the app is closed.
];

/** Declared by the Expo template or by a library, and never used. */
export const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // From the Maven dependencies of expo-notifications: push messages, install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
