import { z } from 'zod';

export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;
export const KM_PER_DEGREE = 111.2;

export const coordinatesSchema = z.object({
  latitude: z.number().min(-MAX_LATITUDE).max(MAX_LATITUDE),
  longitude: z.number().min(-MAX_LONGITUDE).max(MAX_LONGITUDE),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(degrees * 100) / 100 + 0;
}

/** Rounds to 2 decimals, about 1 km, and drops every other property. */
export function roundCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude: roundDegrees(latitude), longitude: roundDegrees(longitude) };
}

export function areCoordinatesEqual(first: Coordinates, second: Coordinates): boolean {
  return first.latitude === second.latitude && first.longitude === second.longitude;
}

/** An equirectangular approximation, accurate over tens of kilometers. */
export function getDistanceKm(first: Coordinates, second: Coordinates): number {
  const longitudeGap = Math.abs(first.longitude - second.longitude);
  const eastwardDegrees =
    Math.min(longitudeGap, 360 - longitudeGap) * Math.cos((first.latitude * Math.PI) / 180);
  return Math.hypot(first.latitude - second.latitude, eastwardDegrees) * KM_PER_DEGREE;
}

/** Returns, for example, "35.68°N 139.69°E". */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  const latitudeText = `${Math.abs(latitude).toFixed(2)}°${latitude < 0 ? 'S' : 'N'}`;
  const longitudeText = `${Math.abs(longitude).toFixed(2)}°${longitude < 0 ? 'W' : 'E'}`;
  return `${latitudeText} ${longitudeText}`;
}
