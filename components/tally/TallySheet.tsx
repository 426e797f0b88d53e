import type { Schedule } from '@/lib/session/types';

type TallySheetProps = { schedule: Schedule; onClose: () => void };

export function TallySheet(_props: TallySheetProps): null {
  return null;
}
