import type { DevServices } from '@/dev/createDevServices';
import type { StoredValues } from '@/dev/storedValues';

/** A named state of the app that the dev menu and `?scenario=` open directly. */
export type Scenario = {
  name: string;
  route: string;
  /** Replaces everything in storage. */
  createStoredValues?: () => StoredValues | Promise<StoredValues>;
  /** Replaces some of the default stand-ins. */
  createServices?: () => Partial<DevServices>;
};
