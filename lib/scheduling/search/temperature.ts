import type { Random } from '@/lib/scheduling/random';

const END_TEMPERATURE = 0.5;

/** Returns the temperature, in units of cost, which falls geometrically as progress goes from 0 to 1. */
export function getTemperature(startTemperature: number, progress: number): number {
  return startTemperature * (END_TEMPERATURE / startTemperature) ** progress;
}

/** Returns the largest increase in cost to accept. An increase x passes with probability e^(−x / temperature). */
export function drawMaxIncrease(temperature: number, random: Random): number {
  return -temperature * Math.log(1 - random());
}
