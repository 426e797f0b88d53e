import { useState, type ReactElement } from 'react';
import { ShareSheet } from '@/components/share/ShareSheet';
import type { Schedule } from '@/lib/session/types';
import { DeleteScheduleSheet } from './DeleteScheduleSheet';
import { ScheduleMenuSheet } from './ScheduleMenuSheet';

/** schedule is absent when it could not be read; deletion is then the only action. */
export type ScheduleSelection = { id: number; schedule?: Schedule };

type ScheduleActionsSheetProps = ScheduleSelection & { onClose: () => void };

/** The menu of a stored schedule, replaced by the sheet of the chosen action. */
export function ScheduleActionsSheet({ id, schedule, onClose }: ScheduleActionsSheetProps): ReactElement {
  const [action, setAction] = useState<'share' | 'delete'>();
  if (!schedule || action === 'delete') return <DeleteScheduleSheet id={id} onClose={onClose} />;
  if (action === 'share') return <ShareSheet schedule={schedule} onClose={onClose} />;
  return (
    <ScheduleMenuSheet
      schedule={schedule}
      onShare={() => setAction('share')}
      onDelete={() => setAction('delete')}
      onClose={onClose}
    />
  );
}
