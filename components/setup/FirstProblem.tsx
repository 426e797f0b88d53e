import type { ReactElement } from 'react';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import type { DraftReview } from '@/lib/setup/reviewDraft';

type FirstProblemProps = { review: DraftReview };

/** Goes in the bottom bar, where it is seen without scrolling and moves no control under the finger. */
export function FirstProblem({ review: { conflicts, warnings } }: FirstProblemProps): ReactElement | null {
  if (conflicts.length > 0) return <FieldError message={conflicts[0]} />;
  return warnings.length > 0 ? <Notice message={warnings[0]} /> : null;
}
