import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function Route(): ReactElement {
  return (
    <Screen>
      <Text variant="title" role="heading">
        index
      </Text>
    </Screen>
  );
}
