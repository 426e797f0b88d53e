import { defineMessages } from '@/lib/i18n/defineMessages';

export const rosterMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
