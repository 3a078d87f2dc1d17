import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 6000;

interface Toast {
  message: string;
  variant?: 'success' | 'error' | 'info';
  action?: { label: string; onPress(): void };
  /** Called once unless `action` is pressed: on timeout, on replacement, or when the app goes to the background. */
  onExpire?(): void;
}

type ShowToast = (toast: Toast) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
export const VisibleToastContext = createContext<{ toast: Toast; pressAction(): void } | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  // Two calls within one render must still end each toast exactly once.
  const pendingToastRef = useRef<Toast | null>(null);

  const swapToast = useCallback((nextToast: Toast | null) => {
    const previousToast = pendingToastRef.current;
    pendingToastRef.current = nextToast;
    setToast(nextToast);
    return previousToast;
  }, []);

  const showToast = useCallback<ShowToast>(
    (nextToast) => {
      AccessibilityInfo.announceForAccessibility(nextToast.message);
      swapToast({ ...nextToast })?.onExpire?.();
    },
    [swapToast],
  );

  useEffect(() => {
    if (!toast) return;
    function expireToast(): void {
      if (pendingToastRef.current === toast) swapToast(null)?.onExpire?.();
    }
    const timer = setTimeout(expireToast, toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') expireToast();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [toast, swapToast]);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={toast && { toast, pressAction: () => swapToast(null)?.action?.onPress() }}>
        {children}
      </VisibleToastContext>
    </ShowToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast must be called inside KitProvider');
  return showToast;
}
