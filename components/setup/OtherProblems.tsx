import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { DraftReview } from '@/lib/setup/reviewDraft';

type OtherProblemsProps = { review: DraftReview };

/** The conflicts and warnings after the one that FirstProblem shows. */
export function OtherProblems({ review: { conflicts, warnings } }: OtherProblemsProps): ReactElement[] {
  return [...conflicts, ...warnings].slice(1).map((message) => <Notice key={message} message={message} />);
}
