import { getCity, type City, type CityList } from './cityList';
import { getDistanceKm, KM_PER_DEGREE, type Coordinates } from './coordinates';

const MAX_DISTANCE_KM = 25;

/** Returns the city nearest to position, or undefined when none is within 25 km. */
export function findNearestCity(cityList: CityList, position: Coordinates): City | undefined {
  let nearestIndex: number | undefined;
  let nearestDistanceKm = MAX_DISTANCE_KM;
  for (let index = 0; index < cityList.latitudes.length; index++) {
    const latitude = cityList.latitudes[index] / 100;
    if (Math.abs(latitude - position.latitude) * KM_PER_DEGREE > nearestDistanceKm) continue;
    const distanceKm = getDistanceKm(position, { latitude, longitude: cityList.longitudes[index] / 100 });
    if (distanceKm < nearestDistanceKm) {
      nearestIndex = index;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestIndex === undefined ? undefined : getCity(cityList, nearestIndex);
}
