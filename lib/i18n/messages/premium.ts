import { defineMessages } from '@/lib/i18n/defineMessages';

export const premiumMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
