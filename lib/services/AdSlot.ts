import type { ComponentType } from 'react';

export type AdSlot = {
  /** Sets its own height, and renders nothing when it has no ad. AdBanner decides when it is mounted. */
  Banner: ComponentType;
};
