import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

interface Toast {
  message: string;
  tone?: 'danger';
  action?: { label: string; onPress(): void };
}

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

/** Holds the toast above the navigator, so that it outlives the screen or sheet that raised it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);
  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

export function useCurrentToast(): Toast | null {
  return useContext(ToastContext);
}

/** Returns the function that replaces the current toast; `null` dismisses it. */
export function useShowToast(): (toast: Toast | null) => void {
  return useContext(ShowToastContext);
}
