import type { Notifier } from '@/lib/services/Notifier';

export function createFakeNotifier(): Notifier {
  return {};
}
