import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '@/lib/scheduling/sizes';
import { describePlayerCount } from '@/lib/setup/describePlayerCount';
import { spacing } from '@/lib/theme/tokens';
import { updateSetup, useSetupStore } from '@/store/useSetupStore';
import { NextBar } from './NextBar';
import { PlayerCountGrid } from './PlayerCountGrid';
import { useNumberField } from './useNumberField';

const RANGE = { min: MIN_PLAYER_COUNT, max: MAX_PLAYER_COUNT };

function openSetup(): void {
  Keyboard.dismiss();
  updateSetup({ mode: 'number' });
  router.navigate('/setup');
}

export function CountScreen(): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const playerCount = useSetupStore((values) => values.playerCount);
  const { isValid, stepperProps } = useNumberField({
    ...RANGE,
    initialValue: playerCount,
    onChange: (value) => updateSetup({ playerCount: value }),
  });
  return (
    <Screen
      header={<ScreenHeader title={t('setup.countTitle')} />}
      footer={
        <NextBar
          title={isValid ? t('common.playerCount', { count: playerCount }) : t('setup.players')}
          description={isValid ? describePlayerCount(playerCount, translator) : t('setup.range', RANGE)}
          isDisabled={!isValid}
          onNext={openSetup}
        />
      }
    >
      <View style={styles.content}>
        <Card style={styles.card}>
          <Text variant="label" color="textSecondary">
            {t('setup.players')}
          </Text>
          <Stepper label={t('setup.players')} isLarge {...stepperProps} />
          {!isValid && <FieldError message={t('common.numberOutOfRange', RANGE)} />}
        </Card>
        <PlayerCountGrid
          playerCount={isValid ? playerCount : 0}
          onChange={(value) => stepperProps.onChangeText(String(value))}
        />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('setup.countHint')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  card: { alignItems: 'center' },
});
