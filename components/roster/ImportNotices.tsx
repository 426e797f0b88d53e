import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { abbreviateName } from '@/lib/roster/describeNameProblem';
import { MAX_NAME_LENGTH } from '@/lib/roster/names';
import type { ImportPlan } from '@/lib/roster/planImport';

/** A full session's worth. A notice counts the names beyond it. */
const MAX_LISTED_NAME_COUNT = 20;

type ImportNoticesProps = { plan: ImportPlan; headings: readonly string[] };

export function ImportNotices({ plan, headings }: ImportNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { overlongNames, repeatedNames, skippedTexts } = plan;
  const existingNames = plan.existingMembers.map((member) => member.name);

  function formatNames(allNames: readonly string[]): string {
    const names = allNames
      .slice(0, MAX_LISTED_NAME_COUNT)
      .map(abbreviateName)
      .join(t('common.listSeparator'));
    const count = allNames.length - MAX_LISTED_NAME_COUNT;
    return count > 0 ? t('roster.namesAndMore', { names, count }) : names;
  }

  return (
    <>
      {headings.length > 0 && (
        <Notice
          tone="accent"
          icon="grid-outline"
          message={t('roster.importColumns', { names: formatNames(headings) })}
        />
      )}
      {existingNames.length > 0 && (
        <Notice
          tone="accent"
          icon="checkmark-circle"
          message={t('roster.importExisting', { names: formatNames(existingNames) })}
        />
      )}
      {repeatedNames.length > 0 && (
        <Notice
          icon="copy-outline"
          message={t('roster.importRepeated', { names: formatNames(repeatedNames) })}
        />
      )}
      {overlongNames.length > 0 && (
        <Notice
          message={t('roster.importOverlong', { names: formatNames(overlongNames), max: MAX_NAME_LENGTH })}
        />
      )}
      {skippedTexts.length > 0 && (
        <Notice
          tone="accent"
          icon="information-circle"
          message={t('roster.importSkipped', { names: formatNames(skippedTexts) })}
        />
      )}
    </>
  );
}
