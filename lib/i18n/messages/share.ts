import { defineMessages } from '@/lib/i18n/defineMessages';

export const shareMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
