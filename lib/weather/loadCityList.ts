import type { CityList } from './cityList';

/** Evaluates the bundled list on the first call, which keeps it out of the launch. */
export function loadCityList(): CityList {
  return require('@/assets/data/cities.json');
}
