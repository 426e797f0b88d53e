import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionRow } from '@/components/ui/ActionRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { ScheduleDraft } from '@/lib/session/types';
import { getPlayerName } from '@/lib/setup/getPlayerName';
import { listPairItems, type PairListItem } from '@/lib/setup/pairs';
import type { PairListName } from '@/lib/setup/types';
import { spacing } from '@/lib/theme/tokens';
import { useRosterStore } from '@/store/useRosterStore';
import { addPair, removePair, useSetupStore } from '@/store/useSetupStore';
import { showToast } from '@/store/useToastStore';

/** Longer names stack, so that a line does not break inside one. */
const MAX_INLINE_LENGTH = 20;

type PairSectionProps = { listName: PairListName; draft: ScheduleDraft; onAdd: () => void };

export function PairSection({ listName, draft, onAdd }: PairSectionProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const pairs = useSetupStore((values) => values[listName]);
  const members = useRosterStore((roster) => roster.members);
  const getNames = (labels: string[]): string[] =>
    labels.map((label) => getPlayerName(label, draft.mode, translator));

  function renderItem({ pair, labels, absentLabels }: PairListItem): ReactElement {
    const [first, second] = getNames(labels);
    const isPaused = absentLabels.length > 0;
    const absentNames = getNames(absentLabels).join(t('common.listSeparator'));
    return (
      <Row
        key={pair.join()}
        icon={listName === 'fixedPairs' ? 'link' : 'unlink'}
        title={[first, second].join(first.length + second.length > MAX_INLINE_LENGTH ? '\n' : ' · ')}
        description={
          isPaused ? t('pairing.paused', { names: absentNames, count: absentLabels.length }) : undefined
        }
        color={isPaused ? 'textSecondary' : 'text'}
      >
        <IconButton
          icon="close"
          label={t(`pairing.${listName}Remove`, { first, second })}
          color="textSecondary"
          style={styles.removeButton}
          onPress={() => {
            removePair(listName, pair);
            showToast({
              message: t('pairing.removed', { first, second }),
              action: { label: t('common.undo'), onPress: () => addPair(listName, pair) },
            });
          }}
        />
      </Row>
    );
  }

  return (
    <Section title={t(`pairing.${listName}`)}>
      <RowGroup>
        {listPairItems(pairs, draft, members).map(renderItem)}
        <ActionRow
          icon="add"
          color="accentText"
          title={t(`pairing.${listName}Add`)}
          description={t(`pairing.${listName}Hint`)}
          trailingIcon={null}
          onPress={onAdd}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
