import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme/tokens';
import { Text } from './Text';

type SectionProps = { title: string; children: ReactNode };

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label" color="textSecondary" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
});
