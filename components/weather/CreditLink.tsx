import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { openLink } from '@/store/openLink';

type CreditLinkProps = { label: string; url: string };

export function CreditLink({ label, url }: CreditLinkProps): ReactElement {
  return (
    <Touchable role="link" aria-label={label} onPress={() => openLink(url)} style={styles.link}>
      <Text variant="caption" color="textSecondary" isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, alignSelf: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
