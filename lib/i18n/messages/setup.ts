import { defineMessages } from '@/lib/i18n/defineMessages';

export const setupMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
