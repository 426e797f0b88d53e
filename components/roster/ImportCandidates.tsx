import { useState, type ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { ListEntry } from '@/lib/roster/parseNameList';
import { Checkmark } from './Checkmark';

/** The sheet's body is not virtualized, so a long list is shown a page at a time. */
const PAGE_SIZE = 50;

type ImportCandidatesProps = {
  candidates: readonly ListEntry[];
  selectedNames: ReadonlySet<string>;
  onChange: (name: string, isSelected: boolean) => void;
};

export function ImportCandidates({
  candidates,
  selectedNames,
  onChange,
}: ImportCandidatesProps): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (candidates.length === 0) return null;
  return (
    <Section title={t('roster.importNew')}>
      <RowGroup>
        {candidates.slice(0, visibleCount).map(({ name, isLikelyName }) => {
          const isSelected = selectedNames.has(name);
          const description = isLikelyName ? undefined : t('roster.unlikelyName');
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              accessibilityHint={description}
              onPress={() => onChange(name, !isSelected)}
            >
              <Row title={name} description={description} color={isSelected ? 'text' : 'textSecondary'}>
                <Checkmark isChecked={isSelected} />
              </Row>
            </Touchable>
          );
        })}
      </RowGroup>
      {candidates.length > visibleCount && (
        <TextButton
          label={t('roster.showMore', { count: candidates.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
