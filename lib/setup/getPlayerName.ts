import type { Translator } from '@/lib/i18n/translators';
import type { ScheduleDraft } from '@/lib/session/types';

/** Returns a player's label as a sentence or a screen reader needs it: "Player 3" in number mode. */
export function getPlayerName(label: string, mode: ScheduleDraft['mode'], { t }: Translator): string {
  return mode === 'number' ? t('pairing.numberedPlayer', { number: label }) : label;
}
