export function WeatherButton(): null {
  return null;
}
