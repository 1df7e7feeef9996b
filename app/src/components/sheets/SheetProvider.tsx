import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { hideToast } from '../feedback/toast';

const OpenSheetContext = createContext<(sheet: ReactElement) => void>(() => {});
const CloseSheetContext = createContext<() => void>(() => {});

/**
 * Renders sheets above the navigator. They are views rather than native modals, so that toasts
 * show above them and one can follow another on iOS.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const [sheets, setSheets] = useState<{ id: number; element: ReactElement }[]>([]);
  const nextIdRef = useRef(0);

  // A sheet must unmount in the same render as the account that it reads.
  const accountId = useAppSelector((state) => state.auth.account?.id);
  const [previousAccountId, setPreviousAccountId] = useState(accountId);
  if (accountId !== previousAccountId) {
    setPreviousAccountId(accountId);
    setSheets([]);
  }

  const openSheet = useCallback((element: ReactElement) => {
    const id = nextIdRef.current++;
    Keyboard.dismiss();
    // The toast of the previous action would cover the sheet's confirm button.
    hideToast();
    setSheets((openSheets) => [...openSheets, { id, element }]);
  }, []);

  function closeSheet(id: number) {
    setSheets((openSheets) => openSheets.filter((sheet) => sheet.id !== id));
  }

  useEffect(() => navigation.addListener('state', () => setSheets([])), [navigation]);

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheets.map(({ id, element }, index) => (
        <View
          key={id}
          aria-hidden={index < sheets.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <CloseSheetContext value={() => closeSheet(id)}>{element}</CloseSheetContext>
        </View>
      ))}
    </OpenSheetContext>
  );
}

/** Returns a function that shows a Sheet element. The element keeps the props it opened with. */
export function useOpenSheet() {
  return use(OpenSheetContext);
}

/** Returns a function that closes the sheet that the calling component is in. */
export function useCloseSheet() {
  return use(CloseSheetContext);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
