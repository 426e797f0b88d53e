import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MAX_MEMBER_COUNT } from '@/lib/roster/members';
import { parseNameList, type LineLayout } from '@/lib/roster/parseNameList';
import { planImport, type ImportPlan } from '@/lib/roster/planImport';
import { useRosterStore } from '@/store/useRosterStore';
import { ImportCandidates } from './ImportCandidates';
import { ImportNotices } from './ImportNotices';

const LINE_LAYOUTS: readonly LineLayout[] = ['everyCell', 'firstCell', 'wholeLine'];

type ImportSheetProps = {
  text: string;
  onImport: (names: readonly string[], plan: ImportPlan) => void;
  onClose: () => void;
};

/** Previews a pasted list, and says what happens to every entry. */
export function ImportSheet({ text, onImport, onClose }: ImportSheetProps): ReactElement {
  const { t } = useTranslation();
  const members = useRosterStore((roster) => roster.members);
  const [layout, setLayout] = useState<LineLayout>('everyCell');
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const list = useMemo(() => parseNameList(text, layout), [text, layout]);
  const plan = useMemo(() => planImport(list.entries, members), [list, members]);

  const names = plan.candidates
    .filter(({ name, isLikelyName }) => choices.get(name) ?? isLikelyName)
    .map(({ name }) => name);
  const excessCount = members.length + names.length - MAX_MEMBER_COUNT;

  function getButtonLabel(): string {
    if (names.length > 0) return t('roster.importNames', { count: names.length });
    const existingCount = plan.existingMembers.length;
    return existingCount > 0 ? t('roster.tickMembers', { count: existingCount }) : t('common.done');
  }

  return (
    <Sheet
      title={t('roster.importTitle')}
      onClose={onClose}
      isFullHeight
      footer={
        <>
          {excessCount > 0 && (
            <FieldError message={t('roster.importExcess', { count: excessCount, max: MAX_MEMBER_COUNT })} />
          )}
          <Button
            label={getButtonLabel()}
            isDisabled={excessCount > 0}
            onPress={() => onImport(names, plan)}
          />
        </>
      }
    >
      {list.isAmbiguous && (
        <Section title={t('roster.layout')}>
          <SegmentedControl
            label={t('roster.layout')}
            options={LINE_LAYOUTS.map((value) => ({ value, label: t(`roster.${value}`) }))}
            value={layout}
            onChange={setLayout}
          />
        </Section>
      )}
      <ImportNotices plan={plan} headings={list.headings} />
      <ImportCandidates
        candidates={plan.candidates}
        selectedNames={new Set(names)}
        onChange={(name, isSelected) => setChoices(new Map(choices).set(name, isSelected))}
      />
    </Sheet>
  );
}
