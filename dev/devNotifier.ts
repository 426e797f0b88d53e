import type { Notifier } from '@/lib/services/Notifier';

export function createDevNotifier(): Notifier {
  return {};
}
