import { listIndexes } from '@/lib/scheduling/arrays';
import { COURT_RANGES, isSplitSize } from '@/lib/scheduling/sizes';
import type { TableSize } from '@/lib/scheduling/tableFormat';

/** Returns every valid size, and each split size a second time with mixGroups on. */
export function listTableSizes(): TableSize[] {
  const sizes = COURT_RANGES.flatMap(({ courtCount, minPlayerCount, maxPlayerCount }) =>
    listIndexes(maxPlayerCount + 1)
      .slice(minPlayerCount)
      .map((playerCount) => ({ playerCount, courtCount, mixGroups: false })),
  );
  const splitSizes = sizes.filter(({ playerCount, courtCount }) => isSplitSize(playerCount, courtCount));
  return [...sizes, ...splitSizes.map((size) => ({ ...size, mixGroups: true }))];
}
