import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { PlayerKey, PlayerPair, ScheduleDraft } from '@/lib/session/types';
import { getPlayerName } from '@/lib/setup/getPlayerName';
import { describePairProblem } from '@/lib/setup/reviewDraft';
import type { PairListName } from '@/lib/setup/types';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/lib/theme/tokens';
import { addPair } from '@/store/useSetupStore';

const NUMBER_COLUMN_COUNT = 4;
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

type PairPickerSheetProps = { listName: PairListName; draft: ScheduleDraft; onClose: () => void };

export function PairPickerSheet({ listName, draft, onClose }: PairPickerSheetProps): ReactElement {
  const styles = useStyles();
  const translator = useTranslation();
  const { t } = translator;
  const [keys, setKeys] = useState<PlayerKey[]>([]);
  const pair: PlayerPair | undefined = keys.length === 2 ? [keys[0], keys[1]] : undefined;
  const problem = pair && describePairProblem({ draft, listName, pair }, translator);
  const isNumbered = draft.mode === 'number';
  const nameColumnCount = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  const columnCount = isNumbered ? NUMBER_COLUMN_COUNT : nameColumnCount;

  /** A third player replaces the second. */
  function toggleKey(key: PlayerKey): void {
    setKeys(keys.includes(key) ? keys.filter((other) => other !== key) : [...keys.slice(0, 1), key]);
  }

  function savePair(): void {
    if (pair) addPair(listName, pair);
    onClose();
  }

  return (
    <Sheet
      title={t(`pairing.${listName}`)}
      onClose={onClose}
      toolbar={<Text color="textSecondary">{t(`pairing.${listName}Hint`)}</Text>}
      footer={
        <>
          {problem && <FieldError message={problem} />}
          <Button
            label={pair ? t('common.save') : t('pairing.pickPlayers', { count: 2 - keys.length })}
            isDisabled={!pair || problem !== undefined}
            onPress={savePair}
          />
        </>
      }
    >
      <View style={styles.grid}>
        {draft.players.map(({ key, label }) => {
          const isSelected = keys.includes(key);
          return (
            <View key={key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <Touchable
                role="checkbox"
                aria-label={getPlayerName(label, draft.mode, translator)}
                aria-checked={isSelected}
                onPress={() => toggleKey(key)}
                style={[styles.player, isSelected && styles.selectedPlayer]}
              >
                {isSelected && <Icon name="checkmark" size={16} color="accentText" />}
                <Text
                  variant={isNumbered ? 'nameStrong' : 'bodyStrong'}
                  color={isSelected ? 'accentText' : 'text'}
                  isCentered
                  style={styles.label}
                >
                  {label}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { padding: spacing.xs },
  player: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedPlayer: { borderColor: colors.accentText, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1, minWidth: 0 },
}));
