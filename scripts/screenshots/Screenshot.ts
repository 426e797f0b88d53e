import type { Preview } from '@/scripts/preview/openPreview';

export type Screenshot = {
  name: string;
  /** The name of a scenario in dev/scenarios. */
  scenario: string;
  /** Acts as a user to reach the state. Takes labels from `preview.t`, so that it works in every language. */
  prepare?: (preview: Preview) => Promise<void>;
};
