/** Returns the minimum and maximum of counts as "8–9", or "8" when they are equal. counts must not be empty. */
export function formatCountRange(counts: readonly number[]): string {
  const min = Math.min(...counts);
  const max = Math.max(...counts);
  return min === max ? String(min) : `${min}–${max}`;
}
