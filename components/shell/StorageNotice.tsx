import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { dismissStorageProblem, useStorageProblemStore } from '@/store/useStorageProblemStore';

/** Reports stored values that could not be loaded. */
export function StorageNotice(): ReactElement {
  const { t } = useTranslation();
  const problems = useStorageProblemStore((state) => state.problems);
  return (
    <>
      {problems.map((problem) => (
        <Notice
          key={problem}
          message={t(`common.${problem}`)}
          action={{ label: t('common.close'), onPress: () => dismissStorageProblem(problem) }}
        />
      ))}
    </>
  );
}
