import type { ReactElement } from 'react';
import { RosterScreen } from '@/components/roster/RosterScreen';

export default function RosterRoute(): ReactElement {
  return <RosterScreen />;
}
