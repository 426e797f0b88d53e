import { defineMessages } from '@/lib/i18n/defineMessages';

export const homeMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
