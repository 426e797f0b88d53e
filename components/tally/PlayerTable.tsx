import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/tokens';

/** Above this font scale, the figures of a row move to a line of their own below the name. */
const MAX_SINGLE_LINE_FONT_SCALE = 1.15;

export type PlayerTableRow = {
  key: string;
  name: string;
  rank?: string;
  isHighlighted?: boolean;
  /** One per column. The suffix is smaller and dimmer than the value. */
  figures: { value: string | number; suffix?: string }[];
  /** Shown at full width below the name and figures. */
  detail?: ReactNode;
  /** Shown last, and read after accessibilityLabel. */
  note?: string;
  /** The name and figures as sentences. */
  accessibilityLabel: string;
};

type PlayerTableProps = { columns: { heading: string; width: number }[]; rows: PlayerTableRow[] };

export function PlayerTable({ columns, rows }: PlayerTableProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale > MAX_SINGLE_LINE_FONT_SCALE;
  const columnStyles = columns.map(({ width }): ViewStyle =>
    isStacked ? { flex: width } : { width: width * fontScale },
  );
  return (
    <View>
      <View aria-hidden style={[styles.line, styles.head]}>
        {!isStacked && rows.some((row) => row.rank !== undefined) && (
          <Text variant="name" color="textSecondary" style={[styles.rank, styles.heading]}>
            #
          </Text>
        )}
        {!isStacked && (
          <Text variant="name" color="textSecondary" style={[styles.heading, styles.player]}>
            {t('tally.player')}
          </Text>
        )}
        {columns.map(({ heading }, columnIndex) => (
          <View key={heading} style={columnStyles[columnIndex]}>
            <Text
              variant="name"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.4}
              style={styles.heading}
            >
              {heading}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.key}
          accessible
          aria-label={[row.accessibilityLabel, row.note].filter(Boolean).join(' ')}
          style={styles.row}
        >
          <View style={!isStacked && styles.line}>
            <View style={[styles.line, !isStacked && styles.player]}>
              {row.rank !== undefined && (
                <Text
                  variant="number"
                  color={row.isHighlighted ? 'accentText' : 'textSecondary'}
                  style={styles.rank}
                >
                  {row.rank}
                </Text>
              )}
              <Text variant="name" color={row.isHighlighted ? 'accentText' : 'text'} style={styles.name}>
                {row.name}
              </Text>
            </View>
            <View style={styles.line}>
              {row.figures.map(({ value, suffix }, columnIndex) => (
                <View key={columns[columnIndex].heading} style={columnStyles[columnIndex]}>
                  <Text
                    variant="number"
                    isCentered
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.value}
                  >
                    {value}
                    {suffix !== undefined && (
                      <Text variant="number" color="textSecondary" style={styles.suffix}>
                        {suffix}
                      </Text>
                    )}
                  </Text>
                </View>
              ))}
            </View>
          </View>
          {row.detail}
          {Boolean(row.note) && (
            <Text variant="caption" color="textSecondary">
              {row.note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  head: { paddingBottom: spacing.sm },
  heading: { fontSize: 13 },
  row: { gap: spacing.xs, paddingVertical: 10, borderTopWidth: 1, borderColor: colors.border },
  player: { flex: 1, minWidth: 0 },
  rank: { minWidth: 32, paddingRight: spacing.xs, fontSize: 18 },
  name: { flex: 1, minWidth: 0 },
  value: { fontSize: 19 },
  suffix: { fontSize: 15 },
}));
