import type { Language } from '@/lib/i18n/languages';

type NativeTexts = { locationPermission: string; widgetName: string; widgetDescription: string };

/** Text that the system shows outside the app, in the device's language. It is built into the native projects. */
export const nativeTexts: Record<Language, NativeTexts> = {
  en: {
    locationPermission: 'Your approximate location is used to show the rain forecast for your courts.',
    widgetName: 'Match status',
    widgetDescription: 'The current round, each court and who rests next.',
  },
  ja: {
    locationPermission: 'コート周辺の雨の予報を表示するために、おおよその位置情報を使用します。',
    widgetName: '試合の状況',
    widgetDescription: '現在のラウンド、各コートの状況、次の休みを表示します。',
  },
  es: {
    locationPermission: 'Tu ubicación aproximada se usa para mostrar la previsión de lluvia en tus pistas.',
    widgetName: 'Estado de los partidos',
    widgetDescription: 'La ronda actual, cada pista y quién descansa después.',
  },
};
