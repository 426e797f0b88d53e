import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { AdSlot } from '@/lib/services/AdSlot';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';

export const PLACEHOLDER_BANNER_TEXT = 'Ad · 320 × 50';

function PlaceholderBanner(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Text variant="caption" color="textSecondary">
        {PLACEHOLDER_BANNER_TEXT}
      </Text>
    </View>
  );
}

export function createFakeAdSlot(): AdSlot {
  return { Banner: PlaceholderBanner };
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    width: 320,
    height: 50,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
