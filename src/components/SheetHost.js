import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext(null);

/** Draws sheets over `children`, which it hides from the screen reader while one is open. */
export function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        {/* A sheet's own aria-modal does this on iOS only. */}
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration() {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
