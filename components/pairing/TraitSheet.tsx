import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MAX_LEVEL, MIN_LEVEL } from '@/lib/scheduling/sizes';
import type { ScheduleDraft } from '@/lib/session/types';
import { getPlayerName } from '@/lib/setup/getPlayerName';
import type { PlayerTraits } from '@/lib/setup/types';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme/tokens';
import { setPlayerTraits } from '@/store/useSetupStore';

const MIN_NAME_WIDTH = 100;
const GENDERS = ['female', 'male'] as const;
const LEVELS = Array.from({ length: MAX_LEVEL - MIN_LEVEL + 1 }, (_, index) => MIN_LEVEL + index);

type TraitOption = { value: PlayerTraits[keyof PlayerTraits]; label: string; description: string };

type TraitSheetProps = { trait: keyof PlayerTraits; draft: ScheduleDraft; onClose: () => void };

/** Sets the gender or the level of each of today's players. */
export function TraitSheet({ trait, draft, onClose }: TraitSheetProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const { fontScale } = useWindowDimensions();
  const options: TraitOption[] = [
    ...(trait === 'gender'
      ? GENDERS.map((value) => ({ value, label: t(`pairing.${value}`), description: t(`pairing.${value}`) }))
      : LEVELS.map((value) => ({ value, label: String(value), description: t('pairing.level', { value }) }))),
    { value: undefined, label: '–', description: t('pairing.notSet') },
  ];
  return (
    <Sheet
      title={t(`pairing.${trait}Title`)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text variant="caption" color="textSecondary">
        {t(`pairing.${trait}Hint`)}
      </Text>
      {draft.players.map((player) => {
        const name = getPlayerName(player.label, draft.mode, translator);
        return (
          <View key={player.key} style={styles.row}>
            <Text variant="bodyStrong" style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
              {name}
            </Text>
            <View style={styles[trait]}>
              <SegmentedControl
                label={name}
                options={options.map(({ value, label, description }) => ({
                  value,
                  label,
                  accessibilityLabel: `${name}, ${description}`,
                }))}
                value={player[trait]}
                onChange={(value) => setPlayerTraits(player.key, { [trait]: value })}
              />
            </View>
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The control wraps below the name when the two do not fit side by side.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexGrow: 1, minWidth: 0 },
  gender: { flexBasis: 204 },
  level: { flexGrow: 1, flexBasis: (LEVELS.length + 1) * MIN_TOUCH_SIZE },
});
