import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { FirstProblem } from '@/components/setup/FirstProblem';
import { OtherProblems } from '@/components/setup/OtherProblems';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { ScheduleDraft } from '@/lib/session/types';
import { reviewDraft } from '@/lib/setup/reviewDraft';
import type { PairListName, PlayerTraits } from '@/lib/setup/types';
import { updateSetup } from '@/store/useSetupStore';
import { PairPickerSheet } from './PairPickerSheet';
import { PairSection } from './PairSection';
import { TraitSheet } from './TraitSheet';

const PAIR_LIST_NAMES: readonly PairListName[] = ['fixedPairs', 'separatedPairs'];

type PairingScreenProps = { draft: ScheduleDraft };

export function PairingScreen({ draft }: PairingScreenProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const [pickedListName, setPickedListName] = useState<PairListName>();
  const [editedTrait, setEditedTrait] = useState<keyof PlayerTraits>();
  const review = useMemo(() => reviewDraft(draft, translator), [draft, translator]);

  function renderTraitRow(trait: keyof PlayerTraits): ReactElement {
    const count = draft.players.filter((player) => player[trait] !== undefined).length;
    return (
      <ActionRow
        title={t(`pairing.${trait}Title`)}
        value={t('pairing.setCount', { count, total: draft.players.length })}
        onPress={() => setEditedTrait(trait)}
      />
    );
  }

  return (
    <>
      <Screen
        header={<ScreenHeader title={t('pairing.title')} />}
        footer={
          <>
            <FirstProblem review={review} />
            <Button label={t('common.done')} onPress={() => router.dismissTo('/setup')} />
          </>
        }
      >
        {PAIR_LIST_NAMES.map((listName) => (
          <PairSection
            key={listName}
            listName={listName}
            draft={draft}
            onAdd={() => setPickedListName(listName)}
          />
        ))}
        <Section title={t('pairing.teams')}>
          <RowGroup>
            <SwitchRow
              title={t('pairing.mixedDoubles')}
              description={t('pairing.mixedDoublesHint')}
              isOn={draft.mixedDoubles}
              onChange={(mixedDoubles) => updateSetup({ mixedDoubles })}
            />
            {draft.mixedDoubles && renderTraitRow('gender')}
            <SwitchRow
              title={t('pairing.balanceLevels')}
              description={t('pairing.balanceLevelsHint')}
              isOn={draft.balanceLevels}
              onChange={(balanceLevels) => updateSetup({ balanceLevels })}
            />
            {draft.balanceLevels && renderTraitRow('level')}
          </RowGroup>
        </Section>
        <RowGroup>
          <SwitchRow
            title={t('pairing.keepScores')}
            description={t('pairing.keepScoresHint')}
            isOn={draft.keepScores}
            onChange={(keepScores) => updateSetup({ keepScores })}
          />
        </RowGroup>
        <OtherProblems review={review} />
      </Screen>
      {pickedListName && (
        <PairPickerSheet
          listName={pickedListName}
          draft={draft}
          onClose={() => setPickedListName(undefined)}
        />
      )}
      {editedTrait && (
        <TraitSheet trait={editedTrait} draft={draft} onClose={() => setEditedTrait(undefined)} />
      )}
    </>
  );
}
