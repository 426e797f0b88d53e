/** Parses digits of any width. Returns undefined for other text and for a value outside min–max. */
export function parseWholeNumber(text: string, min: number, max: number): number | undefined {
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : undefined;
}
