import { defineMessages } from '@/lib/i18n/defineMessages';

export const weatherMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
