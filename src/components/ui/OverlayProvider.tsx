import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>>>(
  () => {},
);

const IsOverlayOpenContext = createContext(false);

/** Draws sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [overlayCount, setOverlayCount] = useState(0);
  const isCovered = overlayCount > 0;
  return (
    <OverlayCountContext value={setOverlayCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          <IsOverlayOpenContext value={isCovered}>
            {children}
          </IsOverlayOpenContext>
        </View>
      </BottomSheetModalProvider>
    </OverlayCountContext>
  );
}

/** Counts the calling component as an overlay while `isOpen`. */
export function useOverlayRegistration(isOpen: boolean): void {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    if (isOpen) {
      setOverlayCount(count => count + 1);
      return () => setOverlayCount(count => count - 1);
    }
  }, [isOpen, setOverlayCount]);
}

export function useIsOverlayOpen(): boolean {
  return use(IsOverlayOpenContext);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
