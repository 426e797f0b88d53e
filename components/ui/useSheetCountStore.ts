import { create } from 'zustand';

/** The number of mounted sheets. While it is positive, screens hide from screen readers. */
export const useSheetCountStore = create<number>(() => 0);
