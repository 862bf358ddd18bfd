import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext, useContext, useEffect, useId, useMemo, useState,
} from 'react';
import { View } from 'react-native';

const OpenSheetsContext = createContext(null);

// `aria-modal` hides only direct siblings on iOS, and has no effect on Android.
const getCoveredProps = (isCovered) => ({
  accessibilityElementsHidden: isCovered,
  importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  // Otherwise view flattening would reparent the children whenever `isCovered` changes.
  collapsable: false,
});

/** Registers an open sheet. Returns View props that hide it from screen readers while covered. */
export function useSheetRegistration() {
  const id = useId();
  const { sheetIds, setSheetIds } = useContext(OpenSheetsContext);
  useEffect(() => {
    setSheetIds((ids) => [...ids, id]);
    return () => setSheetIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setSheetIds]);
  return getCoveredProps(sheetIds.slice(0, -1).includes(id));
}

/** Hosts the sheets, and hides `children` from VoiceOver and TalkBack while any sheet is open. */
export default function SheetProvider({ children }) {
  const [sheetIds, setSheetIds] = useState([]);
  const openSheets = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return (
    <OpenSheetsContext value={openSheets}>
      <BottomSheetModalProvider>
        <View style={{ flex: 1 }} {...getCoveredProps(sheetIds.length > 0)}>{children}</View>
      </BottomSheetModalProvider>
    </OpenSheetsContext>
  );
}
