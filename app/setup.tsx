import type { ReactElement } from 'react';
import { NoPlayersScreen } from '@/components/setup/NoPlayersScreen';
import { SetupScreen } from '@/components/setup/SetupScreen';
import { useDraft } from '@/components/setup/useDraft';

export default function SetupRoute(): ReactElement {
  const draft = useDraft();
  return draft ? <SetupScreen draft={draft} /> : <NoPlayersScreen />;
}
