import { defineMessages } from '@/lib/i18n/defineMessages';

export const tallyMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
