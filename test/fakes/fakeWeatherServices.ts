import { createDevWeatherServices, type SimulatedWeatherServices } from '@/dev/devWeatherServices';

/** The dev stand-in without its delays. */
export function createFakeWeatherServices(): SimulatedWeatherServices {
  return createDevWeatherServices({ positionDelayMs: 0, responseDelayMs: 0 });
}
