import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { radii, sizes, spacing } from '@app/theme';

const TOAST_DURATION_MS = 4_000;

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [message, setMessage] = useState<string>();
  useAnnouncement(message);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message ? (
        <Snackbar
          key={message}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setMessage(undefined)}
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          {message}
        </Snackbar>
      ) : null}
    </ToastContext>
  );
}

/** Returns a function that shows a short message above the screen's footer. */
export function useToast(): (message: string) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast() requires a ToastProvider.');
  }
  return showToast;
}

const styles = StyleSheet.create({
  wrapper: { bottom: sizes.button + spacing.xl },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.medium },
});
