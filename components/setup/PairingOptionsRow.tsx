import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { ScheduleDraft } from '@/lib/session/types';

type PairingOptionsRowProps = { draft: ScheduleDraft };

export function PairingOptionsRow({ draft }: PairingOptionsRowProps): ReactElement {
  const { t } = useTranslation();
  const { fixedPairs, separatedPairs } = draft;
  const activeOptions = [
    fixedPairs.length > 0 && t('pairing.fixedPairCount', { count: fixedPairs.length }),
    separatedPairs.length > 0 && t('pairing.separatedPairCount', { count: separatedPairs.length }),
    draft.mixedDoubles && t('pairing.mixedDoubles'),
    draft.balanceLevels && t('pairing.balanceLevels'),
    draft.keepScores && t('pairing.keepScores'),
  ].filter(Boolean);
  const hasOptions = activeOptions.length > 0;
  return (
    <RowGroup>
      <ActionRow
        title={t('pairing.title')}
        description={hasOptions ? activeOptions.join(' · ') : undefined}
        value={hasOptions ? undefined : t('pairing.none')}
        onPress={() => {
          Keyboard.dismiss();
          router.navigate('/pairing');
        }}
      />
    </RowGroup>
  );
}
