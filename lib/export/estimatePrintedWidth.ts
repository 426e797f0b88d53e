const NARROW_CHARACTER = /[ijlftrI .,'’·-]/;
const MEDIUM_CHARACTER = /[a-ln-vx-z0-9à-åç-ÿ]/;
const CAPITAL_LETTER = /[A-LN-VX-Z]/;
const EMOJI = /\p{Extended_Pictographic}/u;

function estimateCharacterWidth(character: string): number {
  if (NARROW_CHARACTER.test(character)) return 0.36;
  if (MEDIUM_CHARACTER.test(character)) return 0.6;
  if (CAPITAL_LETTER.test(character)) return 0.76;
  return EMOJI.test(character) ? 1.4 : 1.02;
}

/** Returns a slight overestimate of the width of text, in em, in the bold system font of the printed sheet. */
export function estimatePrintedWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}
