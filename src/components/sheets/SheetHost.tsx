import { NavigationContainerRefContext } from '@react-navigation/native';
import {
  Fragment,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { SheetContext, type Sheets } from '../../contexts/SheetContext';
import { useTheme } from '../../contexts/ThemeContext';

const ANIMATION_DURATION_MS = 240;

/** Shows every sheet in one modal, because iOS cannot present a modal while another is closing. */
export function SheetHost({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const animationDuration = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;
  const [sheet, setSheet] = useState<{
    key: number;
    element: ReactElement;
  } | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const dismissHandlerRef = useRef<(() => void) | null>(null);
  const pendingActionRef = useRef<(() => void) | null>(null);

  const sheets = useMemo((): Sheets => {
    function closeSheet() {
      Keyboard.dismiss();
      setIsVisible(false);
    }
    return {
      openSheet(element) {
        Keyboard.dismiss();
        setSheet(previous => ({ key: (previous?.key ?? 0) + 1, element }));
        setIsVisible(true);
      },
      closeSheet,
      runAfterClosing(action) {
        pendingActionRef.current = action;
        closeSheet();
      },
      dismissHandlerRef,
    };
  }, []);

  // A link or a notification can change the screen beneath an open sheet.
  const navigationContainer = useContext(NavigationContainerRefContext);
  useEffect(() => {
    if (isVisible) {
      return navigationContainer?.addListener('state', () =>
        dismissHandlerRef.current?.(),
      );
    }
  }, [isVisible, navigationContainer]);

  function runPendingAction() {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.();
  }

  const requestDismissal = () => dismissHandlerRef.current?.();

  return (
    <SheetContext value={sheets}>
      {children}
      <Modal
        isVisible={isVisible}
        aria-label="Sheet"
        customBackdrop={
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={requestDismissal}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.black }]}
          />
        }
        onBackButtonPress={requestDismissal}
        // On iOS, `onModalHide` fires while the native modal is still presented.
        {...(Platform.OS === 'ios'
          ? { onDismiss: runPendingAction }
          : { onModalHide: runPendingAction })}
        animationInTiming={animationDuration}
        animationOutTiming={animationDuration}
        backdropTransitionInTiming={animationDuration}
        backdropTransitionOutTiming={1}

        backdropOpacity={0.45}
        deviceHeight={height}
        style={styles.modal}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
        >
          <Fragment key={sheet?.key}>{sheet?.element}</Fragment>
        </KeyboardAvoidingView>
      </Modal>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
