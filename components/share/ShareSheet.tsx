import type { Schedule } from '@/lib/session/types';

type ShareSheetProps = { schedule: Schedule; onClose: () => void };

export function ShareSheet(_props: ShareSheetProps): null {
  return null;
}
