import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '@/lib/services/ServicesContext';

/** Moves the focus of the screen reader to view when the caller mounts. */
export function useScreenReaderFocus(view: RefObject<View | null>): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (view.current) screenReader.focusView(view.current);
  }, [screenReader, view]);
}
