import { defineMessages } from '@/lib/i18n/defineMessages';

export const surfacesMessages = defineMessages<never>({ en: {}, ja: {}, es: {} });
