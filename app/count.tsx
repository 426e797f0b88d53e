import type { ReactElement } from 'react';
import { CountScreen } from '@/components/setup/CountScreen';

export default function CountRoute(): ReactElement {
  return <CountScreen />;
}
