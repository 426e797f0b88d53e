import type { Notifier } from '@/lib/services/Notifier';

/** Implemented in the .ios.ts and .android.ts files of the same name. */
export declare function createDeviceNotifier(): Notifier;
