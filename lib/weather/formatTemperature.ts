export type TemperatureUnit = 'celsius' | 'fahrenheit';

/** Returns whole degrees in unit: "17°" or "−3°". */
export function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  const degrees = Math.round(unit === 'fahrenheit' ? celsius * 1.8 + 32 : celsius);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}
