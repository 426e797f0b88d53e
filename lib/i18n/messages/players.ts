import { defineMessages } from '@/lib/i18n/defineMessages';

export const playersMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
