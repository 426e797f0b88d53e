import type { ReactElement } from 'react';
import { PairingScreen } from '@/components/pairing/PairingScreen';
import { NoPlayersScreen } from '@/components/setup/NoPlayersScreen';
import { useDraft } from '@/components/setup/useDraft';

export default function PairingRoute(): ReactElement {
  const draft = useDraft();
  return draft ? <PairingScreen draft={draft} /> : <NoPlayersScreen />;
}
