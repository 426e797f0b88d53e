import { defineMessages } from '@/lib/i18n/defineMessages';

export const settingsMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
