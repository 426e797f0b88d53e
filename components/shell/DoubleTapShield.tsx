import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetStackStore } from '@/components/ui/useSheetStackStore';

const SHIELD_DURATION_MS = 400;

/** Takes the touches just after a sheet opens or closes, when another control has moved under the finger. */
export function DoubleTapShield(): ReactElement | null {
  const sheetIds = useSheetStackStore((state) => state.sheetIds);
  const [settledIds, setSettledIds] = useState(sheetIds);
  useEffect(() => {
    const timer = setTimeout(() => setSettledIds(sheetIds), SHIELD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [sheetIds]);
  // Without collapsable={false}, React Native creates no native view for it.
  return settledIds === sheetIds ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
