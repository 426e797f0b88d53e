import { defineMessages } from '@/lib/i18n/defineMessages';

export const pairingMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
