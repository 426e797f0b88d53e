import { create } from 'zustand';

/** The ids of the mounted sheets, topmost last. Whatever lies under a sheet hides from screen readers. */
export const useSheetStackStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Puts id on top, and returns the function that removes it. */
export function pushSheet(id: string): () => void {
  useSheetStackStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, id] }));
  return () =>
    useSheetStackStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((item) => item !== id) }));
}

export function useIsSheetOpen(): boolean {
  return useSheetStackStore(({ sheetIds }) => sheetIds.length > 0);
}
