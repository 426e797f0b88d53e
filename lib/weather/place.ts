import { z } from 'zod';
import type { Language } from '@/lib/i18n/languages';
import { selectLocalName, type LocalName } from './cityList';
import { coordinatesSchema, formatCoordinates, roundCoordinates, type Coordinates } from './coordinates';

export const placeSchema = z.object({
  /** A 'device' place is located again on every visit; a 'manual' place stays until it is changed. */
  source: z.enum(['device', 'manual']),
  coordinates: coordinatesSchema,
  city: z.object({ name: z.string(), japaneseName: z.string().optional() }).optional(),
});

export type Place = z.infer<typeof placeSchema>;

export function createPlace(source: Place['source'], coordinates: Coordinates, city?: LocalName): Place {
  return {
    source,
    coordinates: roundCoordinates(coordinates),
    city: city && { name: city.name, japaneseName: city.japaneseName },
  };
}

export function formatPlace({ city, coordinates }: Place, language: Language): string {
  return city ? selectLocalName(city, language) : formatCoordinates(coordinates);
}
