import { defineMessages } from '@/lib/i18n/defineMessages';

export const scheduleMessages = defineMessages({
  en: {
    planning: 'Finding fair matches',
    planningFailed: "Couldn't plan the rounds. Nothing has changed.",
    replaceTitle: 'A session is in progress',
    replaceMessage: 'Its running matches will end, and it will be kept under Earlier on Home.',
    replaceConfirm: 'Start the new one',
  },
  ja: {
    planning: '公平な組み合わせを計算中',
    planningFailed: '組み合わせを作成できませんでした。何も変更されていません。',
    replaceTitle: '進行中の対戦表があります',
    replaceMessage: '進行中の試合は終了し、対戦表はホームの「履歴」に残ります。',
    replaceConfirm: '新しく始める',
  },
  es: {
    planning: 'Buscando partidos justos',
    planningFailed: 'No se pudieron planificar las rondas. No ha cambiado nada.',
    replaceTitle: 'Hay una sesión en curso',
    replaceMessage: 'Sus partidos en juego terminarán y quedará guardada en Anteriores, en el inicio.',
    replaceConfirm: 'Empezar la nueva',
  },
});
